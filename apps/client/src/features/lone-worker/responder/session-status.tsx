import type { LoneSession } from '@safety/contract';
import type { Instant } from '@safety/domain';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Hand from 'lucide-react-native/icons/hand';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import Timer from 'lucide-react-native/icons/timer';
import type { ComponentProps } from 'react';
import type { Badge } from '../../../ui';
import { useStrings } from '../strings';

const LOOKS = {
  active: { tone: 'valid', icon: ShieldCheck },
  late: { tone: 'primary', icon: Timer },
  overdue: { tone: 'warning', icon: Timer },
  alert: { tone: 'danger', icon: Siren },
  answered: { tone: 'danger', icon: Hand },
  ended: { tone: 'muted', icon: CircleStop },
} as const;

function statusOf(
  { state, dueAt, acknowledgedByName }: LoneSession,
  now: Instant,
): keyof typeof LOOKS {
  if (acknowledgedByName !== null) return 'answered';
  return state === 'active' && now >= dueAt ? 'late' : state;
}

/** Returns a function that gives a session's badge. `isStale` says that it could not be read again. */
export function useSessionStatus(
  now: Instant,
  isStale: boolean,
): (session: LoneSession) => ComponentProps<typeof Badge> {
  const t = useStrings();
  return (session) => {
    const status = statusOf(session, now);
    const badge = { ...LOOKS[status], label: t(status) };
    if (!isStale || status === 'ended') return badge;
    const tone = status === 'active' ? 'muted' : badge.tone;
    return { ...badge, tone, label: t('lastKnown', { status: badge.label }) };
  };
}
