import type { AssetEvent, Page } from '@safety/contract';
import { inspectionOutcome, type FormValues, type Instant } from '@safety/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../core/context';
import { readPage } from '../../core/database/paging';
import { isAnyOf } from '../../core/database/sql';
import { isReadable } from '../people';
import { publishedForm } from '../templates';

interface Row extends Pick<AssetEvent, 'id' | 'kind' | 'userId'> {
  at: Instant;
  /** The rest of the event, for every kind but an inspection. */
  details: object | null;
}

/** By submission. Answers are read only to work out the outcome. */
async function readInspections(
  context: CallerContext,
  ids: string[],
): Promise<Map<string, object>> {
  const { db, orgId, caller } = context;
  const submissions = await db
    .selectFrom('submissions')
    .select(['id', 'title', 'templateId', 'templateVersion'])
    .select([sql<FormValues>`answers`.as('values'), isReadable(caller, 'userId').as('readable')])
    .where('orgId', '=', orgId)
    .where(isAnyOf('id', ids))
    .execute();
  const inspections = new Map<string, object>();
  for (const { id, title, templateId, templateVersion, values, readable } of submissions) {
    const published = await publishedForm(context, templateId, templateVersion);
    const outcome = published && inspectionOutcome(published.form, values);
    inspections.set(id, { title, ...outcome, submissionId: readable ? id : null });
  }
  return inspections;
}

export async function readHistory(
  context: CallerContext,
  assetId: string,
  cursor: string | undefined,
): Promise<Page<AssetEvent>> {
  const { db, orgId } = context;
  const ofAsset = sql`org_id = ${orgId} and asset_id = ${assetId}`;
  const events = sql<Row>`(
    select id::text, 'created' as kind, coalesce((data ->> 'updatedAt')::timestamptz, at) as at,
      actor_id as user_id, jsonb_build_object('assignedUserId', data -> 'assignedUserId') as details
    from history
    where org_id = ${orgId} and record_id = ${assetId} and kind = 'asset' and action = 'created'
    union all
    select id::text, 'edited', at, user_id,
      jsonb_build_object('changes', changes, 'lost', fate in ('lost', 'acknowledged'))
    from asset_edits where ${ofAsset}
    union all
    select 'stop ' || id, 'stopped', at, user_id, jsonb_build_object('reason', reason)
    from asset_stops where ${ofAsset}
    union all
    select 'return ' || min(id::text), 'returned', returned_at, returned_by,
      jsonb_build_object('reason', return_reason)
    from asset_stops where ${ofAsset} and returned_at is not null
    group by returned_at, returned_by, return_reason
    union all
    select id::text, 'inspected', submitted_at, user_id, null from submissions where ${ofAsset}
  )`.as('events');
  const { items, nextCursor } = await readPage(
    db.selectFrom(events).selectAll(),
    { by: sql`at`, id: 'id', direction: 'desc' },
    cursor,
  );
  const inspected = items.filter(({ kind }) => kind === 'inspected').map(({ id }) => id);
  const inspections = await readInspections(context, inspected);
  return {
    items: items.map(
      (row) => ({ ...row, ...(row.details ?? inspections.get(row.id)) }) as Row & AssetEvent,
    ),
    nextCursor,
  };
}
