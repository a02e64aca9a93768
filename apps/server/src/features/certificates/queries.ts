import {
  certificatesFeed,
  MAX_ATTACHMENT_BYTES,
  VIEWABLE_TYPES,
  type Certificate,
} from '@safety/contract';
import type { SelectQueryBuilder } from 'kysely';
import { feedSource } from '../../core/changes/feed-source';
import type { CallerContext } from '../../core/context';
import type { DB } from '../../core/database/tables';
import type { FileRule } from '../../core/files/attachments';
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
