import type { DraftField } from '@safety/contract';
import {
  CHECK_RESULTS,
  conditionTests,
  isNumeric,
  type ConditionTest,
  type FieldType,
} from '@safety/domain';

export type DraftCondition = NonNullable<DraftField['showIf']>;

export function blankField(id: string, type: FieldType): DraftField {
  const typed = { key: '', label: '', help: '', formula: '', min: '', max: '' };
  const flags = { required: false, remember: true, critical: false };
  return { id, type, ...typed, ...flags, options: [], showIf: null };
}

/** In reading order, with each group followed by its columns. */
export const everyField = (fields: readonly DraftField[]): DraftField[] =>
  fields.flatMap((field) => [field, ...(field.fields ?? [])]);

export const groupOf = (fields: readonly DraftField[], id: string): DraftField | undefined =>
  fields.find((field) => field.fields?.some((column) => column.id === id));

/** What a field changes places with: a section does so only with other sections. */
export const peersOf = ({ type }: DraftField, siblings: DraftField[]): DraftField[] =>
  type === 'section' ? siblings.filter((other) => other.type === type) : siblings;

export const hasOptions = (type: FieldType): boolean => type === 'select' || type === 'multiselect';
export const takesAnswer = (type: FieldType): boolean => type !== 'section' && type !== 'calc';

export function comparedWith(test: ConditionTest): 'options' | 'number' | 'nothing' {
  if (test === 'answered' || test === 'blank') return 'nothing';
  return test === 'is' || test === 'isNot' ? 'options' : 'number';
}

/** The answers that a condition on this field can name. */
export const answersOf = ({ type, options }: DraftField): DraftField['options'] =>
  type === 'check' ? CHECK_RESULTS.map((result) => ({ id: result, text: result })) : options;

/** Changes fields and columns. What `change` leaves alone stays the same object, and is not redrawn. */
export function mapFields(
  fields: DraftField[],
  change: (field: DraftField) => DraftField,
): DraftField[] {
  const next = fields.map((field) => {
    const columns = field.fields && mapFields(field.fields, change);
    return change(columns === field.fields ? field : { ...field, fields: columns });
  });
  return next.every((field, index) => field === fields[index]) ? fields : next;
}

/** What a field's condition may ask about: the fields above it, and the columns before it in its row. */
export function conditionSources(fields: readonly DraftField[], id: string): DraftField[] {
  const group = groupOf(fields, id);
  const inReach = fields.flatMap((field) => (field === group ? (field.fields ?? []) : [field]));
  const position = inReach.findIndex((field) => field.id === id);
  return inReach.slice(0, position).filter(({ type }) => conditionTests(type).length > 0);
}

/** What a field's formula may use, and how each is written there. */
export function formulaInputs(
  fields: readonly DraftField[],
  id: string,
): { field: DraftField; term: string; total: boolean }[] {
  const ownGroup = groupOf(fields, id);
  return fields.flatMap((top) =>
    (top.fields ?? [top])
      .filter((field) => isNumeric(field.type) && field.id !== id)
      .map((field) => {
        const total = field !== top && top !== ownGroup;
        return { field, total, term: total ? `sum(${field.key})` : field.key };
      }),
  );
}
