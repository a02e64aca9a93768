import type { CompiledForm } from './compile';
import type { FormValues } from './field';
import { readAnswer } from './field-rules';

/**
 * The answers that carry over from one form to the next. It picks them out of a submission, and
 * again out of the stored defaults, because a later version may have dropped a field or an option.
 */
export function rememberedAnswers(form: CompiledForm, values: FormValues): FormValues {
  const remembered: FormValues = {};
  for (const field of form.remembered) {
    const { value, problem } = readAnswer(field, values[field.key] ?? null, '.');
    if (value && !problem) remembered[field.key] = value;
  }
  return remembered;
}

/** A required group opens with as many empty rows as it needs. */
export function firstRows({ fields }: CompiledForm): FormValues {
  const rows: FormValues = {};
  for (const { key, type, required, min } of fields.values()) {
    if (type === 'group' && required)
      rows[key] = Array.from({ length: Math.max(min ?? 1, 1) }, () => ({}));
  }
  return rows;
}
