import {
  certificateDetailsSchema,
  check,
  type Certificate,
  type CertificateWrite,
} from '@safety/contract';
import { sameCertificate, typeFinder } from '@safety/domain';
import { todayOf, type CallerContext } from '../../core/context';
import { attachFiles } from '../../core/files/attachments';
import { judgeWrite } from '../../core/history';
import { conflict, forbidden, invalid } from '../../core/http/refusals';
import { isReadable } from '../people';
import { certificateFiles } from './queries';
import { settleRenewals } from './renewals';
import { lockHolder, lockCertificate } from './locks';
import { selectTypes } from './types';
import { NO_VERDICT, recordVerdict } from './verdicts';

async function checkMayWriteFor({ db, orgId, caller }: CallerContext, id: string): Promise<void> {
  const holder = await db
    .selectFrom('users')
    .select('anonymous')
    .where((eb) => eb.and({ orgId, id }))
    .where(isReadable(caller, 'id'))
    .executeTakeFirst();
  if (!holder) {
    throw forbidden('Only its holder, their supervisor or an admin can change this certificate.');
  }
  if (holder.anonymous)
    throw forbidden('This person has been erased, so their records are closed.');
}

/** Answers with the row that stands afterwards, which is the stored one if this write is older. */
export async function saveCertificate(
  context: CallerContext,
  id: string,
  { userId: named, verifies, ...write }: CertificateWrite,
): Promise<Certificate> {
  const { db, orgId, caller } = context;
  const stored = db
    .selectFrom('certificates')
    .selectAll()
    .where((eb) => eb.and({ orgId, id }));
  await lockCertificate(context, id);
  const current = await stored.executeTakeFirst();
  const userId = current?.userId ?? named ?? caller.id;
  if (userId !== caller.id) await checkMayWriteFor(context, userId);
  if (named && named !== userId) throw invalid({ userId: 'A certificate cannot change hands.' });
  const { problems } = check(certificateDetailsSchema(current), write);
  if (problems && !write.deleted) throw invalid(problems);

  await attachFiles(context, certificateFiles, id, write.fileKey ? [write.fileKey] : []);
  const subject = { kind: 'certificate', recordId: id, subjectId: userId };
  const updatedAt = await judgeWrite(context, { ...subject, write, current });
  if (!updatedAt) return stored.executeTakeFirstOrThrow();

  const vouches = userId !== caller.id && !write.deleted && (!current || verifies !== undefined);
  // Of two queued changes, the second cannot name the revision that the first made and verified.
  if (vouches && current && current.revision !== verifies && current.verifiedBy !== caller.id) {
    throw conflict(
      'This certificate was changed or rejected after you opened it. Discard your change, and check it again.',
    );
  }

  await lockHolder(context, userId);
  const today = todayOf(context);
  const isRevised = !current || !sameCertificate(write, current);
  const values = {
    ...write,
    updatedAt,
    typeId: typeFinder(await selectTypes(context).execute())(write.name)?.id ?? null,
    ...(isRevised && { ...NO_VERDICT, revision: (current?.revision ?? 0) + 1 }),
    ...(write.expiresOn !== current?.expiresOn && { expiryKnownOn: today }),
  };
  const saved = await db
    .insertInto('certificates')
    .values({ ...values, orgId, id, userId })
    .onConflict((row) => row.columns(['orgId', 'id']).doUpdateSet(values))
    .returningAll()
    .executeTakeFirstOrThrow();
  if (vouches && !saved.verifiedAt) await recordVerdict(context, saved);
  await settleRenewals(context, [saved, current ?? saved], today);
  return stored.executeTakeFirstOrThrow();
}
