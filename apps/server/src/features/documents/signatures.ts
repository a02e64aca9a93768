import {
  IMAGE_TYPES,
  MAX_ATTACHMENT_BYTES,
  signOffsFeed,
  type SignatureWrite,
  type SignOff,
} from '@safety/contract';
import { capAt, later, SESSION_LIFETIME_MS, type Instant } from '@safety/domain';
import { sql } from 'kysely';
import { feedSource } from '../../core/changes/feed-source';
import type { CallerContext, OrgContext } from '../../core/context';
import { attachFiles, type FileRule } from '../../core/files/attachments';
import { eraseAttachments } from '../../core/files/erase-files';
import { recordHistory } from '../../core/history';
import { forbidden, invalid } from '../../core/http/refusals';
import { inWorkingSet, isReadable, wasOnTheirTeams } from '../people';
import { readDocument } from './queries';

export const signOffSource = feedSource(signOffsFeed, ({ db, orgId, caller }) =>
  db
    .selectFrom('signOffs')
    .selectAll()
    .where('orgId', '=', orgId)
    .where(inWorkingSet(caller, 'userId')),
);

export const signatureFiles: FileRule = {
  kind: 'documentSignature',
  maxBytes: MAX_ATTACHMENT_BYTES,
  types: IMAGE_TYPES,
  mayRead: ({ db, orgId, caller }, id) =>
    db
      .selectFrom('documentSignatures')
      .select('id')
      .where((eb) => eb.and({ orgId, id }))
      .where(isReadable(caller, 'userId'))
      .executeTakeFirst()
      .then(Boolean),
};

/** A drawn signature spells out a name. That the revision was signed stays on record. */
export async function eraseDrawings(context: OrgContext, userId: string): Promise<void> {
  const signatures = await context.db
    .updateTable('documentSignatures')
    .set({ fileKey: null })
    .where((eb) => eb.and({ orgId: context.orgId, userId }))
    .returning('id')
    .execute();
  const ids = signatures.map(({ id }) => id);
  await eraseAttachments(context, signatureFiles, ids);
}

/** A device may have been offline for a whole sign-in, and so still list someone who has moved on. */
function readSigner(
  { db, orgId, caller }: CallerContext,
  userId: string,
  signedAt: Instant,
): Promise<{ anonymous: boolean }> {
  const since = later(signedAt, -SESSION_LIFETIME_MS);
  return db
    .selectFrom('users')
    .select('anonymous')
    .where((eb) => eb.and({ orgId, id: userId }))
    .where((eb) => eb.or([isReadable(caller, 'id'), wasOnTheirTeams(caller, userId, since)]))
    .forShare()
    .executeTakeFirstOrThrow(() =>
      forbidden('You can collect signatures only from people whom you look after.'),
    );
}

/**
 * Keeps a signature with the revision that it names, whatever has been published, withdrawn or
 * archived since it was drawn. Of two by one person on one revision, the first to arrive stands.
 */
export async function saveSignature(
  context: CallerContext,
  documentId: string,
  write: SignatureWrite,
): Promise<SignOff> {
  const { db, orgId, caller, now } = context;
  const { revision, fileKey, userId = caller.id } = write;
  const { revisions } = await readDocument(context, documentId);
  const read = revisions.find((one) => one.revision === revision);
  if (!read) throw invalid({ revision: 'This document has no such revision.' });

  const claimed = capAt(write.signedAt, now);
  const signedAt = claimed < read.publishedAt ? read.publishedAt : claimed;
  const { anonymous } = await readSigner(context, userId, signedAt);
  const whose = { orgId, documentId, userId };
  const data = { revision, signedAt, collectedBy: userId === caller.id ? null : caller.id };
  const isFirst = await db
    .insertInto('documentSignatures')
    .values({ ...whose, ...data, receivedAt: now })
    .onConflict((existing) => existing.doNothing())
    .returning('id')
    .executeTakeFirst();
  const { id } = await db
    .selectFrom('documentSignatures')
    .select('id')
    .where((eb) => eb.and({ ...whose, revision }))
    .executeTakeFirstOrThrow();
  // A second drawing is attached too, so that the same people may read it and an erasure finds it.
  await attachFiles(context, signatureFiles, id, [fileKey]);

  if (isFirst) {
    await db
      .updateTable('documentSignatures')
      .set({ fileKey })
      .where((eb) => eb.and({ orgId, id }))
      .execute();
    const entry = { kind: signatureFiles.kind, recordId: id, subjectId: userId, action: 'signed' };
    await recordHistory(context, { ...entry, data: { ...data, documentId } });
    const latest = { signedRevision: revision, signedAt };
    await db
      .insertInto('signOffs')
      .values({ ...whose, ...latest })
      .onConflict((existing) =>
        existing
          .columns(['orgId', 'documentId', 'userId'])
          .doUpdateSet(latest)
          .where(sql<boolean>`coalesce(sign_offs.signed_revision, 0) < ${revision}`),
      )
      .execute();
  }
  if (anonymous) await eraseDrawings(context, userId);
  return db
    .selectFrom('signOffs')
    .selectAll()
    .where((eb) => eb.and(whose))
    .executeTakeFirstOrThrow();
}
