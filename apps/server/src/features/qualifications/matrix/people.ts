import type { MatrixFilter } from '@safety/contract';
import { jobTitleKey } from '@safety/domain';
import { sql, type RawBuilder } from 'kysely';
import type { CallerContext } from '../../../core/context';
import { isReadable, matchesSearch } from '../../people';

/** The database cannot fold text as the rules do, so it is told each spelling that is in use. */
async function spellingsOf({ db, orgId }: CallerContext, title: string): Promise<string[]> {
  const inUse = await db
    .selectFrom('users')
    .select('jobTitle')
    .distinct()
    .where('orgId', '=', orgId)
    .execute();
  const key = jobTitleKey(title);
  return inUse.flatMap(({ jobTitle }) => jobTitle ?? []).filter((one) => jobTitleKey(one) === key);
}

/** A condition on `users`: those whom the filter lets through, before their status is known. */
export async function peopleMatching(
  context: CallerContext,
  { search = '', teamId, siteId, jobTitle }: MatrixFilter,
): Promise<RawBuilder<boolean>> {
  const { orgId, caller } = context;
  const name = sql`split_part(search_text, chr(10), 1)`;
  const conditions = [
    sql`org_id = ${orgId} and active`,
    isReadable(caller, 'id'),
    matchesSearch(search, name),
  ];
  if (siteId) conditions.push(sql`site_id = ${siteId}`);
  if (jobTitle) conditions.push(sql`job_title = any(${await spellingsOf(context, jobTitle)})`);
  if (teamId) {
    conditions.push(sql`id = any(array(
      select m.user_id from team_members m where m.org_id = ${orgId} and m.team_id = ${teamId}
    ))`);
  }
  return sql`${sql.join(conditions, sql` and `)}`;
}
