import type { Certificate } from '@safety/contract';
import { sql } from 'kysely';
import { todayOf, type CallerContext } from '../../core/context';
import { recordHistory } from '../../core/history';
import { conflict, forbidden, notFound } from '../../core/http/refusals';
import { readableCertificates } from './queries';
import { settleRenewals } from './renewals';
import { lockHolder, lockCertificate } from './locks';

export const NO_VERDICT = {
  verifiedAt: null,
  verifiedBy: null,
  rejectedAt: null,
  rejectedBy: null,
  rejectionReason: null,
};

/** True of a row of `certificates` that someone should look at. */
export const awaitsVerdict = sql<boolean>`
  verified_at is null and rejected_at is null and superseded_by is null and not deleted`;

/** With a reason it is a rejection, and without one a verification. */
export async function recordVerdict(
  context: CallerContext,
  { id, userId, revision }: Certificate,
  reason?: string,
): Promise<void> {
  const { db, orgId, actorId, now } = context;
  // A rejection makes a new revision, so that nobody overrules it without having read it.
  const verdict = reason
    ? { rejectedAt: now, rejectedBy: actorId, rejectionReason: reason, revision: revision + 1 }
    : { verifiedAt: now, verifiedBy: actorId };
  await db
    .updateTable('certificates')
    .set({ ...NO_VERDICT, ...verdict })
    .where((eb) => eb.and({ orgId, id }))
    .execute();
  await recordHistory(context, {
    kind: 'certificate',
    recordId: id,
    subjectId: userId,
    action: reason ? 'rejected' : 'verified',
    data: { revision, reason },
  });
}

export async function giveVerdict(
  context: CallerContext,
  id: string,
  { revision, reason }: { revision: number; reason?: string },
): Promise<Certificate> {
  const { caller } = context;
  const stored = readableCertificates(context).select('lineage').where('id', '=', id);
  await lockCertificate(context, id);
  const current = await stored.executeTakeFirstOrThrow(notFound);
  if (current.userId === caller.id)
    throw forbidden('Someone else must check your own certificate.');
  if (current.deleted) throw conflict('This certificate has been deleted.');
  if (current.rejectedBy === caller.id && current.rejectionReason === reason) return current;
  if (current.revision !== revision) {
    throw conflict('This certificate has changed since you opened it. Check it again.');
  }
  if (current.verifiedAt && !reason) return current;

  await lockHolder(context, current.userId);
  await recordVerdict(context, current, reason);
  await settleRenewals(context, [current], todayOf(context));
  return stored.executeTakeFirstOrThrow();
}
