import { MINUTE } from '@safety/domain';
import type { Sentence } from '@safety/language';
import type { Caller, Services } from '../../core/context';
import { Refusal } from '../../core/http/refusals';
import { countAttempt, type Throttle } from './throttles';

export interface Lock extends Throttle {
  message: Sentence;
}

const TEN_TRIES = { limit: 10, restMs: 15 * MINUTE };

/** By address, not by account, so that an unknown address locks like a known one. */
export const signInLock = (email: string): Lock => ({
  ...TEN_TRIES,
  key: `sign-in ${email}`,
  message: 'This account is locked after too many failed attempts. Try again in 15 minutes.',
});

/** A signed-in device has a count of its own, which no stranger's guesses can use up. */
export const deviceLock = ({ sessionId }: Caller): Lock => ({
  ...TEN_TRIES,
  key: `device ${sessionId}`,
  message: 'Too many failed attempts on this device. Try again in 15 minutes.',
});

/**
 * Counts a wrong attempt, and refuses any attempt once the lock has closed. Right and wrong ones
 * queue for the same row, so guesses sent all at once get no more answers than guesses sent in turn.
 */
export async function settleAttempt(services: Services, lock: Lock, right: boolean): Promise<void> {
  if (!(await countAttempt(services, lock, right ? 0 : 1)))
    throw new Refusal(423, 'locked', lock.message);
}
