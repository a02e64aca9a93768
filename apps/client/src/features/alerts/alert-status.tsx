import type { Alert } from '@safety/contract';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactNode } from 'react';
import { Badge } from '../../ui';
import { useStrings } from './strings';

export const ALERT_LOOKS = {
  open: { tone: 'danger', icon: BellRing },
  acknowledged: { tone: 'warning', icon: Hand },
  closed: { tone: 'muted', icon: CircleCheck },
} as const;

export function AlertBadge({ state }: Pick<Alert, 'state'>): ReactNode {
  const t = useStrings();
  return <Badge label={t(state)} {...ALERT_LOOKS[state]} />;
}
