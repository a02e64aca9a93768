import type { Readiness, RequirementStanding } from '@safety/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useCallback, type ReactNode } from 'react';
import { Badge, formatDate } from '../../ui';
import { useStrings } from './strings';

export const STATUS_LOOKS = {
  ready: { icon: CircleCheck, tone: 'valid' },
  notReady: { icon: OctagonX, tone: 'danger' },
  unset: { icon: CircleMinus, tone: 'muted' },
} as const;

/** Whatever keeps a person from working is red. */
export const STATE_LOOKS = {
  valid: { icon: CircleCheck, tone: 'valid' },
  expiring: { icon: Clock, tone: 'warning' },
  upcoming: { icon: CalendarClock, tone: 'danger' },
  unverified: { icon: Hourglass, tone: 'danger' },
  rejected: { icon: CircleX, tone: 'danger' },
  expired: { icon: OctagonX, tone: 'danger' },
  revised: { icon: PenLine, tone: 'danger' },
  missing: { icon: CircleDashed, tone: 'danger' },
} as const;

type Stated = Pick<RequirementStanding, 'kind' | 'state' | 'goodThrough'>;

/** Returns a function that says where someone stands: "Expired on 3 Mar 2027", "Course not passed". */
export function useStateText(): (standing: Stated) => string {
  const t = useStrings();
  return useCallback(
    ({ kind, state, goodThrough }) => {
      if (state === 'missing') return t(`${kind}Missing`);
      if (goodThrough) return t(state, { date: formatDate(goodThrough) });
      return t(state === 'valid' ? `${kind}Held` : state);
    },
    [t],
  );
}

export function StateBadge({ standing }: { standing: Stated }): ReactNode {
  return <Badge label={useStateText()(standing)} {...STATE_LOOKS[standing.state]} />;
}

export function ReadinessBadge({ status }: Pick<Readiness, 'status'>): ReactNode {
  return <Badge label={useStrings()(status)} {...STATUS_LOOKS[status]} />;
}
