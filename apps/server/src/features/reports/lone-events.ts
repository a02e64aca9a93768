import type { LoneEvent } from '@safety/contract';
import type { Sentence } from '@safety/language';

export const LONE_EVENT_WORDS: Record<LoneEvent['kind'], Sentence> = {
  started: 'Session started',
  checked_in: 'Checked in',
  help: 'Asked for help',
  ended: 'Tapped “End session”',
  overdue: 'Became overdue',
  missed: 'Alert raised for a missed check-in',
  acknowledged: 'Alert acknowledged',
  resumed: 'Alert closed and interval restarted',
  closed: 'Alert closed and session ended',
};
