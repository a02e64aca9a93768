import {
  formDefaultsFeed,
  formValues,
  id,
  instant,
  templateSchema,
  type FormTemplate,
} from '@safety/contract';
import {
  compilePublished,
  firstRows,
  rememberedAnswers,
  type DecimalMark,
  type FormValues,
} from '@safety/domain';
import {
  feedCollection,
  outbox,
  ownCollection,
  put,
  type DeviceStore,
  type Entry,
  type Sync,
} from '@safety/sync';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { queuedForms, submissions, type QueuedForm } from '../offline';

const draftSchema = z.object({
  /** The submission takes it over, so a draft can arrive only once. */
  id,
  templateId: id,
  templateVersion: z.int(),
  title: z.string(),
  assetId: id.nullable(),
  /** It was chosen in the form, and so can be changed there. */
  assetPicked: z.boolean().optional(),
  /** The id under which it was refused, if that is still free. Any stop that it made names this. */
  refusedId: id.optional(),
  /** A draft that names none is at the person's own site. Null is no site. */
  siteId: id.nullish(),
  /** As they were typed. */
  values: formValues,
  /** Kept with them, so that a change of the device's language cannot change a number. */
  decimalMark: z.enum(['.', ',']),
  /** The keys of the answers that are from last time. */
  remembered: z.array(z.string()),
  attachments: z.array(id),
  /** While the camera is open, the path of what the photo is for, as `values.damage`. */
  awaitingPhoto: z.string().nullable(),
  /** What the person wrote to the assistant. It is not submitted. */
  description: z.string().optional(),
  createdAt: instant,
  updatedAt: instant,
});
export type Draft = z.infer<typeof draftSchema>;

export const drafts = ownCollection('drafts', draftSchema);

/** Each version that was filled in here. The feed has only the latest, and a sign-out clears it. */
export const keptVersions = ownCollection(
  'formVersions',
  z.object({ id: z.string(), template: templateSchema }),
);

const formDefaults = feedCollection(formDefaultsFeed);

export type VersionOf = Pick<Draft, 'templateId' | 'templateVersion'>;

export const versionId = (of: VersionOf): string => `${of.templateId} ${of.templateVersion}`;

/** A stored draft, with the template version that it was started on. */
export async function readDraft(
  store: DeviceStore,
  draftId: string,
): Promise<{ draft: Draft; template: FormTemplate } | undefined> {
  await Promise.all([store.load(drafts), store.load(keptVersions)]);
  const draft = store.get(drafts, draftId);
  const kept = draft && store.get(keptVersions, versionId(draft));
  return kept && { draft, template: kept.template };
}

/** The server's defaults, unless this device knows of a later submission. */
async function lastAnswers(store: DeviceStore, templateId: string): Promise<FormValues> {
  const [entries, sent] = await Promise.all([
    store.read(outbox),
    store.read(submissions),
    store.load(formDefaults),
  ]);
  const queued = queuedForms(entries).map(({ input }) => input.body);
  const known = [...sent, ...queued].filter((form) => form.templateId === templateId);
  const stored = store.get(formDefaults, templateId) ?? { submittedAt: '', values: {} };
  return known.reduce((last, form) => (form.submittedAt >= last.submittedAt ? form : last), stored)
    .values;
}

/** A draft with the remembered answers in it. It is not stored until the person changes it. */
export async function blankDraft(
  sync: Sync,
  template: FormTemplate,
  given: Pick<Draft, 'id' | 'assetId' | 'siteId' | 'decimalMark'>,
): Promise<Draft> {
  const last = await lastAnswers(sync.store, template.id);
  const form = compilePublished(template.fields);
  const remembered = rememberedAnswers(form, last);
  const now = sync.now();
  return {
    ...given,
    templateId: template.id,
    templateVersion: template.version,
    title: template.title,
    values: { ...firstRows(form), ...remembered },
    remembered: Object.keys(remembered),
    attachments: [],
    awaitingPhoto: null,
    createdAt: now,
    updatedAt: now,
  };
}

/** Turns a failed submission into a new draft, and answers the draft's id. */
export async function reopenAsDraft(
  sync: Sync,
  entry: Entry<QueuedForm>,
  decimalMark: DecimalMark,
): Promise<string> {
  const { body, title } = entry.input;
  const fresh = { id: uuid(), remembered: [], awaitingPhoto: null, updatedAt: sync.now() };
  const assetPicked = entry.failure?.fields?.assetId !== undefined;
  const refusedId = entry.failure?.code === 'conflict' ? undefined : body.id;
  const draft = draftSchema.parse({
    ...body,
    ...fresh,
    assetPicked,
    refusedId,
    title,
    decimalMark,
  });
  await sync.discard(entry.id, [put(drafts, draft)]);
  return draft.id;
}
