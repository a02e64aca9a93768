import {
  formDefaultsFeed,
  MAX_ATTACHMENT_BYTES,
  SUBMISSIONS_ON_DEVICE,
  submissionsFeed,
  type Submission,
  type SubmissionFilters,
  type SubmissionSummary,
} from '@safety/contract';
import type { FormValues } from '@safety/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import { feedSource } from '../../core/changes/feed-source';
import type { CallerContext } from '../../core/context';
import { isWithinDays } from '../../core/database/sql';
import type { DB } from '../../core/database/tables';
import type { FileRule } from '../../core/files/attachments';
import { isReadable } from '../people';

const values = sql<FormValues>`answers`.as('values');
const state = sql<'synced'>`'synced'`.as('state');

export function readableSummaries({
  db,
  orgId,
  caller,
}: CallerContext): SelectQueryBuilder<DB, 'submissions', SubmissionSummary> {
  return db
    .selectFrom('submissions')
    .select(['id', 'templateId', 'templateVersion', 'title', 'userId', 'assetId', state])
    .select(['siteId', 'createdAt', 'submittedAt', 'receivedAt'])
    .where('orgId', '=', orgId)
    .where(isReadable(caller, 'userId'));
}

/** Those that pass the filters, in no order. */
export function filterSubmissions(
  context: CallerContext,
  { templateId, userId, siteId, ...days }: SubmissionFilters,
): SelectQueryBuilder<DB, 'submissions', SubmissionSummary> {
  return readableSummaries(context)
    .where((eb) => eb.and({ templateId, userId, siteId }))
    .where(isWithinDays(context.caller, 'submittedAt', days));
}

export function readableSubmissions(
  context: CallerContext,
): SelectQueryBuilder<DB, 'submissions', Submission> {
  return readableSummaries(context).select([values, 'attachments']);
}

/** A submission that newer ones push out gets no tombstone: the device drops it by the same count. */
export const submissionSource = feedSource(submissionsFeed, (context) =>
  readableSubmissions(context)
    .select('xid')
    .where('userId', '=', context.caller.id)
    .orderBy('submittedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(SUBMISSIONS_ON_DEVICE),
);

export const defaultsSource = feedSource(formDefaultsFeed, ({ db, orgId, caller }) =>
  db
    .selectFrom('formDefaults')
    .select(['templateId as id', values, 'submittedAt', 'xid'])
    .where((eb) => eb.and({ orgId, userId: caller.id })),
);

export const submissionFiles: FileRule = {
  kind: 'submission',
  maxBytes: MAX_ATTACHMENT_BYTES,
  mayRead: async (context, id) =>
    (await readableSummaries(context).where('id', '=', id).executeTakeFirst()) !== undefined,
};
