import {
  actionsFeed,
  IMAGE_TYPES,
  MAX_ATTACHMENT_BYTES,
  type Action,
  type ActionFilters,
} from '@safety/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { feedSource } from '../../core/changes/feed-source';
import { todayOf, type Caller, type CallerContext, type OrgContext } from '../../core/context';
import { isWithinDays } from '../../core/database/sql';
import type { DB } from '../../core/database/tables';
import type { FileRule } from '../../core/files/attachments';
import { isReadable } from '../people';

type Actions = SelectQueryBuilder<DB, 'actions', Action & { xid: string }>;

const assetLabel = sql<Action['assetLabel']>`(
  select json_build_object('name', a.name, 'tag', a.tag) from assets a
  where (a.org_id, a.id) = (actions.org_id, actions.asset_id)
)`.as('assetLabel');

export function selectActions({ db, orgId }: Pick<OrgContext, 'db' | 'orgId'>): Actions {
  return db
    .selectFrom('actions')
    .selectAll('actions')
    .select(assetLabel)
    .where('actions.orgId', '=', orgId);
}

/** Its owner, who raised it, the supervisors of those two, and the one who follows it up. */
export function mayRead(caller: Caller): RawBuilder<boolean> {
  return sql`(
    ${isReadable(caller, 'actions.ownerId')} or ${isReadable(caller, 'actions.openedBy')}
    or (${sql.lit(caller.role !== 'worker')} and actions.supervisor_id = ${caller.id})
  )`;
}

export function hasOwned({ id }: Caller): RawBuilder<boolean> {
  return sql`(owner_id = ${id} or ${id} = any(former_owner_ids))`;
}

export function readableAction(context: CallerContext, id: string): Actions {
  return selectActions(context).where(mayRead(context.caller)).where('id', '=', id);
}

/** The actions that the caller may read and that pass the filters, in no order. */
export function filterActions(context: CallerContext, filters: ActionFilters): Actions {
  const { caller } = context;
  const { overdue } = filters;
  let chosen = selectActions(context).where(mayRead(caller));
  for (const name of ['state', 'ownerId', 'assetId', 'siteId', 'submissionId'] as const) {
    if (filters[name]) chosen = chosen.where(`actions.${name}`, '=', filters[name]);
  }
  if (overdue) {
    const isLate = sql<boolean>`(actions.state = 'open' and actions.due_on < ${todayOf(context)})`;
    chosen = chosen.where((eb) => (overdue === 'true' ? isLate : eb.not(isLate)));
  }
  return chosen.where(isWithinDays(caller, 'actions.openedAt', filters));
}

export const actionSource = feedSource(actionsFeed, (context) => {
  const { caller } = context;
  const follows = sql<boolean>`supervisor_id = ${caller.id}`;
  const gone = sql<boolean>`not (
    (owner_id = ${caller.id} and state <> 'closed') or (${follows} and state = 'completed')
  )`;
  return selectActions(context)
    .select(gone.as('gone'))
    .where((eb) => eb.or([hasOwned(caller), follows]));
});

export const actionFiles: FileRule = {
  kind: 'action',
  maxBytes: MAX_ATTACHMENT_BYTES,
  types: IMAGE_TYPES,
  mayRead: async (context, id) =>
    (await readableAction(context, id).executeTakeFirst()) !== undefined,
};
