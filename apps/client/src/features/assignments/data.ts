import { assignedFormsFeed } from '@safety/contract';
import { countsNow, periodOn, type CalendarDate, type Repeat } from '@safety/domain';
import { feedCollection, type Entry } from '@safety/sync';
import { useOrganization, useRows, useToday } from '../../core';
import { compareNames } from '../../ui';
import { useSyncedForms, useUnsentForms } from '../submissions';
import { useTemplates } from '../templates';

const assignedForms = feedCollection(assignedFormsFeed);

export interface OwedForm {
  /** The template's. */
  id: string;
  title: string;
  repeat: Repeat;
  dueOn: CalendarDate;
  /** Present once it is done, until the server has it. */
  entry?: Entry;
}

/** The forms that the person owes today, soonest first. One that is assigned twice is listed once. */
export function useOwedForms(): OwedForm[] | undefined {
  const today = useToday();
  const { timeZone } = useOrganization();
  const assigned = useRows(assignedForms);
  const templates = useTemplates();
  const synced = useSyncedForms();
  const queued = useUnsentForms().filter(({ entry }) => !entry?.failure);
  if (!assigned || !templates || !synced) return undefined;

  const owed = assigned.flatMap((assignment): OwedForm | [] => {
    const { templateId, repeat, lastSubmittedAt } = assignment;
    const template = templates.find(({ id }) => id === templateId);
    const period = periodOn(assignment, today);
    if (!template || !period) return [];
    const counts = (form: { templateId: string; submittedAt: string }): boolean =>
      form.templateId === templateId && countsNow(assignment, period, form.submittedAt, timeZone);
    // A form that has just synced is on the device before a pull brings `lastSubmittedAt`.
    const latest = synced.find((form) => form.templateId === templateId)?.submittedAt;
    const known = [lastSubmittedAt, latest];
    if (known.some((submittedAt) => submittedAt && counts({ templateId, submittedAt }))) return [];
    const entry = queued.find(counts)?.entry;
    return { id: templateId, title: template.title, repeat, dueOn: period.end, entry };
  });
  return owed
    .sort(
      (a, b) =>
        Number(!b.entry) - Number(!a.entry) ||
        compareNames(a.dueOn, b.dueOn) ||
        compareNames(a.title, b.title),
    )
    .filter((form, index, all) => all.findIndex(({ id }) => id === form.id) === index);
}
