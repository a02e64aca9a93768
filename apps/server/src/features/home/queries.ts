import { FIRST_STEPS, type FirstStep } from '@safety/contract';
import { hasPaidFeatures } from '@safety/domain';
import { sql, type RawBuilder } from 'kysely';
import type { CallerContext } from '../../core/context';
import type { DB } from '../../core/database/tables';
import { findUninvited } from '../auth';

export async function readFirstSteps(context: CallerContext): Promise<FirstStep[]> {
  const { db, orgId, caller } = context;
  const has = (table: keyof DB, which: RawBuilder<unknown>, atLeast = 1): RawBuilder<boolean> =>
    sql`exists (
      select from ${sql.table(table)} where org_id = ${orgId} and ${which} offset ${atLeast - 1}
    )`;
  const found = await db
    .selectNoFrom([
      has('users', sql`active`, 2).as('people'),
      has('users', sql`active and email is not null`, 2).as('addresses'),
      has('teamMembers', sql`true`).as('members'),
      has('teams', sql`not deleted and supervisor_id is null`).as('vacancy'),
      has('certificates', sql`not deleted`).as('certificates'),
      has('documents', sql`not archived and kind = 'sop'`).as('procedure'),
      has('requirements', sql`not deleted`).as('requirements'),
      has('templates', sql`not retired`).as('form'),
      has('assets', sql`not retired`).as('assets'),
    ])
    .executeTakeFirstOrThrow();
  const done = {
    ...found,
    teams: found.members && !found.vacancy,
    invitations: found.addresses && (await findUninvited(context)).length === 0,
  };
  const offered = FIRST_STEPS.filter((id) => id !== 'assets' || hasPaidFeatures(caller));
  return offered.map((id) => ({ id, done: done[id] }));
}
