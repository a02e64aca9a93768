import type { DraftField } from '@safety/contract';
import { keysInUse } from './keys';
import { everyField } from './outline';

/** How many fields are drawn at once, so that a long form is as quick to edit as a short one. */
export const FIELDS_PER_PAGE = 50;

export const lastPage = (fields: readonly DraftField[]): number =>
  Math.max(Math.ceil(fields.length / FIELDS_PER_PAGE) - 1, 0);

export const fieldsOn = (fields: readonly DraftField[], page: number): DraftField[] =>
  fields.slice(page * FIELDS_PER_PAGE, (page + 1) * FIELDS_PER_PAGE);

export function pageOfField(fields: readonly DraftField[], id: string): number {
  const index = fields.findIndex((top) => everyField([top]).some((field) => field.id === id));
  return Math.floor(Math.max(index, 0) / FIELDS_PER_PAGE);
}

/** A page's fields, with the sections, questions and numbers elsewhere that they depend on. */
export function selfContained(fields: readonly DraftField[], page: number): DraftField[] {
  const byId = new Map<string | undefined, DraftField>();
  const byKey = new Map<string, DraftField>();
  const sections = new Map<DraftField, DraftField | undefined>();
  let section: DraftField | undefined;
  for (const top of fields) {
    if (top.type === 'section') section = top;
    sections.set(top, section);
    for (const { id, key } of everyField([top])) {
      byId.set(id, top);
      byKey.set(key, top);
    }
  }

  const needed = new Set(fieldsOn(fields, page));
  // A loop over a set also visits what is added on the way.
  for (const top of needed) {
    const parts = everyField([top]);
    const needs = [
      sections.get(top),
      ...parts.map(({ showIf }) => byId.get(showIf?.fieldId)),
      ...keysInUse(parts).map((key) => byKey.get(key)),
    ];
    for (const need of needs) if (need) needed.add(need);
  }
  return fields.filter((field) => needed.has(field));
}
