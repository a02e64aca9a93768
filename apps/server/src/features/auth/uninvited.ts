import { sql } from 'kysely';
import type { OrgContext } from '../../core/context';
import { invitationJob } from './links';

/** Those who could sign in, but have neither a password nor an invitation that still works. */
export async function findUninvited({ db, orgId, now }: OrgContext): Promise<{ userId: string }[]> {
  const { rows } = await sql<{ userId: string }>`
    select id as user_id from users where org_id = ${orgId} and active and email is not null
    except select user_id from credentials where org_id = ${orgId}
    except select user_id from password_links where org_id = ${orgId} and expires_at > ${now}
  `.execute(db);
  return rows;
}

export async function inviteUninvited(context: OrgContext): Promise<{ count: number }> {
  const people = await findUninvited(context);
  await invitationJob.enqueueMany(context, people);
  return { count: people.length };
}
