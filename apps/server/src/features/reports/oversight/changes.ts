// A row of the history holds only the values that it gave. What they replaced is in earlier rows.
import { isDeepStrictEqual } from 'node:util';
import { id as idSchema, type HistoryChange } from '@safety/contract';
import { sql, type Selectable } from 'kysely';
import type { OrgContext } from '../../../core/context';
import type { History, JsonObject, JsonValue } from '../../../core/database/tables';
import { readNames, type Names } from './names';

export const LOST = 'overtaken';

/** The actions whose values replace earlier ones. Any other only states its values. */
const EDITS = new Set([
  ...[LOST, 'changed', 'deactivated', 'reactivated', 'moved', 'published', 'revised'],
  ...['retired', 'restored', 'assigned', 'rescheduled', 'transferred'],
]);

/** These belong to one entry, and replace nothing even in an edit. */
const REMARKS = new Set(['note', 'reason', 'doneAt', 'verifiedBy']);

/** Bookkeeping, and what the entry says already. */
const UNSHOWN = new Set([
  ...[
    'id',
    'orgId',
    'courseId',
    'documentId',
    'stopId',
    'stopIds',
    'targetId',
    'xid',
    'rowVersion',
  ],
  ...['updatedAt', 'publishedAt', 'fileSize'],
]);

/** What users know a thing by, which may look like an id of ours. */
const OUTSIDE_IDS = new Set(['serial', 'tag', 'employeeNumber']);

/** No feature may store a secret in the history. This holds even if one does. */
const SECRET = /password|secret|token|hash|fingerprint/i;

type Row = Pick<Selectable<History>, 'id' | 'kind' | 'recordId' | 'subjectId' | 'action' | 'data'>;
type Values = HistoryChange['to'];
type Given = JsonValue | undefined;

const isId = (value: unknown): value is string => idSchema.safeParse(value).success;

const hasFields = (value: Given): value is JsonObject =>
  Array.isArray(value) ? value.some(hasFields) : typeof value === 'object' && value !== null;

const fieldsOf = (value: Given): Map<string, Given> =>
  new Map(hasFields(value) ? Object.entries(value) : []);

const valuesOf = (value: Given): Values =>
  Array.isArray(value)
    ? value.flatMap(valuesOf)
    : [value].filter((one): one is Values[number] => (one ?? '') !== '');

/** The last value that each of the row's fields was given. Null for a record's first row. */
async function readEarlier({ db, orgId }: OrgContext, row: Row): Promise<JsonValue> {
  const { rows } = await sql<{ held: JsonValue }>`
    select jsonb_object_agg(key, value) as held from (
      select distinct on (key) key, value from history, jsonb_each(data)
      where org_id = ${orgId} and record_id = ${row.recordId} and id < ${row.id}
        and kind = ${row.kind} and action <> ${LOST} and jsonb_typeof(data) = 'object'
      order by key, id desc
    ) latest`.execute(db);
  return rows[0]?.held ?? null;
}

/** `before` is undefined where nothing is replaced. A value with fields gives a change for each. */
function compare(field: string, before: Given, after: Given, custom = false): HistoryChange[] {
  if (!custom && SECRET.test(field)) return [];
  if (hasFields(before) || hasFields(after)) {
    const [was, is] = [fieldsOf(before), fieldsOf(after)];
    const absent = before === undefined ? undefined : null;
    return [...new Set([...was.keys(), ...is.keys()])].flatMap((name) =>
      compare(name, was.get(name) ?? absent, is.get(name), field === 'fields'),
    );
  }
  const [from, to] = [valuesOf(before), valuesOf(after)];
  // A switch that was never set was off.
  if (!custom && typeof after === 'boolean' && from.length === 0) from.push(false);
  const [had, has] = [new Set(from), new Set(to)];
  if (isDeepStrictEqual(had, has)) return [];
  if (before !== undefined && Array.isArray(after)) {
    const [removed, added] = [
      from.filter((one) => !has.has(one)),
      to.filter((one) => !had.has(one)),
    ];
    return [{ field, type: 'members', from: removed, to: added }];
  }
  const type = custom ? 'custom' : field.endsWith('Key') ? 'file' : 'standard';
  return [{ field, type, to, ...(before !== undefined && { from }) }];
}

/** Nothing, if all that changed is ids that have no name. */
function withNames(change: HistoryChange, names: Names, kind: string): HistoryChange | [] {
  function shown(value: Values[number]): Values[number] | [] {
    // Nothing else leads to the scan of a certificate that was replaced or deleted.
    if (change.type === 'file') return kind === 'certificate' ? value : true;
    if (!isId(value)) return value;
    const isTyped = change.type === 'custom' || OUTSIDE_IDS.has(change.field);
    return names.get(value)?.name ?? (isTyped ? value : []);
  }
  const [from, to] = [change.from?.flatMap(shown), change.to.flatMap(shown)];
  return from?.length || to.length ? { ...change, from, to } : [];
}

export async function readChanges(context: OrgContext, row: Row): Promise<HistoryChange[]> {
  const held = fieldsOf(EDITS.has(row.action) ? await readEarlier(context, row) : null);
  const changes = [...fieldsOf(row.data)].flatMap(([field, value]) => {
    if (UNSHOWN.has(field) || (field === 'userId' && value === row.subjectId)) return [];
    // A record's first row may leave out what is empty. After other actions, unrecorded is unknown.
    const isKnown = held.has(field) || (held.size > 0 && row.action === 'changed');
    const replaces = isKnown && !REMARKS.has(field);
    return compare(field, replaces ? (held.get(field) ?? null) : undefined, value);
  });
  const ids = changes.flatMap(({ from = [], to }) => [...from, ...to]).filter(isId);
  const names = await readNames(context, ids);
  return changes.flatMap((change) => withNames(change, names, row.kind));
}
