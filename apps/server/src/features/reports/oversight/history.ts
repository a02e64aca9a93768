import type { HistoryDetail, HistoryEntry, HistoryFilters, Page } from '@safety/contract';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { CallerContext, OrgContext } from '../../../core/context';
import { readPage } from '../../../core/database/paging';
import { isWithinDays } from '../../../core/database/sql';
import type { DB, History } from '../../../core/database/tables';
import { notFound } from '../../../core/http/refusals';
import { LOST, readChanges } from './changes';
import { readNames, withName, type Names } from './names';

type Stored = Selectable<History>;
type Row = Omit<Stored, 'orgId' | 'data' | 'fingerprint'> & { ownName: string | null };

function selectRows(
  { db, orgId }: OrgContext,
  { actorId, subjectId, recordId }: HistoryFilters = {},
): SelectQueryBuilder<DB & { h: Stored }, 'h', Row> {
  // What someone did is in two indexes. With a `where` inside each half, PostgreSQL would sort
  // all of their rows instead of merging the first few.
  const source = actorId
    ? sql<Stored>`(
        select *, actor_id = ${actorId} and actor_id is distinct from subject_id as wanted from history
        union all
        select *, actor_id = ${actorId} and subject_id = ${actorId} from history)`
    : sql<Stored>`(select *, true as wanted from history)`;
  // This spelling rules out the index by time. PostgreSQL would walk all of it to reach the entries
  // of someone who made many long ago.
  const equals = (actorId ?? subjectId) && !recordId ? 'is not distinct from' : '=';
  return db
    .selectFrom(source.as('h'))
    .select(['id', 'at', 'kind', 'action', 'recordId', 'actorId', 'subjectId'])
    .select(sql<string | null>`coalesce(data ->> 'name', data ->> 'title')`.as('ownName'))
    .where('orgId', equals, orgId)
    .where(sql<boolean>`wanted`);
}

const idsOf = ({ recordId, actorId, subjectId }: Row): string[] =>
  [recordId, actorId, subjectId].filter((id) => id !== null);

function entryOf(row: Row, names: Names): HistoryEntry {
  const { recordId, actorId, subjectId } = row;
  return {
    ...row,
    id: String(row.id),
    lost: row.action === LOST,
    actor: actorId ? withName(names, actorId) : null,
    subject: subjectId ? withName(names, subjectId) : null,
    // Something with no table of its own, such as an export, is named by its entry.
    record: { id: recordId, name: row.ownName, deleted: false, ...names.get(recordId) },
  };
}

export async function historyPage(
  context: CallerContext,
  { actorId, from, to, cursor, ...exact }: HistoryFilters & { cursor?: string },
): Promise<Page<HistoryEntry>> {
  const rows = selectRows(context, { actorId, ...exact })
    .where((eb) => eb.and(exact))
    .where(isWithinDays(context.caller, 'at', { from, to }));
  const page = await readPage(rows, { by: sql`at`, id: 'id', direction: 'desc' }, cursor);
  const names = await readNames(context, page.items.flatMap(idsOf));
  return { ...page, items: page.items.map((row) => entryOf(row, names)) };
}

export async function readEntry(context: OrgContext, id: number): Promise<HistoryDetail> {
  const erased = sql<boolean>`exists (
    select from history later
    where (later.org_id, later.record_id) = (h.org_id, h.subject_id)
      and later.id > h.id and later.action = 'erased')`;
  const row = await selectRows(context)
    .select(['data', erased.as('erased')])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const [names, changes] = await Promise.all([
    readNames(context, idsOf(row)),
    readChanges(context, row),
  ]);
  return { ...entryOf(row, names), changes, erased: row.erased };
}
