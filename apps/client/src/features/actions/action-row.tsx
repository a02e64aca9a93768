import { assetTitle, isActionOverdue, type CalendarDate } from '@safety/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { SyncBadge, useToday } from '../../core';
import { Badge, formatDate, formatMoment, type RowContent } from '../../ui';
import { actionHref } from './addresses';
import type { ShownAction } from './data';
import { useRowStrings } from './strings';

const LOOKS = {
  open: { icon: Wrench, tone: 'primary' },
  overdue: { icon: ClockAlert, tone: 'danger' },
  sentBack: { icon: Undo2, tone: 'warning' },
  completed: { icon: CircleCheck, tone: 'valid' },
  closed: { icon: Lock, tone: 'muted' },
} as const;

function statusOf(action: ShownAction, today: CalendarDate): keyof typeof LOOKS {
  if (isActionOverdue(action, today)) return 'overdue';
  return action.state === 'open' && action.sentBackReason ? 'sentBack' : action.state;
}

export const assetOf = ({ assetLabel }: ShownAction): string | undefined =>
  assetLabel ? assetTitle(assetLabel) : undefined;

export function ActionBadges({ action }: { action: ShownAction }): ReactNode {
  const t = useRowStrings();
  const status = statusOf(action, useToday());
  return (
    <>
      <Badge label={t(status)} {...LOOKS[status]} />
      {action.critical && <Badge label={t('critical')} icon={TriangleAlert} tone="danger" />}
      {action.entry && <SyncBadge entry={action.entry} />}
    </>
  );
}

/** A check's label alone, such as "Labels can be read", would say the opposite of what was found. */
export function useActionTitle(): (action: ShownAction) => string {
  const t = useRowStrings();
  return ({ title, submissionId }) => (submissionId ? t('failedCheck', { title }) : title);
}

export function useActionRow(): (action: ShownAction) => RowContent {
  const t = useRowStrings();
  const titleOf = useActionTitle();
  const today = useToday();
  return (action) => ({
    title: titleOf(action),
    subtitle: assetOf(action) ?? action.formTitle ?? undefined,
    stamp: action.closedAt
      ? t('closedAt', { time: formatMoment(action.closedAt) })
      : t('dueOn', { date: formatDate(action.dueOn) }),
    badges: <ActionBadges action={action} />,
    tone: LOOKS[statusOf(action, today)].tone,
    href: actionHref(action.id),
  });
}
