import { templatesFeed, type FormTemplate } from '@safety/contract';
import { feedCollection } from '@safety/sync';
import { useMemo } from 'react';
import { useRows } from '../../core';
import { compareNames } from '../../ui';
import type { Option } from '../../ui/inputs/option-list';

const templates = feedCollection(templatesFeed);

/** The current version of each template, retired or not. Undefined while the disk is read. */
export function useAllTemplates(): readonly FormTemplate[] | undefined {
  return useRows(templates);
}

/** The templates that can be started. */
export function useTemplates(): readonly FormTemplate[] | undefined {
  const all = useAllTemplates();
  return useMemo(() => all?.filter(({ retired }) => !retired), [all]);
}

/** For a picker, by title. */
export function useTemplateOptions(): Option<string>[] | undefined {
  return useTemplates()
    ?.map(({ id, title }) => ({ value: id, label: title }))
    .sort((a, b) => compareNames(a.label, b.label));
}
