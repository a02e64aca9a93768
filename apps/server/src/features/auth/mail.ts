import { HOUR, MINUTE } from '@safety/domain';
import { phrase } from '@safety/language';
import type { Services } from '../../core/context';
import { Refusal } from '../../core/http/refusals';
import { countAttempt, type Throttle } from './throttles';

// Counted apart, so that a stranger who asks for reset links cannot hold up anyone's sign-in codes.
const LIMITS = {
  code: { limit: 5, restMs: 15 * MINUTE },
  reset: { limit: 3, restMs: HOUR },
  invitation: { limit: 5, restMs: HOUR },
};

export function mailThrottle(kind: keyof typeof LIMITS, email: string): Throttle {
  return { ...LIMITS[kind], key: `${kind} mail ${email}` };
}

/** Counts a mail that someone has asked for, or tells them how long to wait. */
export async function allowMail(services: Services, throttle: Throttle): Promise<void> {
  if (await countAttempt(services, throttle)) return;
  const message = 'Too many mails were asked for. Try again in {{minutes}} minutes.';
  throw new Refusal(429, 'mail_throttled', phrase(message, { minutes: throttle.restMs / MINUTE }));
}

/** For a mail that someone is waiting for, and that is therefore sent before the answer. */
export function reportUnsent({ log }: Services): (err: unknown) => never {
  return (err) => {
    log.error({ err }, 'mail not sent');
    throw new Refusal(503, 'mail_not_sent', 'The mail could not be sent. Try again shortly.');
  };
}
