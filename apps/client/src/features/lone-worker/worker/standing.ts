import type { Contact } from '@safety/contract';
import { alertTime, DAY, SECOND, standingOf, type Instant, type Standing } from '@safety/domain';
import Hand from 'lucide-react-native/icons/hand';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Siren from 'lucide-react-native/icons/siren';
import Timer from 'lucide-react-native/icons/timer';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState } from 'react';
import { useNow } from '../../../core/live';
import { formatSpan, formatTime } from '../../../ui/format';
import type { Glyph } from '../../../ui/icon';
import type { Tone } from '../../../ui/theme';
import { useWatchStrings } from '../watch-strings';
import { useMonitor } from './monitor';

interface Look {
  tone: Tone;
  icon: Glyph;
}

const LOOKS: Record<Standing, Look> = {
  helpUnsent: { tone: 'danger', icon: WifiOff },
  refused: { tone: 'danger', icon: ShieldOff },
  stopped: { tone: 'warning', icon: ShieldOff },
  starting: { tone: 'warning', icon: ShieldOff },
  endUnsent: { tone: 'warning', icon: WifiOff },
  checkInUnsent: { tone: 'warning', icon: WifiOff },
  nobody: { tone: 'danger', icon: ShieldOff },
  alerted: { tone: 'danger', icon: Siren },
  acknowledged: { tone: 'primary', icon: Hand },
  endTime: { tone: 'warning', icon: Timer },
  overdue: { tone: 'danger', icon: Timer },
  due: { tone: 'warning', icon: Timer },
  lastInterval: { tone: 'valid', icon: ShieldCheck },
  monitored: { tone: 'valid', icon: ShieldCheck },
};

/** Their messages speak of an alert that is still to come. */
const WARNINGS: readonly Standing[] = ['endUnsent', 'checkInUnsent', 'endTime', 'overdue'];

export interface StandingView extends Look {
  standing: Standing;
  now: Instant;
  title: string;
  message: string;
  /** The confirmed deadline, while one is being counted down to. */
  dueAt?: Instant;
  countdown?: string;
  /** The server is not hearing from the worker, who should tell someone another way. */
  urgesCall: boolean;
}

/** Every tap is unsent for a moment, which should not shift the screen about. */
function useIsStuck(isUnsent: boolean): boolean {
  const [stuck, setStuck] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setStuck(isUnsent), isUnsent ? 2 * SECOND : 0);
    return () => clearTimeout(timer);
  }, [isUnsent]);
  return stuck;
}

export function useNames(): (contacts: readonly Contact[] | undefined) => string {
  const t = useWatchStrings();
  return (contacts = []) => {
    const names = contacts
      .slice(0, 3)
      .map(({ name }) => name)
      .join(', ');
    if (contacts.length > 3) return t('andOthers', { names, count: contacts.length - 3 });
    return names || t('responders');
  };
}

/** How things stand for the worker, in words, every second. Null when there is nothing to say. */
export function useStanding(): StandingView | null {
  const t = useWatchStrings();
  const namesOf = useNames();
  const { session = null, unsent, refusal, endedElsewhere, contacts } = useMonitor();
  const isStuck = useIsStuck(unsent.length > 0);
  const now = useNow(session ? SECOND : DAY);
  const device = {
    unsent,
    refused: refusal !== null,
    endedElsewhere,
    responders: contacts?.length,
  };
  const standing = standingOf(session, device, now);
  if (!standing) return null;

  const dueAt = session && session.state !== 'alert' ? session.dueAt : undefined;
  const isAhead = dueAt !== undefined && now < alertTime(dueAt);
  const isTooLate = WARNINGS.includes(standing) && !isAhead;
  const values = {
    names: namesOf(contacts),
    alert: dueAt ? formatTime(alertTime(dueAt)) : '',
    responder: session?.acknowledgedByName ?? '',
  };
  // Such a check-in does not put off the alert, and must not seem to.
  const checkedInPastEnd =
    standing === 'endTime' && session && session.lastCheckIn >= session.dueAt;
  const until = dueAt === session?.endsAt ? 'endsIn' : 'dueIn';
  return {
    ...LOOKS[standing],
    standing,
    now,
    dueAt,
    urgesCall: isStuck || isTooLate || standing === 'helpUnsent',
    title: t(checkedInPastEnd ? 'pastEndTime' : standing, values),
    message: t(isTooLate ? 'tooLate' : `${standing}Message`, values),
    countdown: dueAt && t(now < dueAt ? until : 'lateBy', { span: formatSpan(now, dueAt) }),
  };
}
