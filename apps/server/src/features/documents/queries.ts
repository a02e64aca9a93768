import {
  documentsFeed,
  MAX_DOCUMENT_BYTES,
  VIEWABLE_TYPES,
  type Document,
  type DocumentRevision,
} from '@safety/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { feedSource } from '../../core/changes/feed-source';
import type { CallerContext, OrgContext } from '../../core/context';
import type { DB } from '../../core/database/tables';
import type { FileRule } from '../../core/files/attachments';
import { notFound } from '../../core/http/refusals';

const revisions = sql<DocumentRevision[]>`array(
  select json_build_object(
    'revision', r.revision, 'fileKey', r.file_key, 'note', r.note, 'authorId', r.author_id,
    'publishedAt', to_char(r.published_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
  )
  from document_revisions r where (r.org_id, r.document_id) = (documents.org_id, documents.id)
  order by r.revision desc
)`;

function selectDocuments({ db, orgId }: OrgContext): SelectQueryBuilder<DB, 'documents', Document> {
  return db
    .selectFrom('documents')
    .selectAll()
    .select(revisions.as('revisions'))
    .where('orgId', '=', orgId);
}

export function findDocument(context: OrgContext, id: string): Promise<Document | undefined> {
  return selectDocuments(context).where('id', '=', id).executeTakeFirst();
}

export function readDocument(context: OrgContext, id: string): Promise<Document> {
  return selectDocuments(context).where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

const seesArchive = ({ caller }: CallerContext): boolean => caller.role === 'admin';

export const documentSource = feedSource(documentsFeed, (context) =>
  selectDocuments(context)
    .$castTo<Document & { xid: string }>()
    .$if(!seesArchive(context), (all) => all.select('archived as gone')),
);

export const documentFiles: FileRule = {
  kind: 'document',
  maxBytes: MAX_DOCUMENT_BYTES,
  types: VIEWABLE_TYPES,
  mayRead: async (context, id) =>
    seesArchive(context) || !(await readDocument(context, id)).archived,
};
