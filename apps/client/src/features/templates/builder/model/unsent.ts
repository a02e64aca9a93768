import { draftContentSchema, id, saveTemplateDraft } from '@safety/contract';
import { ownCollection } from '@safety/sync';
import { z } from 'zod';

const unsentSchema = z.object({
  /** One for each open builder, so that two tabs do not overwrite each other. */
  id,
  templateId: id,
  /** The save that has had no answer. */
  request: saveTemplateDraft.body,
  /** What was on screen, which may be later. */
  content: draftContentSchema,
});
export type Unsent = z.output<typeof unsentSchema>;

/** The device's copy of work that the server has yet to confirm. */
export const unsentWork = ownCollection('template-work', unsentSchema);
