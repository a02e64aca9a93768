import type { HolderFilters } from '@safety/contract';
import { sql, type AliasedSelectQueryBuilder } from 'kysely';
import type { CallerContext } from '../../../core/context';
import { isReadable } from '../../people';
import { nameOf } from './columns';

export interface Holder {
  holderId: string;
  holder: string;
  email: string | null;
  employeeNumber: string | null;
  site: string | null;
  /** Sorts by name. */
  searchText: string;
}

/** To join on `holderId`: those whose records the caller may read, and whom the filters let through. */
export function holders(
  context: CallerContext,
  { teamId, siteId, include }: HolderFilters,
): AliasedSelectQueryBuilder<Holder, 'holders'> {
  const { db, orgId, caller } = context;
  const onTeam = sql<boolean>`id in (
    select user_id from team_members where org_id = ${orgId} and team_id = ${teamId})`;
  return db
    .selectFrom('users')
    .select(['id as holderId', 'name as holder', 'email', 'employeeNumber', 'searchText'])
    .select(nameOf(context, 'sites', 'users.siteId').as('site'))
    .where((eb) => eb.and({ orgId, siteId, active: include ? undefined : true }))
    .where(isReadable(caller, 'users.id'))
    .$if(teamId !== undefined, (all) => all.where(onTeam))
    .as('holders');
}
