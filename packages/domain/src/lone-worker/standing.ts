import { later, MINUTE, type Instant } from '../time/instants';
import { OVERDUE_AFTER_MS } from './deadline';
import type { Watch } from './watch';

export type Standing =
  | 'helpUnsent'
  | 'refused'
  | 'starting'
  | 'stopped'
  | 'endUnsent'
  | 'checkInUnsent'
  | 'nobody'
  | 'acknowledged'
  | 'alerted'
  | 'endTime'
  | 'overdue'
  | 'due'
  | 'lastInterval'
  | 'monitored';

type Confirmed = Pick<Watch, 'state' | 'dueAt' | 'endsAt'> & { acknowledgedByName: string | null };

interface OnDevice {
  unsent: readonly ('start' | 'checkIn' | 'help' | 'end')[];
  refused: boolean;
  endedElsewhere: boolean;
  /** How many people can be alerted, if the device has heard. */
  responders: number | undefined;
}

/**
 * The one thing that a worker most needs to know. What the server has not confirmed comes first,
 * so nothing is called monitored or alerted on the strength of a tap alone.
 */
export function standingOf(
  session: Confirmed | null,
  { unsent, refused, endedElsewhere, responders }: OnDevice,
  now: Instant,
): Standing | null {
  if (unsent.includes('help')) return 'helpUnsent';
  if (!session) {
    if (unsent.includes('start')) return refused ? 'refused' : 'starting';
    return endedElsewhere ? 'stopped' : null;
  }
  if (unsent.includes('end')) return 'endUnsent';
  if (unsent.includes('checkIn')) return 'checkInUnsent';
  if (responders === 0) return 'nobody';
  const { state, dueAt, endsAt, acknowledgedByName } = session;
  if (state === 'alert') return acknowledgedByName === null ? 'alerted' : 'acknowledged';
  if (endsAt !== null && now >= endsAt) return 'endTime';
  if (state === 'overdue' || now >= later(dueAt, OVERDUE_AFTER_MS)) return 'overdue';
  if (now >= dueAt) return 'due';
  // From here on, checking in no longer puts the alert off.
  return dueAt === endsAt ? 'lastInterval' : 'monitored';
}

/**
 * Whether a tap only repeats a call for help that is still unconfirmed. A later one is a call of
 * its own: the first may have arrived and been closed, with only its answer lost.
 */
export function repeatsCall(calledAt: Instant, now: Instant): boolean {
  return Math.abs(Date.parse(now) - Date.parse(calledAt)) < MINUTE;
}
