import type { DirectoryEntry, listUsers, Page, User } from '@safety/contract';
import { foldText } from '@safety/domain';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { z } from 'zod';
import type { OrgContext } from '../../core/context';
import { takeLock } from '../../core/database/locks';
import { readPage } from '../../core/database/paging';
import type { DB } from '../../core/database/tables';
import { notFound } from '../../core/http/refusals';

type InOrg = Pick<OrgContext, 'db' | 'orgId'>;
type Selection<Row> = SelectQueryBuilder<DB, 'users', Row>;

export function selectDirectory({ db, orgId }: InOrg): Selection<DirectoryEntry> {
  return db
    .selectFrom('users')
    .select(['id', 'name', 'jobTitle', 'photoKey', 'active'])
    .where('orgId', '=', orgId);
}

/** Those who can be given a team. */
export function selectSupervisors(context: InOrg): Selection<DirectoryEntry> {
  return selectDirectory(context)
    .where('active', '=', true)
    .where('role', '!=', 'worker')
    .where('email', 'is not', null);
}

export function selectUsers(context: InOrg): Selection<User> {
  return selectDirectory(context)
    .select(['orgId', 'email', 'role', 'anonymous', 'phone', 'employeeNumber', 'siteId'])
    .select(['language', 'languageChosen'])
    .$narrowType<Pick<User, 'language'>>()
    .select([
      sql<string | null>`'/api/files/' || photo_key`.as('photoUrl'),
      sql<boolean>`exists (
        select from mfa_factors f where (f.org_id, f.user_id) = (users.org_id, users.id)
      )`.as('mfaEnabled'),
    ]);
}

export function readUser(context: InOrg, id: string): Promise<User> {
  return selectUsers(context).where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

/** Mails follow the language of the app, unless the person has chosen one. */
export async function followLanguage(
  { db, orgId }: InOrg,
  id: string,
  language: User['language'],
): Promise<void> {
  await db
    .updateTable('users')
    .set({ language })
    .where((eb) => eb.and({ orgId, id, languageChosen: false }))
    .where('language', '!=', language)
    .execute();
}

export function searchTextOf({ name, email, jobTitle, employeeNumber }: Partial<User>): string {
  return foldText([name, email, jobTitle, employeeNumber].join('\n'));
}

/** Sorts rows of `users` by name, with an index. */
export const NAME_ORDER = sql<string>`left(users.search_text, 60)`;

/** The row of `users` has every word of `search` in `text`, which is all of `searchTextOf` by default. */
export function matchesSearch(search: string, text = sql`users.search_text`): RawBuilder<boolean> {
  const tests = (foldText(search).match(/\S+/g) ?? []).map(
    (word) => sql`strpos(${text}, ${word}) > 0`,
  );
  return sql`(${sql.join([sql`true`, ...tests], sql` and `)})`;
}

type Wanted = z.output<typeof listUsers.query>;

export function filterUsers(
  context: InOrg,
  { search = '', status, role, siteId }: Wanted,
): Selection<User> {
  const active = status && status === 'active';
  return selectUsers(context)
    .where((eb) => eb.and({ active, role, siteId }))
    .where(matchesSearch(search));
}

export function findUsers(context: InOrg, wanted: Wanted): Promise<Page<User>> {
  return readPage(filterUsers(context, wanted), { by: NAME_ORDER, id: 'id' }, wanted.cursor);
}

/** For a change to people or teams, and for one that depends on who is on which team. */
export const lockPeople = (context: OrgContext): Promise<void> => takeLock(context, 'people');
