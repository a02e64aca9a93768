import type { MfaMethod } from '@safety/contract';
import type { Services } from '../../core/context';
import type { Addressee } from '../../core/letters';

/** A person who may sign in: they are active, and have an address. */
export interface Account extends Addressee {
  id: string;
  orgId: string;
  passwordHash: string | null;
  mfaMethod: MfaMethod | null;
}

export type Person = Pick<Account, 'id' | 'orgId'>;

export function findAccount(
  { db }: Services,
  by: 'id' | 'email',
  value: string,
): Promise<Account | undefined> {
  return db
    .selectFrom('users as u')
    .innerJoin('organizations as o', 'o.id', 'u.orgId')
    .leftJoin('credentials as c', (join) =>
      join.onRef('c.orgId', '=', 'u.orgId').onRef('c.userId', '=', 'u.id'),
    )
    .leftJoin('mfaFactors as f', (join) =>
      join.onRef('f.orgId', '=', 'u.orgId').onRef('f.userId', '=', 'u.id'),
    )
    .select(['u.id', 'u.orgId', 'u.name', 'u.email', 'u.language', 'o.name as organization'])
    .select(['c.passwordHash', 'f.method as mfaMethod'])
    .where(`u.${by}`, '=', value)
    .where('u.active', '=', true)
    .where('u.email', 'is not', null)
    .$narrowType<Addressee>()
    .executeTakeFirst();
}

/**
 * Reads an account, and keeps it so until the transaction ends. Whatever grants or takes away access
 * holds the person's row first, as a deactivation does, so that no sign-in slips past a reset.
 */
export async function holdAccount(tx: Services, id: string): Promise<Account | undefined> {
  // A statement of its own: one that had to wait would read the other tables as they were before.
  await tx.db.selectFrom('users').select('id').where('id', '=', id).forNoKeyUpdate().execute();
  return findAccount(tx, 'id', id);
}

export const PERSONAL_TABLES = [
  'credentials',
  'sessions',
  'passwordLinks',
  'mfaFactors',
  'mfaChallenges',
  'recoveryCodes',
] as const;

export async function removeRows(
  { db }: Services,
  { id, orgId }: Person,
  ...tables: (typeof PERSONAL_TABLES)[number][]
): Promise<void> {
  for (const table of tables) {
    await db.deleteFrom(table).where('orgId', '=', orgId).where('userId', '=', id).execute();
  }
}
