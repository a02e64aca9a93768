import type { DraftField } from '@safety/contract';
import { v4 as uuid } from 'uuid';
import { keyFor, keysInUse, withKeysRenamed } from './keys';
import { everyField, groupOf, mapFields } from './outline';

type Fields = DraftField[];

/** In a group, or else in the form itself; after a field, or else at the end. */
export interface Place {
  groupId?: string;
  afterId?: string;
}

function changeList(
  fields: Fields,
  groupId: string | undefined,
  change: (list: Fields) => Fields,
): Fields {
  if (!groupId) return change(fields);
  return fields.map((field) =>
    field.id === groupId ? { ...field, fields: change(field.fields ?? []) } : field,
  );
}

export const insertAt = <T>(list: readonly T[], index: number, item: T): T[] => [
  ...list.slice(0, index),
  item,
  ...list.slice(index),
];

/** The list with one item moved `by` places toward its end. */
export function shifted<T extends { id: string }>(list: T[], id: string, by: number): T[] {
  const item = list.find((each) => each.id === id);
  if (!item) return list;
  const rest = list.filter((each) => each !== item);
  return insertAt(rest, Math.max(list.indexOf(item) + by, 0), item);
}

export const moveField = (fields: Fields, id: string, by: number): Fields =>
  changeList(fields, groupOf(fields, id)?.id, (list) => shifted(list, id, by));

/** Moves a heading with its fields past other sections. What is above the first heading stays. */
export function moveSection(fields: Fields, id: string, by: number): Fields {
  const above: Fields = [];
  const sections: { id: string; parts: Fields }[] = [];
  for (const field of fields) {
    if (field.type === 'section') sections.push({ id: field.id, parts: [] });
    (sections.at(-1)?.parts ?? above).push(field);
  }
  return [...above, ...shifted(sections, id, by).flatMap(({ parts }) => parts)];
}

export const removeField = (fields: Fields, id: string): Fields =>
  changeList(fields, groupOf(fields, id)?.id, (list) => list.filter((field) => field.id !== id));

export function insertField(fields: Fields, field: DraftField, place: Place): Fields {
  return changeList(fields, place.groupId, (list) => {
    const before = list.findIndex(({ id }) => id === place.afterId);
    return insertAt(list, before < 0 ? list.length : before + 1, field);
  });
}

/** A field with ids and keys of its own. A group's columns refer to each other's copies. */
export function copyOf(
  original: DraftField,
  fields: Fields,
  publishedKeys: readonly string[],
): DraftField {
  const taken = new Set([...publishedKeys, ...keysInUse(everyField(fields))]);
  const ids = new Map<string, string>();
  const keys = new Map<string, string>();
  function renew(field: DraftField): DraftField {
    const [id, key] = [uuid(), keyFor(field, taken)];
    taken.add(key);
    ids.set(field.id, id);
    keys.set(field.key, key);
    return { ...field, id, key };
  }
  function relink({ showIf, ...column }: DraftField): DraftField {
    const condition = showIf && { ...showIf, fieldId: ids.get(showIf.fieldId) ?? showIf.fieldId };
    return withKeysRenamed({ ...column, showIf: condition }, keys);
  }
  return { ...renew(original), fields: original.fields?.map(renew).map(relink) };
}

/** A key follows its label until it is published, and formulas follow the key. */
export function changeField(
  fields: Fields,
  id: string,
  changes: Partial<DraftField>,
  publishedKeys: readonly string[],
): Fields {
  const all = everyField(fields);
  const before = all.find((field) => field.id === id);
  if (!before) return fields;
  const after = { ...before, ...changes };
  const shared = all.some((other) => other !== before && other.key === before.key);
  if (after.label !== before.label && (shared || !publishedKeys.includes(before.key))) {
    const taken = new Set([...publishedKeys, ...keysInUse(all)]);
    if (!shared) taken.delete(before.key);
    after.key = keyFor(after, taken);
  }
  const renamed = new Map(shared ? [] : [[before.key, after.key]]);
  return mapFields(fields, (field) => withKeysRenamed(field.id === id ? after : field, renamed));
}

/** One option for each line or spreadsheet cell, without its bullet. */
export function optionsIn(pasted: string, existing: DraftField['options']): DraftField['options'] {
  const lines = pasted.split(/[\r\n\t]+/).map((line) => line.replace(/^\s*([•◦▪☐□]|[-*]\s)/, ''));
  const known = new Set(['', ...existing.map(({ text }) => text.trim())]);
  return [...new Set(lines.map((line) => line.trim()))]
    .filter((text) => !known.has(text))
    .map((text) => ({ id: uuid(), text }));
}
