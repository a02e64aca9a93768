import type { CompiledForm } from '../forms/compile';
import type { FieldDef, FormValue, FormValues } from '../forms/field';
import { readAnswer } from '../forms/field-rules';
import type { DecimalMark } from '../forms/numbers';
import { MAX_ROWS } from '../forms/readers';
import { Sheet } from '../forms/sheet';
import { checkOf, choicesOf, isAnswered, rowsOf, sameValue } from '../forms/values';

/** What is accepted or dismissed as one: a field's answer, or a list of one row for a group. */
export interface Suggestion {
  id: string;
  field: FieldDef;
  value: FormValue;
}

/** A suggestion as it stands against the form's answers. Its `value` is all that accepting brings in. */
export interface Offer extends Suggestion {
  /** For a group, the rows that have something in them. */
  current: FormValue;
  /** The field's whole answer once this is accepted. Absent if a group has no room for the row. */
  accepted?: FormValue;
}

interface FilledForm {
  form: CompiledForm;
  answers: FormValues;
  decimalMark: DecimalMark;
}

/** In the form's order. */
export function suggestionsIn({ fields }: CompiledForm, values: FormValues): Suggestion[] {
  return [...fields.values()].flatMap((field): Suggestion[] => {
    const value = values[field.key] ?? null;
    if (field.type !== 'group') return value === null ? [] : [{ id: field.key, field, value }];
    return rowsOf(value).map((row, n) => ({ id: `${field.key}.${n}`, field, value: [row] }));
  });
}

const isFilled = (row: FormValues): boolean => Object.values(row).some(isAnswered);

/** The row goes after the last that has anything in it, without the cells that would be hidden. */
function rowOffer(filled: FilledForm, { id, field, value }: Suggestion): Offer | undefined {
  const { form, answers, decimalMark } = filled;
  const alone = new Sheet(form, { ...answers, [field.key]: value }, decimalMark);
  const cells = Object.entries(rowsOf(value)[0] ?? {}).filter(
    ([column]) => !alone.cell(`${field.key}.0.${column}`).hidden,
  );
  const row = Object.fromEntries(cells);
  const rows = rowsOf(answers[field.key]);
  const hasIt = (other: FormValues): boolean =>
    cells.every(([column, cell]) => sameValue(other[column], cell));
  if (!isFilled(row) || rows.some(hasIt)) return undefined;

  const accepted = [...rows];
  accepted[rows.map(isFilled).lastIndexOf(true) + 1] = row;
  const offer = { id, field, value: [row], current: rows.filter(isFilled) };
  return accepted.length > (field.max ?? MAX_ROWS) ? offer : { ...offer, accepted };
}

/** Options that are ticked stay ticked while there is room, and a check keeps its photo. */
function joined({ field, value }: Suggestion, current: FormValue): FormValue {
  const check = checkOf(value);
  if (check) return { ...checkOf(current), ...check };
  if (field.type !== 'multiselect') return value;
  const both = readAnswer(field, [...choicesOf(current), ...choicesOf(value)], '.');
  return both.problem ? value : both.value;
}

function answerOffer(sheet: Sheet, suggestion: Suggestion): Offer | undefined {
  const cell = sheet.cell(suggestion.field.key);
  const value = joined(suggestion, cell.answer);
  const same = sameValue(value, cell.answer) || sameValue(value, cell.value ?? false);
  return same ? undefined : { ...suggestion, value, current: cell.answer, accepted: value };
}

/** Leaves out what the form already says, and what is for a field that is hidden at present. */
export function offersOf(filled: FilledForm, suggestions: readonly Suggestion[]): Offer[] {
  const sheet = new Sheet(filled.form, filled.answers, filled.decimalMark);
  return suggestions
    .filter(({ field }) => !sheet.cell(field.key).hidden)
    .flatMap(
      (one) => (one.field.type === 'group' ? rowOffer(filled, one) : answerOffer(sheet, one)) ?? [],
    );
}
