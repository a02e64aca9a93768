import type { CompiledForm } from './compile';
import type { FormValues, Problem } from './field';
import { fieldRules } from './field-rules';
import type { DecimalMark } from './numbers';
import { Sheet } from './sheet';

export const MAX_ATTACHMENTS = 10;
export const TOO_MANY_ATTACHMENTS: Problem = {
  message: 'A form takes at most {{max}} photos and files.',
  values: { max: MAX_ATTACHMENTS },
};

export interface FormContent {
  values: FormValues;
  /** The keys of files that belong to no field. */
  attachments: readonly string[];
}

/** The file key in each photo and signature field, by the field's key. */
export function imagesIn({ fields }: CompiledForm, values: FormValues): Map<string, string> {
  const images = new Map<string, string>();
  for (const { key, type } of fields.values()) {
    const value = values[key];
    if (fieldRules[type].image && typeof value === 'string') images.set(key, value);
  }
  return images;
}

/** Photos and loose files count, each once. Signatures do not. */
export function countAttachments(form: CompiledForm, { values, attachments }: FormContent): number {
  const images = imagesIn(form, values);
  const inFields = new Set(images.values());
  const counted = new Set(attachments.filter((fileKey) => !inFields.has(fileKey)));
  for (const [key, fileKey] of images) {
    const type = form.fields.get(key)?.type;
    if (type && fieldRules[type].image === 'counted') counted.add(fileKey);
  }
  return counted.size;
}

export type CheckedAnswers =
  | { values: FormValues; problems?: undefined }
  | { values?: undefined; problems: Record<string, Problem> };

/**
 * Gives the values to store, with every calculation done afresh, or else the problems by their
 * path in a submission, as `values.height`, in the form's order.
 */
export function checkAnswers(
  form: CompiledForm,
  { values: answers, attachments }: FormContent,
  decimalMark?: DecimalMark,
): CheckedAnswers {
  const sheet = new Sheet(form, answers, decimalMark);
  const values: FormValues = {};
  const problems: Record<string, Problem> = {};
  for (const { key, type } of form.fields.values()) {
    const { value, problem } = sheet.cell(key);
    if (problem) problems[`values.${key}`] = problem;
    else if (value !== null || type === 'calc') values[key] = value;
  }
  const unknown = Object.keys(answers).find((key) => !form.fields.has(key));
  if (unknown !== undefined) {
    problems[`values.${unknown}`] = { message: 'This version of the form has no such field.' };
  }
  if (countAttachments(form, { values, attachments }) > MAX_ATTACHMENTS) {
    problems.attachments = TOO_MANY_ATTACHMENTS;
  }
  return Object.keys(problems).length > 0 ? { problems } : { values };
}
