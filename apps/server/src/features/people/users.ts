import { randomUUID } from 'node:crypto';
import { ApiError, type NewUser, type User } from '@safety/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { OrgContext } from '../../core/context';
import { violates } from '../../core/database/sql';
import type { DB } from '../../core/database/tables';
import { recordHistory } from '../../core/history';
import { notFound } from '../../core/http/refusals';

type InOrg = Pick<OrgContext, 'db' | 'orgId'>;

export function selectUsers({ db, orgId }: InOrg): SelectQueryBuilder<DB, 'users', User> {
  return db
    .selectFrom('users')
    .select(['id', 'orgId', 'name', 'email', 'role'])
    .where('orgId', '=', orgId);
}

export function readUser(context: InOrg, id: string): Promise<User> {
  return selectUsers(context).where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

function explainTakenAddress(error: unknown): never {
  if (!violates(error, 'users_email_key')) throw error;
  const message = 'Someone already has this e-mail address.';
  throw new ApiError(409, 'email_taken', message, { email: message });
}

export async function addPerson(context: OrgContext, details: NewUser): Promise<User> {
  const id = randomUUID();
  await context.db
    .insertInto('users')
    .values({ ...details, id, orgId: context.orgId })
    .execute()
    .catch(explainTakenAddress);
  await recordHistory(context, {
    kind: 'user',
    recordId: id,
    subjectId: id,
    action: 'created',
    data: details,
  });
  const after = await readUser(context, id);
  for (const { onPersonChanged } of context.features) {
    await onPersonChanged?.(context, { before: null, after });
  }
  return after;
}
