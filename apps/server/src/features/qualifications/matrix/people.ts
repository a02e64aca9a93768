import type { MatrixFilter } from '@safety/contract';
import { foldText, jobTitleKey } from '@safety/domain';
import { sql, type RawBuilder } from 'kysely';
import type { CallerContext } from '../../../core/context';
import { isReadable } from '../../people';

export const NAME_ORDER = sql<string>`left(search_text, 60)`;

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
  const words = foldText(search).match(/\S+/g) ?? [];
  const conditions = [
    sql`org_id = ${orgId} and active`,
    isReadable(caller, 'id'),
    ...words.map((word) => sql`strpos(split_part(search_text, chr(10), 1), ${word}) > 0`),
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
