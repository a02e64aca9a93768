import type { Action, ActionEvent, Page } from '@safety/contract';
import { sql } from 'kysely';
import type { OrgContext } from '../../core/context';
import { readPage } from '../../core/database/paging';
import { jsonb } from '../../core/database/sql';

type Details = Omit<ActionEvent, 'id' | 'kind' | 'userId' | 'at'>;

interface NewEvent {
  action: Pick<Action, 'id' | 'ownerId'>;
  kind: ActionEvent['kind'];
  data: Details & { title?: string };
  fingerprint?: string;
}

/** In one statement, since a form may fail thousands of checks. */
export async function recordEvents(
  { db, orgId, actorId, now }: OrgContext,
  events: readonly NewEvent[],
): Promise<void> {
  const rows = events.map(({ action: { id, ownerId }, ...event }) => ({ ...event, id, ownerId }));
  await sql`
    insert into history (org_id, kind, record_id, action, actor_id, subject_id, at, data, fingerprint)
    select ${orgId}, 'action', id, kind, ${actorId}, "ownerId", ${now}, data, fingerprint
    from jsonb_to_recordset(${jsonb(rows)})
      as (id uuid, kind text, "ownerId" uuid, data jsonb, fingerprint text)`.execute(db);
}

export async function readEvents(
  { db, orgId }: OrgContext,
  recordId: string,
  cursor: string | undefined,
): Promise<Page<ActionEvent>> {
  const rows = db
    .selectFrom('history')
    .select(['id', 'actorId as userId', 'at', sql<Details>`data`.as('data')])
    .select(sql<ActionEvent['kind']>`action`.as('kind'))
    .where((eb) => eb.and({ orgId, recordId, kind: 'action' }));
  const order = { by: sql`id`, id: 'id', direction: 'desc' } as const;
  const { items, nextCursor } = await readPage(rows, order, cursor);
  return {
    items: items.map(({ id, data, ...event }) => ({ ...data, ...event, id: String(id) })),
    nextCursor,
  };
}
