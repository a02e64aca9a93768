import { randomUUID } from 'node:crypto';
import { type QrRefusal, type QrVerification } from '@safety/contract';
import { certificateStatus, SECOND, type CalendarDate } from '@safety/domain';
import type { Sentence } from '@safety/language';
import { sql } from 'kysely';
import type { CallerContext } from '../../../core/context';
import { checkReferences } from '../../../core/database/references';
import { Refusal } from '../../../core/http/refusals';
import { readUser } from '../../people';
import { readinessOf } from '../readiness';
import { trustedClaims } from './codes';
import { logScan } from './scan-log';

const MESSAGES: Record<QrRefusal, Sentence> = {
  unrecognised: 'Not a recognised qualification code',
  expired: 'This code has expired',
  deactivated: 'This person has been deactivated',
};

/** The id, if the organization has such a row. After a restore, a true code may name nobody. */
export async function ifKnown(
  { db, orgId }: CallerContext,
  table: 'users' | 'sites',
  id: string | null | undefined,
): Promise<string | null> {
  if (!id) return null;
  const row = await db
    .selectFrom(table)
    .select('id')
    .where((eb) => eb.and({ orgId, id }))
    .executeTakeFirst();
  return row?.id ?? null;
}

async function currentCertificates(
  { db, orgId }: CallerContext,
  userId: string,
  today: CalendarDate,
): Promise<QrVerification['certificates']> {
  const rows = await db
    .selectFrom('certificates')
    .select(['id', 'name', 'issuer', 'issuedOn', 'expiresOn', 'verifiedAt', 'rejectedAt'])
    .where((eb) => eb.and({ orgId, userId, deleted: false }))
    .where('supersededBy', 'is', null)
    .orderBy(sql`lower(name)`)
    .orderBy('expiresOn')
    .execute();
  return rows.map((row) => ({ ...row, status: certificateStatus(row.expiresOn, today) }));
}

/** Not for use in a transaction, which a refusal would roll back with its line in the log. */
export async function verifyCode(
  context: CallerContext,
  code: string,
  siteId: string | null,
): Promise<QrVerification> {
  const { now } = context;
  await checkReferences(context, { siteId });
  const claims = trustedClaims(context, code);
  const userId = await ifKnown(context, 'users', claims?.userId);
  const scan = { id: randomUUID(), at: now, userId, siteId };

  async function refuse(outcome: QrRefusal): Promise<never> {
    await logScan(context, { ...scan, outcome });
    throw new Refusal(422, outcome, MESSAGES[outcome]);
  }

  if (!claims || !userId) return refuse('unrecognised');
  const user = await readUser(context, userId);
  // Before expiry, since a new code would not help.
  if (!user.active) return refuse('deactivated');
  if (claims.expiry * SECOND <= Date.parse(now)) return refuse('expired');

  const readiness = await readinessOf(context, userId, siteId);
  const certificates = await currentCertificates(context, userId, readiness.date);
  await logScan(context, { ...scan, siteId: readiness.siteId, outcome: readiness.status });
  return { user, certificates, readiness, checkedAt: now };
}
