import { MAX_ATTACHMENTS, MAX_FIELDS } from '@safety/domain';
import { z } from 'zod';
import { endpoint, everyone } from './core/endpoint';
import { feed } from './core/feed';
import { id, idParams, instant, pageOf, pageQuery } from './core/schemas';
import { submissionFilters } from './submissions/filters';
import { formValues, templateVersion } from './templates';

export * from './submissions/filters';
export * from './submissions/notes';
export * from './submissions/stop';

/** How many of a person's latest submissions their devices hold. Older ones need a connection. */
export const SUBMISSIONS_ON_DEVICE = 200;

const summarySchema = z.object({
  id,
  templateId: id,
  templateVersion,
  /** The title of that version. */
  title: z.string(),
  userId: id,
  assetId: id.nullable(),
  siteId: id.nullable(),
  /** The other states exist only on a device. */
  state: z.literal('synced'),
  createdAt: instant,
  submittedAt: instant,
  receivedAt: instant,
});
export type SubmissionSummary = z.infer<typeof summarySchema>;

const submissionSchema = summarySchema.extend({ values: formValues, attachments: z.array(id) });
export type Submission = z.infer<typeof submissionSchema>;

export const submissionsFeed = feed('submissions', submissionSchema);

/** The answers that the caller's next form opens with. A row's id is its template's. */
export const formDefaultsFeed = feed(
  'formDefaults',
  z.object({ id, values: formValues, submittedAt: instant }),
);

export const createSubmission = endpoint({
  method: 'POST',
  path: '/submissions',
  summary: 'Submit a form. The same id and content again succeeds; with other content it is a 409',
  access: everyone,
  body: z.object({
    id,
    templateId: id,
    templateVersion,
    assetId: id.nullable().default(null),
    /** The asset was made on the caller's device, and may arrive after the form or never. */
    assetUnsent: z.boolean().optional(),
    /** Left out, it is the caller's own site. Null is no site. */
    siteId: id.nullish(),
    values: formValues,
    // It may repeat the keys of the fields' own images.
    attachments: z
      .array(id)
      .max(MAX_ATTACHMENTS + MAX_FIELDS)
      .default([]),
    createdAt: instant,
    submittedAt: instant.nullish(),
  }),
  response: submissionSchema,
});
export type SubmissionWrite = z.output<typeof createSubmission.body>;

export const getSubmission = endpoint({
  method: 'GET',
  path: '/submissions/:id',
  summary: 'One submission, with its answers',
  access: everyone,
  params: idParams,
  response: submissionSchema,
});

export const listSubmissions = endpoint({
  method: 'GET',
  path: '/submissions',
  summary: 'The submissions that the caller may read, newest first, without their answers',
  access: everyone,
  query: submissionFilters.safeExtend({ ...pageQuery.shape, until: instant.optional() }),
  response: pageOf(summarySchema.extend({ failedChecks: z.int() })),
});
