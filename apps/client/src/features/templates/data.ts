import { templatesFeed, type FormTemplate } from '@safety/contract';
import { feedCollection } from '@safety/sync';
import { useRows } from '../../core';

const templates = feedCollection(templatesFeed);

/** The current version of each template. Undefined while they are read from the disk. */
export function useTemplates(): readonly FormTemplate[] | undefined {
  return useRows(templates);
}
