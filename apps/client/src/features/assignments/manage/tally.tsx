import type { AssignmentProgress } from '@safety/contract';
import { DUTY_STATES, type DutyTally } from '@safety/domain';
import Archive from 'lucide-react-native/icons/archive';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactNode } from 'react';
import { useToday } from '../../../core';
import { Badge, formatDate } from '../../../ui';
import { useManageStrings } from './strings';

export const LOOKS = {
  none: { icon: CircleMinus, tone: 'muted' },
  missed: { icon: CircleAlert, tone: 'danger' },
  open: { icon: CircleDashed, tone: 'primary' },
  done: { icon: CircleCheck, tone: 'valid' },
} as const;

/** That of its worst duty. */
export function lookOf(tally: DutyTally): (typeof LOOKS)[keyof typeof LOOKS] {
  return LOOKS[DUTY_STATES.find((state) => tally[state] > 0) ?? 'none'];
}

export function TallyBadge({ tally }: { tally: DutyTally }): ReactNode {
  const t = useManageStrings();
  const { done, due } = tally;
  return <Badge label={due > 0 ? t('tally', { done, due }) : t('nothingDue')} {...lookOf(tally)} />;
}

/** How its latest period stands, or why nothing is due. */
export function AssignmentStatus({ of }: { of: AssignmentProgress }): ReactNode {
  const t = useManageStrings();
  const today = useToday();
  const { endedOn, retired, latest, startsOn } = of;
  if (endedOn ?? retired) {
    return <Badge label={t(endedOn ? 'ended' : 'retired')} icon={Archive} tone="muted" />;
  }
  if (latest) return <TallyBadge tally={latest} />;
  const label = startsOn > today ? t('starts', { date: formatDate(startsOn) }) : t('notBegun');
  return <Badge label={label} icon={CalendarClock} tone="muted" />;
}
