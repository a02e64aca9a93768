import type { Alert } from '@safety/contract';
import Bell from 'lucide-react-native/icons/bell';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hand from 'lucide-react-native/icons/hand';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { Badge } from '../../ui';
import { useStrings } from './strings';

const LOOKS = {
  sounding: { tone: 'danger', icon: Siren },
  open: { tone: 'warning', icon: Bell },
  acknowledged: { tone: 'warning', icon: Hand },
  closed: { tone: 'muted', icon: CircleCheck },
} as const;

/** Red is kept for an alarm, so that a call for help stands out from a broken ladder. */
export function lookOf({ state, urgent }: Alert): (typeof LOOKS)[keyof typeof LOOKS] {
  return LOOKS[urgent && state === 'open' ? 'sounding' : state];
}

export function AlertBadge({ alert }: { alert: Alert }): ReactNode {
  const t = useStrings();
  return <Badge label={t(alert.state)} {...lookOf(alert)} />;
}
