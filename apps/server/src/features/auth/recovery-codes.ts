import { randomInt } from 'node:crypto';
import type { Services } from '../../core/context';
import { sha256 } from '../../core/tokens';
import { removeRows, type Person } from './accounts';

/** Without 0, 1, i, l and o, which are misread on paper. */
const ALPHABET = '23456789abcdefghjkmnpqrstuvwxyz';

const times = (length: number, make: () => string): string[] => Array.from({ length }, make);
const newGroup = (): string => times(4, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');

/** A code as it is compared, however it was spaced or capitalized. */
export const plainCode = (typed: string): string => typed.toLowerCase().replace(/[\s-]/g, '');

// 79 random bits need no slow hash. It is not keyed, so the codes outlast a lost SECRET_KEY.
const hashOf = ({ id }: Person, code: string): string => sha256(id + plainCode(code));

export async function replaceRecoveryCodes(
  tx: Services,
  person: Person,
): Promise<{ recoveryCodes: string[] }> {
  const recoveryCodes = times(10, () => times(4, newGroup).join('-'));
  const owner = { orgId: person.orgId, userId: person.id };
  await removeRows(tx, person, 'recoveryCodes');
  await tx.db
    .insertInto('recoveryCodes')
    .values(recoveryCodes.map((code) => ({ ...owner, codeHash: hashOf(person, code) })))
    .execute();
  return { recoveryCodes };
}

/** Answers whether the person had this code. */
export async function spendRecoveryCode(
  { db }: Services,
  person: Person,
  code: string,
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('recoveryCodes')
    .where('orgId', '=', person.orgId)
    .where('userId', '=', person.id)
    .where('codeHash', '=', hashOf(person, code))
    .executeTakeFirst();
  return numDeletedRows > 0;
}
