import type { NewUser, User } from '@safety/contract';
import { sql } from 'kysely';
import type { OrgContext } from '../../core/context';
import { actionOf } from './changes';
import { readUser, searchTextOf } from './users';

export type PersonToStore = Pick<User, 'id' | 'active' | Exclude<keyof NewUser, 'photoKey'>>;

const DETAILS = [
  'name',
  'email',
  'role',
  'active',
  'phone',
  'jobTitle',
  'employeeNumber',
  'siteId',
  'language',
] as const;

/**
 * Adds or changes many people in one statement, and invites nobody. The caller has taken its turn
 * on `people`, and leaves admins' access alone. Features hear only of changes to someone's access.
 */
export async function storePeople(
  context: OrgContext,
  people: readonly { before: User | undefined; after: PersonToStore }[],
): Promise<void> {
  const { db, orgId, actorId, now } = context;
  const rows = people.flatMap(({ before, after }) => {
    const changed = DETAILS.filter((field) => after[field] !== (before?.[field] ?? null));
    const data = Object.fromEntries(changed.map((field) => [field, after[field]]));
    const action = actionOf(before, after.active);
    return changed.length > 0 ? { ...after, search: searchTextOf(after), action, data } : [];
  });
  await sql`
    with given as (
      select * from json_to_recordset(${JSON.stringify(rows)}) as (
        id uuid, name text, email text, role user_role, active boolean, phone text, "jobTitle" text,
        "employeeNumber" text, "siteId" uuid, language text, search text, action text, data jsonb)
    ), written as (
      insert into users (org_id, id, name, email, role, active, phone,
        job_title, employee_number, site_id, language, search_text)
      select ${orgId}, id, name, email, role, active, phone,
        "jobTitle", "employeeNumber", "siteId", language, search
      from given
      on conflict (org_id, id) do update set
        name = excluded.name, email = excluded.email, role = excluded.role, active = excluded.active,
        phone = excluded.phone, job_title = excluded.job_title, site_id = excluded.site_id,
        employee_number = excluded.employee_number, language = excluded.language,
        search_text = excluded.search_text
    )
    insert into history (org_id, actor_id, at, kind, record_id, subject_id, action, data)
    select ${orgId}, ${actorId}, ${now}, 'user', id, id, action, data from given`.execute(db);

  for (const {
    before,
    after: { id, email, role, active },
  } of people) {
    if (!before || (before.email === email && before.role === role && before.active === active))
      continue;
    const change = { before, after: await readUser(context, id), uninvited: true };
    for (const { onPersonChanged } of context.features) await onPersonChanged?.(context, change);
  }
}
