import { randomUUID } from 'node:crypto';
import { type NewUser, type User, type UserChanges } from '@safety/contract';
import type { OrgContext } from '../../core/context';
import { checkReferences } from '../../core/database/references';
import { violates } from '../../core/database/sql';
import { recordHistory } from '../../core/history';
import { conflict, Refusal } from '../../core/http/refusals';
import { keepAnAdmin } from './last-admin';
import { lockPeople, readUser, searchTextOf } from './users';

function explainViolation(error: unknown): never {
  if (violates(error, 'users_email_key')) {
    const email = 'Someone already has this e-mail address.';
    throw new Refusal(409, 'email_taken', email, { email });
  }
  if (violates(error, 'users_employee_number_key')) {
    const employeeNumber = 'Someone already has this employee number.';
    throw new Refusal(409, 'employee_number_taken', employeeNumber, { employeeNumber });
  }
  throw error;
}

/** What the history calls a change to a person. */
export function actionOf(before: User | null | undefined, active: boolean): string {
  if (!before) return 'created';
  return before.active === active ? 'changed' : active ? 'reactivated' : 'deactivated';
}

/** Puts a change that has been written in the history, and tells every feature of it. */
async function announce(
  context: OrgContext,
  id: string,
  before: User | null,
  data: UserChanges,
): Promise<User> {
  const after = await readUser(context, id);
  const action = actionOf(before, after.active);
  await recordHistory(context, { kind: 'user', recordId: id, subjectId: id, action, data });
  for (const { onPersonChanged } of context.features) {
    await onPersonChanged?.(context, { before, after });
  }
  return after;
}

/** Call it in a transaction. */
export async function addPerson(
  context: OrgContext,
  details: NewUser,
  id: string = randomUUID(),
): Promise<User> {
  await checkReferences(context, details);
  await context.db
    .insertInto('users')
    .values({ ...details, id, orgId: context.orgId, searchText: searchTextOf(details) })
    .execute()
    .catch(explainViolation);
  return announce(context, id, null, details);
}

/** Call it in a transaction. Changes to one organization's people and teams take turns. */
export async function changePerson(
  context: OrgContext,
  id: string,
  wanted: UserChanges & { anonymous?: true },
): Promise<User> {
  await lockPeople(context);
  const before = await readUser(context, id);
  const changes: typeof wanted = Object.fromEntries(
    Object.entries(wanted).filter(([field, value]) => value !== before[field as keyof User]),
  );
  if (Object.keys(changes).length === 0) return before;
  if (before.anonymous) throw conflict('This person was made anonymous and cannot be changed.');

  const after = { ...before, ...changes };
  await checkReferences(context, changes);
  await keepAnAdmin(context, before, after);
  await context.db
    .updateTable('users')
    .set({ ...changes, searchText: searchTextOf(after) })
    .where('id', '=', id)
    .execute()
    .catch(explainViolation);
  return announce(context, id, before, changes);
}
