import type { Reminder } from '@safety/contract';
import { useEntries, useMe, useRows } from '../../../core';
import { useCertificates } from '../../certificates';
import { useTrainingOf } from '../../training';
import { dismissal, reminders } from './offline';

interface Subject {
  title: string;
  href: string;
}

/** The reminders that are still true: their record has not been renewed, changed or rejected. */
export function useReminders(): (Reminder & Subject)[] {
  const me = useMe();
  const stored = useRows(reminders) ?? [];
  const dismissals = useEntries(dismissal);
  const certificates = useCertificates(me.id);
  const training = useTrainingOf(me.id);

  function subjectOf({ kind, recordId, expiresOn }: Reminder): Subject | undefined {
    if (kind === 'certificate') {
      const held = certificates?.find(({ id }) => id === recordId);
      if (held?.expiresOn !== expiresOn || held.supersededBy || held.rejectedAt) return undefined;
      return { title: held.name, href: `/certificates?id=${recordId}` };
    }
    const taken = training?.find(({ id }) => id === recordId);
    if (taken?.pass?.goodThrough !== expiresOn || !taken.asked) return undefined;
    return { title: taken.course.title, href: `/training?id=${recordId}` };
  }

  const isDismissed = ({ id, dueOn }: Reminder): boolean =>
    dismissals.some(({ input }) => input.params.id === id && input.body.dueOn === dueOn);
  return stored
    .filter((one) => !isDismissed(one))
    .sort((a, b) => a.expiresOn.localeCompare(b.expiresOn))
    .flatMap((reminder) => {
      const subject = subjectOf(reminder);
      return subject ? { ...reminder, ...subject } : [];
    });
}
