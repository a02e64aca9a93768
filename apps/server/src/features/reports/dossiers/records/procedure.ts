import type { Instant } from '@safety/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { CallerContext } from '../../../../core/context';
import { isAnyOf } from '../../../../core/database/sql';
import type { DB } from '../../../../core/database/tables';
import { notFound } from '../../../../core/http/refusals';
import { documentFiles } from '../../../documents';
import { isReadable } from '../../../people';
import { ERASED, Sources, type Dossier } from '../dossier';
import { aside, facts, heading, muted, stamp, strong, table, tag } from '../layout';
import { namesOf, type Printing } from '../printing';

interface Signature {
  id: string;
  documentId: string;
  title: string;
  revision: number;
  latest: number;
  archived: boolean;
  userId: string;
  signer: string;
  collector: string | null;
  fileKey: string | null;
  signedAt: Instant;
  receivedAt: Instant;
}

/** The signatures on documents that the caller may read. */
export function selectSignatures({
  db,
  orgId,
  caller,
}: CallerContext): SelectQueryBuilder<DB & { signature: Signature }, 'signature', Signature> {
  const signatures = db
    .selectFrom('documentSignatures as s')
    .innerJoin('documents as d', (join) =>
      join.onRef('d.orgId', '=', 's.orgId').onRef('d.id', '=', 's.documentId'),
    )
    .innerJoin('users as signer', 'signer.id', 's.userId')
    .leftJoin('users as collector', 'collector.id', 's.collectedBy')
    .select([
      's.id',
      'documentId',
      'title',
      's.revision',
      'd.revision as latest',
      'archived',
      'userId',
      's.fileKey',
    ])
    .select(['signer.name as signer', 'collector.name as collector', 'signedAt', 'receivedAt'])
    .where('s.orgId', '=', orgId)
    .where(isReadable(caller, 's.userId'));
  return db.selectFrom(signatures.as('signature')).selectAll();
}

/** Signatures on one revision. Where there are many, they fill several sheets. */
interface SignatureSheet {
  signatureIds: string[];
  /** From 0. The first has the revision's own file. */
  sheet: number;
}

export async function procedureDossier(
  printing: Printing,
  { signatureIds, sheet }: SignatureSheet,
): Promise<Dossier> {
  const { db, orgId, t, time } = printing;
  const signatures = await selectSignatures(printing)
    .where(isAnyOf('id', signatureIds))
    .orderBy('signedAt')
    .execute();
  if (!signatures[0]) throw notFound();
  const { documentId, title, revision, latest, archived } = signatures[0];
  const published = await db
    .selectFrom('documentRevisions')
    .selectAll()
    .where((eb) => eb.and({ orgId, documentId, revision }))
    .executeTakeFirstOrThrow();
  const nameOf = await namesOf(printing, [published.authorId]);

  const sources = new Sources();
  if (sheet === 0) {
    const readable = await documentFiles.mayRead(printing, documentId);
    const withheld = readable
      ? undefined
      : 'The document is archived, so only an admin’s pack has it.';
    sources.set(published.fileKey, { name: title, withheld });
  }
  const rows = signatures.map(({ signer, collector, fileKey, signedAt, receivedAt }) => [
    [strong(signer), aside(collector && t('Collected by {{name}}', { name: collector }))],
    fileKey
      ? sources.picture(fileKey, t('Signature of {{name}}', { name: signer }), 'signature')
      : muted(t(ERASED)),
    [stamp(time(signedAt)), aside(t('Received {{time}}', { time: time(receivedAt) }))],
  ]);
  const content = [
    archived ? tag('muted', t('Archived'), t('This procedure is no longer in use.')) : [],
    facts(t, [
      [
        'Revision',
        revision === latest
          ? t('{{revision}}, the current one', { revision })
          : t('{{revision}}; the current one is {{latest}}', { revision, latest }),
      ],
      ['Published on', stamp(time(published.publishedAt))],
      ['Published by', nameOf(published.authorId)],
    ]),
    published.note ? [heading(t('What changed')), published.note] : [],
    heading(
      sheet > 0
        ? t('Signatures of the people in this pack, sheet {{number}}', { number: sheet + 1 })
        : t('Signatures of the people in this pack'),
    ),
    table(t, ['Signer', 'Signature', 'Signed on'], [1, 1, 1.1], rows),
  ];
  const path = [t('Procedures'), title, t('Revision {{revision}} signatures', { revision })];
  const date = printing.day(published.publishedAt);
  return { id: documentId, kind: 'Signed procedure', title, date, path, content, sources };
}
