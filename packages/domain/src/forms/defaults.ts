import type { CompiledForm } from './compile';
import type { FormValues } from './field';
import { isRemembered, readAnswer } from './field-rules';

/**
 * The answers that carry over from one form to the next. It picks them out of a submission, and
 * again out of the stored defaults, because a later version may have dropped a field or an option.
 */
export function rememberedAnswers({ fields }: CompiledForm, values: FormValues): FormValues {
  const remembered: FormValues = {};
  for (const field of fields.values()) {
    if (!isRemembered(field.type) || field.remember === false) continue;
    const { value, problem } = readAnswer(field, values[field.key] ?? null, '.');
    if (value && !problem) remembered[field.key] = value;
  }
  return remembered;
}
