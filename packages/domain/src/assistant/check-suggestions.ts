import type { FieldDef, FieldType, FormValue, FormValues } from '../forms/field';
import { readAnswer } from '../forms/field-rules';
import { optionsOf, positionIn } from '../forms/options';
import { checkOf, choicesOf, isAnswered, isRecord } from '../forms/values';

/** Each is read and accepted on its own, so more would not be read. */
const MAX_SUGGESTED_ROWS = 20;

/** A signature, a photo and a crew are evidence, and a calculated value is the form's own work. */
const SUGGESTED_TYPES: readonly FieldType[] = [
  'text',
  'number',
  'date',
  'select',
  'multiselect',
  'checkbox',
  'check',
  'group',
];

export const takesSuggestions = ({ type }: FieldDef): boolean => SUGGESTED_TYPES.includes(type);

function validAnswer(field: FieldDef, given: FormValue): FormValue {
  const { value, problem } = readAnswer(field, given, '.');
  return problem ? null : value;
}

/** Only a person who has looked may pass a check, or skip it as N/A. */
function validFail(field: FieldDef, given: FormValue): FormValue {
  const { result, note } = checkOf(given) ?? {};
  return result === 'fail' ? (validAnswer(field, { result, note }) ?? { result }) : null;
}

function validRows({ fields, max }: FieldDef, given: FormValue): FormValue {
  const rows = (Array.isArray(given) ? given : [])
    .slice(0, Math.min(max ?? Infinity, MAX_SUGGESTED_ROWS))
    .map((row) => checkSuggestions(fields ?? [], row))
    .filter((row) => Object.values(row).some(isAnswered));
  return rows.length > 0 ? rows : null;
}

function validSuggestion(field: FieldDef, given: FormValue): FormValue {
  if (field.type === 'check') return validFail(field, given);
  if (field.type === 'group') return validRows(field, given);
  if (field.type !== 'multiselect') return validAnswer(field, given);
  const known = choicesOf(given).filter((option) => positionIn(optionsOf(field), option) >= 0);
  return validAnswer(field, known);
}

/** What may be suggested for these fields, out of whatever an assistant answered. */
export function checkSuggestions(fields: readonly FieldDef[], answer: unknown): FormValues {
  const values: FormValues = {};
  if (!isRecord(answer)) return values;
  for (const field of fields.filter(takesSuggestions)) {
    const value = validSuggestion(field, answer[field.key] ?? null);
    if (value !== null) values[field.key] = value;
  }
  return values;
}
