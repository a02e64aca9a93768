import { z } from 'zod';
import { endpoint, everyone } from '../core/endpoint';
import { feed } from '../core/feed';
import { id, idParams, instant, pageOf, text } from '../core/schemas';

export const MAX_SUBMISSION_NOTES = 200;

const words = text(4000).trim().min(1);

const noteSchema = z.object({
  id,
  submissionId: id,
  authorId: id,
  /** The key of the answer that it corrects, and the right value. Both are null in a comment. */
  field: z.string().nullable(),
  value: z.string().nullable(),
  /** The comment, or the reason for the correction. */
  text: z.string(),
  createdAt: instant,
});
export type SubmissionNote = z.infer<typeof noteSchema>;

/** The notes on the caller's own submissions. */
export const submissionNotesFeed = feed('submissionNotes', noteSchema);

export const addSubmissionNote = endpoint({
  method: 'POST',
  path: '/submissions/:id/notes',
  summary:
    'Add a comment or a correction beside a submission, which stays as it is. The same id and content again succeeds',
  access: { ...everyone, withoutMfa: false },
  params: idParams,
  body: z.discriminatedUnion('kind', [
    z.object({ id, kind: z.literal('comment'), text: words }),
    z.object({ id, kind: z.literal('correction'), field: text(200), value: words, text: words }),
  ]),
  response: noteSchema,
});
export type SubmissionNoteWrite = z.output<typeof addSubmissionNote.body>;

export const listSubmissionNotes = endpoint({
  method: 'GET',
  path: '/submissions/:id/notes',
  summary: "A submission's comments and corrections, oldest first, on one page",
  access: everyone,
  params: idParams,
  response: pageOf(noteSchema),
});
