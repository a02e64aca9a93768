import {
  certificatesFeed,
  MAX_ATTACHMENT_BYTES,
  VIEWABLE_TYPES,
  type Certificate,
  type CertificateWrite,
} from '@safety/contract';
import type { SelectQueryBuilder } from 'kysely';
import { feedSource } from '../../core/changes/feed-source';
import type { CallerContext } from '../../core/context';
import { takeTurn } from '../../core/database/sql';
import type { DB } from '../../core/database/tables';
import { attachFiles, type FileRule } from '../../core/files/attachments';
import { judgeWrite } from '../../core/history';
import { forbidden } from '../../core/http/refusals';
import { inWorkingSet, isReadable } from '../people';

export function readableCertificates({
  db,
  orgId,
  caller,
}: CallerContext): SelectQueryBuilder<DB, 'certificates', Certificate> {
  return db
    .selectFrom('certificates')
    .selectAll()
    .where('orgId', '=', orgId)
    .where(isReadable(caller, 'userId'));
}

export const certificateSource = feedSource(certificatesFeed, ({ db, orgId, caller }) =>
  db
    .selectFrom('certificates')
    .selectAll()
    .select('deleted as gone')
    .where('orgId', '=', orgId)
    .where(inWorkingSet(caller, 'userId')),
);

export const certificateFiles: FileRule = {
  kind: 'certificate',
  maxBytes: MAX_ATTACHMENT_BYTES,
  types: VIEWABLE_TYPES,
  mayRead: async (context, id) =>
    (await readableCertificates(context).where('id', '=', id).executeTakeFirst()) !== undefined,
};

/** What a verifier vouches for. Changing any of it makes the certificate self-reported again. */
const VERIFIED_CONTENT = ['name', 'issuer', 'issuedOn', 'expiresOn', 'fileKey'] as const;

/** Answers with the row that stands afterwards, which is the stored one if this write is older. */
export async function saveCertificate(
  context: CallerContext,
  id: string,
  write: CertificateWrite,
): Promise<Certificate> {
  const { db, orgId, caller } = context;
  const stored = db
    .selectFrom('certificates')
    .selectAll()
    .where((eb) => eb.and({ orgId, id }));
  await takeTurn(context, id);
  const current = await stored.executeTakeFirst();
  if (current && current.userId !== caller.id) {
    throw forbidden('Only its holder can change this certificate.');
  }

  await attachFiles(context, certificateFiles, id, write.fileKey ? [write.fileKey] : []);
  const updatedAt = await judgeWrite(context, {
    kind: 'certificate',
    recordId: id,
    subjectId: caller.id,
    write,
    current,
  });
  if (!updatedAt) return stored.executeTakeFirstOrThrow();

  const sameContent = VERIFIED_CONTENT.every((key) => write[key] === current?.[key]);
  const values = { ...write, updatedAt, verifiedAt: sameContent ? current?.verifiedAt : null };
  return db
    .insertInto('certificates')
    .values({ ...values, orgId, id, userId: caller.id })
    .onConflict((row) => row.columns(['orgId', 'id']).doUpdateSet(values))
    .returningAll()
    .executeTakeFirstOrThrow();
}
