import {
  createSubmission,
  submissionsFeed,
  type Input,
  type SubmissionWrite,
} from '@safety/contract';
import {
  command,
  entriesOf,
  feedCollection,
  put,
  type Entry,
  type OfflineFeature,
} from '@safety/sync';

export const submissions = feedCollection(submissionsFeed);

/** A submission in the outbox. Only its body is sent. */
export interface QueuedForm extends Input<typeof createSubmission> {
  body: SubmissionWrite & { submittedAt: string };
  title: string;
  /** The keys in its photo and signature fields, which only the template tells from text. */
  images: string[];
}

export const submitForm = command({
  name: 'submitForm',
  version: 1,
  endpoint: createSubmission,
  record: ({ body }) => body.id,
  files: (input) => [
    ...((input as Partial<QueuedForm>).images ?? []),
    ...(input.body.attachments ?? []),
  ],
  againAfterRestore: () => true,
  settle: (stored) => [put(submissions, stored)],
});

/** Oldest first. */
export function queuedForms(entries: readonly Entry[]): Entry<QueuedForm>[] {
  return entriesOf(submitForm, entries) as Entry<QueuedForm>[];
}

export const submissionsOffline: OfflineFeature = { commands: [submitForm] };
