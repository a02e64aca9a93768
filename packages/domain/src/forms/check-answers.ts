import type { CompiledForm } from './compile';
import { imagesIn } from './contents';
import type { FormValues, Problem } from './field';
import type { DecimalMark } from './numbers';
import { Sheet } from './sheet';

export const MAX_ATTACHMENTS = 10;
export const TOO_MANY_ATTACHMENTS: Problem = {
  message: 'A form takes at most {{max}} photos and files.',
  values: { max: MAX_ATTACHMENTS },
};
/** Groups could otherwise make a small request's refusal run to megabytes. */
const MAX_PROBLEMS = 1000;
export const MAX_SIGNATURES = 1000;

export interface FormContent {
  values: FormValues;
  /** The keys of files that belong to no field. */
  attachments: readonly string[];
}

/** Photos and loose files count, each once. Signatures do not. */
export function countAttachments(form: CompiledForm, { values, attachments }: FormContent): number {
  const signatures = new Set(
    attachments.length > 0 ? imagesIn(form, values, 'signature').values() : [],
  );
  const loose = attachments.filter((fileKey) => !signatures.has(fileKey));
  return new Set([...loose, ...imagesIn(form, values, 'photo').values()]).size;
}

export type CheckedAnswers =
  | { values: FormValues; problems?: undefined }
  | { values?: undefined; problems: Record<string, Problem> };

/**
 * Gives the values to store, with every calculation done afresh, or else the problems by their
 * path in a submission, as `values.height` or `values.tasks.2.hazard`, in the form's order.
 */
export function checkAnswers(
  form: CompiledForm,
  { values: answers, attachments }: FormContent,
  decimalMark?: DecimalMark,
): CheckedAnswers {
  const sheet = new Sheet(form, answers, decimalMark);
  const values = sheet.values();
  const problems: [string, Problem][] = [];
  for (const [path, problem] of sheet.problems()) {
    if (problems.push([`values.${path}`, problem]) === MAX_PROBLEMS) break;
  }
  const unknown = Object.keys(answers).find((key) => !form.fields.has(key));
  if (unknown !== undefined) {
    problems.push([
      `values.${unknown}`,
      { message: 'This version of the form has no such field.' },
    ]);
  }
  if (countAttachments(form, { values, attachments }) > MAX_ATTACHMENTS) {
    problems.push(['attachments', TOO_MANY_ATTACHMENTS]);
  }
  if (imagesIn(form, values, 'signature').size > MAX_SIGNATURES) {
    const message = 'A form takes at most {{max}} signatures.';
    problems.push(['values', { message, values: { max: MAX_SIGNATURES } }]);
  }
  return problems.length > 0 ? { problems: Object.fromEntries(problems) } : { values };
}
