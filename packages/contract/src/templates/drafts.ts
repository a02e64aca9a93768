import { CONDITION_TESTS, FIELD_TYPES } from '@safety/domain';
import { z } from 'zod';
import { admins, endpoint } from '../core/endpoint';
import { MAX_JSON_BYTES } from '../core/files';
import { done, id, idParams, instant, pageOf, pageQuery, text } from '../core/schemas';
import { templateSchema, templateVersion, templateWriteSchema } from './versions';

/** Whatever was typed. A draft may be incomplete or wrong; only publishing judges it. */
const typed = text(MAX_JSON_BYTES);
/** Stays the same while a label or an option is reworded, so that conditions hold on to it. */
const handle = text(100);

const draftColumnSchema = z.object({
  id: handle,
  key: typed,
  label: typed,
  type: z.enum(FIELD_TYPES),
  help: typed,
  required: z.boolean(),
  remember: z.boolean(),
  critical: z.boolean(),
  options: z.array(z.object({ id: handle, text: typed })),
  formula: typed,
  min: typed,
  max: typed,
  showIf: z
    .object({
      fieldId: handle,
      test: z.enum(CONDITION_TESTS),
      optionIds: z.array(handle),
      number: typed,
    })
    .nullable(),
});
const draftFieldSchema = draftColumnSchema.extend({
  fields: z.array(draftColumnSchema).optional(),
});
export type DraftField = z.output<typeof draftFieldSchema>;

export const draftContentSchema = z.object({
  title: typed,
  language: typed,
  /** Null leaves a published template wherever it is by then. */
  folderId: id.nullable(),
  fields: z.array(draftFieldSchema),
});
export type DraftContent = z.output<typeof draftContentSchema>;

/** 0 stands for a template that was never published. */
const versionOrNone = z.int32().min(0);
const authorship = { at: instant, by: z.string().nullable() };

const draftSchema = z.object({
  id,
  baseVersion: versionOrNone,
  content: draftContentSchema,
  ...authorship,
});
export type TemplateDraft = z.output<typeof draftSchema>;

const workbenchSchema = z.object({
  published: templateSchema.extend(authorship).nullable(),
  /** Of every version. Answers are stored under them, so a new field gets none of them. */
  publishedKeys: z.array(z.string()),
  draft: draftSchema.nullable(),
});
export type Workbench = z.output<typeof workbenchSchema>;

export const getWorkbench = endpoint({
  method: 'GET',
  path: '/templates/:id/draft',
  summary: "A template's open draft and its current version. Either may be null",
  access: admins,
  params: idParams,
  response: workbenchSchema,
});

export const saveTemplateDraft = endpoint({
  method: 'PUT',
  path: '/templates/:id/draft',
  summary:
    "Save a template's draft under a new draftId. `continue` is 409 if another than `after` is open; " +
    '`replace` sets the open one aside; `aside` sets this one aside',
  access: admins,
  params: idParams,
  body: z.object({
    draftId: id,
    after: id.nullable(),
    mode: z.enum(['continue', 'replace', 'aside']).default('continue'),
    baseVersion: versionOrNone,
    content: draftContentSchema,
  }),
  response: done,
});
export type DraftSave = z.output<typeof saveTemplateDraft.body>;

export const publishTemplateDraft = endpoint({
  method: 'POST',
  path: '/templates/:id/publish',
  summary: 'Publish the next version and close the draft. 409 if either has changed meanwhile',
  access: admins,
  params: idParams,
  body: templateWriteSchema.extend({ draftId: id, baseVersion: versionOrNone }),
  response: templateSchema,
});
export type DraftPublication = z.output<typeof publishTemplateDraft.body>;

const draftParams = idParams.extend({ draftId: id });

export const discardTemplateDraft = endpoint({
  method: 'DELETE',
  path: '/templates/:id/drafts/:draftId',
  summary: "Discard the open draft. It stays in the template's history",
  access: admins,
  params: draftParams,
  response: done,
});

export const getTemplateDraft = endpoint({
  method: 'GET',
  path: '/templates/:id/drafts/:draftId',
  summary: 'A draft, also one that was replaced or discarded',
  access: admins,
  params: draftParams,
  response: draftSchema,
});

const earlierWorkSchema = z.object({
  /** A draft's id, or a version's number. */
  id: z.string(),
  state: z.enum(['published', 'replaced', 'discarded']),
  version: templateVersion.nullable(),
  title: z.string(),
  fieldCount: z.int(),
  ...authorship,
});
export type EarlierWork = z.output<typeof earlierWorkSchema>;

export const listEarlierWork = endpoint({
  method: 'GET',
  path: '/templates/:id/history',
  summary: "A template's versions, and its replaced and discarded drafts, latest first",
  access: admins,
  params: idParams,
  query: pageQuery,
  response: pageOf(earlierWorkSchema),
});

export const TEMPLATE_FILTERS = ['current', 'drafts', 'retired'] as const;
export type TemplateFilter = (typeof TEMPLATE_FILTERS)[number];

const templateSummarySchema = z.object({
  id,
  title: z.string(),
  folderId: id.nullable(),
  version: templateVersion.nullable(),
  state: z.enum(['published', 'retired', 'unpublished', 'discarded']),
  hasDraft: z.boolean(),
});
export type TemplateSummary = z.output<typeof templateSummarySchema>;

export const listTemplates = endpoint({
  method: 'GET',
  path: '/templates',
  summary: 'Templates by title, with those that were never published',
  access: admins,
  query: pageQuery.extend({
    show: z.enum(TEMPLATE_FILTERS).default('current'),
    search: text(200).trim().default(''),
  }),
  response: pageOf(templateSummarySchema),
});
