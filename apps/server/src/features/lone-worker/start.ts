import { END_TIME_PASSED, type LoneSession, type LoneStart } from '@safety/contract';
import { dueAfter, toInstant } from '@safety/domain';
import type { CallerContext } from '../../core/context';
import { conflict, invalid, Refusal } from '../../core/http/refusals';
import { readResponders, readSession } from './queries';
import {
  changeSession,
  countedIn,
  findSession,
  holdOwnSession,
  insertSession,
  logEvent,
} from './writes';

function secondSession({ state }: LoneSession): Refusal {
  return conflict(
    state === 'alert'
      ? 'Your last session has an open alert. A responder has to close it first.'
      : 'You already have a session running. End it before you start another.',
  );
}

export async function startSession(context: CallerContext, start: LoneStart): Promise<LoneSession> {
  const { caller, now } = context;
  const { id, intervalMin, note } = start;
  const endsAt = start.endsAt && toInstant(Date.parse(start.endsAt));
  const endHasPassed = endsAt !== null && endsAt <= now;
  const running = await holdOwnSession(context);
  if (await countedIn(context, 'started', id)) return readSession(context, id);

  const existing = await findSession(context, id);
  if (existing) {
    if (existing.userId !== caller.id) throw conflict('This id belongs to another session.');
    // A call for help overtook this start, and made the session without its details.
    const schedule = { intervalMin, endsAt: endHasPassed ? null : endsAt };
    const dueAt = existing.state === 'active' ? dueAfter(now, schedule) : existing.dueAt;
    await changeSession(context, id, { ...schedule, note, dueAt });
  } else {
    if (running) throw secondSession(running);
    if (endHasPassed) throw invalid({ endsAt: END_TIME_PASSED });
    if ((await readResponders(context)).length === 0) {
      throw new Refusal(
        409,
        'no_responder',
        'Nobody could be alerted: your organization has no other supervisor or admin with an e-mail address.',
      );
    }
    await insertSession(context, { id, intervalMin, endsAt, note });
  }
  await logEvent(context, id, 'started', { tapId: id });
  return readSession(context, id);
}
