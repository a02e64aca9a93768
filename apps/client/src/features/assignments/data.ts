import { assignedFormsFeed } from '@safety/contract';
import { owedForms, type OwedForm } from '@safety/domain';
import { feedCollection } from '@safety/sync';
import { useOrganization, useRows, useToday } from '../../core';
import { useSyncedForms, useUnsentForms, type SentForm } from '../submissions';
import { useTemplates } from '../templates';

const assignedForms = feedCollection(assignedFormsFeed);

export type FormToDo = OwedForm<SentForm> & { id: string; title: string };

/** Undefined while the disk is read. */
export function useFormsToDo(): FormToDo[] | undefined {
  const today = useToday();
  const { timeZone } = useOrganization();
  const assigned = useRows(assignedForms);
  const templates = useTemplates();
  const synced = useSyncedForms();
  const queued = useUnsentForms().filter(({ entry }) => !entry?.failure);
  if (!assigned || !templates || !synced) return undefined;
  return owedForms({ assigned, synced, queued }, today, timeZone).flatMap((form) => {
    const template = templates.find(({ id }) => id === form.templateId);
    return template ? { ...form, id: template.id, title: template.title } : [];
  });
}
