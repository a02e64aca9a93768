import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ComponentProps, ReactNode } from 'react';
import { SyncBadge, useToday } from '../../core';
import { Badge, formatDate, ListSection, type RowContent } from '../../ui';
import { newFormHref, submissionHref } from '../submissions';
import { useFormsToDo, type FormToDo } from './data';
import { useStrings } from './strings';

/** For Home: what is assigned to this person, until it is done and has synced. */
export function AssignedForms(): ReactNode {
  const t = useStrings();
  const today = useToday();
  const data = useFormsToDo();

  function statusOf({ dueOn, queued }: FormToDo): ComponentProps<typeof Badge> {
    const date = formatDate(dueOn);
    if (queued) return { label: t('done'), icon: CircleCheck, tone: 'valid' };
    if (dueOn === today) return { label: t('dueToday'), icon: CalendarClock, tone: 'warning' };
    if (dueOn > today) return { label: t('dueBy', { date }), icon: CalendarClock, tone: 'primary' };
    return { label: t('overdueSince', { date }), icon: CircleAlert, tone: 'danger' };
  }

  function rowOf(form: FormToDo): RowContent {
    const { id, title, repeat, queued } = form;
    const status = statusOf(form);
    return {
      title,
      subtitle: t(repeat),
      tone: status.tone,
      badges: (
        <>
          <Badge {...status} />
          {queued && <SyncBadge entry={queued.entry} />}
        </>
      ),
      href: queued ? submissionHref(queued.id) : newFormHref(id),
    };
  }

  return <ListSection title={t('assignedForms')} source={{ data }} row={rowOf} />;
}
