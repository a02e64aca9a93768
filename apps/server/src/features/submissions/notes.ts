import { isDeepStrictEqual } from 'node:util';
import {
  MAX_SUBMISSION_NOTES,
  submissionNotesFeed,
  type SubmissionNote,
  type SubmissionNoteWrite,
  type SubmissionSummary,
} from '@safety/contract';
import { phrase } from '@safety/language';
import type { SelectQueryBuilder } from 'kysely';
import { feedSource } from '../../core/changes/feed-source';
import type { CallerContext, OrgContext } from '../../core/context';
import { takeLock } from '../../core/database/locks';
import type { DB } from '../../core/database/tables';
import { recordHistory } from '../../core/history';
import { conflict, invalid, notFound } from '../../core/http/refusals';
import { publishedForm } from '../templates';
import { readableSummaries } from './queries';

function selectNotes({
  db,
  orgId,
}: OrgContext): SelectQueryBuilder<DB, 'submissionNotes', SubmissionNote> {
  return db
    .selectFrom('submissionNotes')
    .select(['id', 'submissionId', 'authorId', 'field', 'value', 'text', 'createdAt'])
    .where('orgId', '=', orgId);
}

export const noteSource = feedSource(submissionNotesFeed, (context) =>
  selectNotes(context).select('xid').where('submitterId', '=', context.caller.id),
);

/** Whoever may read a submission may read its notes, and add to them. */
export async function readNotes(
  context: CallerContext,
  submissionId: string,
): Promise<{ submission: SubmissionSummary; notes: SubmissionNote[] }> {
  const submission = await readableSummaries(context)
    .where('id', '=', submissionId)
    .executeTakeFirstOrThrow(notFound);
  const notes = await selectNotes(context)
    .where('submissionId', '=', submissionId)
    .orderBy('createdAt')
    .orderBy('xid')
    .execute();
  return { submission, notes };
}

async function checkField(
  context: OrgContext,
  { templateId, templateVersion }: SubmissionSummary,
  field: string,
): Promise<void> {
  const published = await publishedForm(context, templateId, templateVersion);
  const type = published?.form.fields.get(field)?.type;
  if (!type || type === 'section') throw invalid({ field: 'Choose an answer of this form.' });
}

/** Call it in a transaction. */
export async function addNote(
  context: CallerContext,
  submissionId: string,
  { kind, ...write }: SubmissionNoteWrite,
): Promise<SubmissionNote> {
  const { db, orgId, caller, now } = context;
  await takeLock(context, submissionId);
  const { submission, notes } = await readNotes(context, submissionId);
  const content = { field: null, value: null, ...write, submissionId, authorId: caller.id };
  const repeated = notes.find((note) =>
    isDeepStrictEqual({ ...note }, { ...content, createdAt: note.createdAt }),
  );
  if (repeated) return repeated;
  if (notes.length >= MAX_SUBMISSION_NOTES) {
    throw conflict(
      phrase('A submission takes at most {{max}} comments and corrections.', {
        max: MAX_SUBMISSION_NOTES,
      }),
    );
  }
  if (content.field !== null) await checkField(context, submission, content.field);

  const note = { ...content, createdAt: now };
  await db
    .insertInto('submissionNotes')
    .values({ ...note, orgId, submitterId: submission.userId })
    .onConflict((taken) => taken.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => conflict('A different note already has this id.'));
  await recordHistory(context, {
    kind: 'submission',
    recordId: submissionId,
    subjectId: submission.userId,
    action: kind === 'comment' ? 'commented' : 'corrected',
    data: { noteId: note.id },
  });
  return note;
}
