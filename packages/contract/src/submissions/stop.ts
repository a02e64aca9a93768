import type { FailedCheck } from '@safety/domain';
import { phrase, type Say } from '@safety/language';
import { MAX_SERVICE_REASON, type AssetStopWrite } from '../assets';

/** Leaves room in the reason for the words around the names. */
const ROOM_FOR_NAMES = MAX_SERVICE_REASON - 100;

/**
 * The stop that a submission's failed critical checks cause, if any. Device and server both give it
 * the submission's id, so whichever comes second is a repeat. Everyone can read a stop's reason, so
 * it names the checks and leaves out their notes. Like a typed one, it is in its author's language.
 */
export function stopCausedBy(
  { id, assetId, submittedAt }: { id: string; assetId: string | null; submittedAt: string },
  failures: readonly FailedCheck[],
  say: Say,
): { params: { id: string }; body: AssetStopWrite } | undefined {
  const labels = failures.filter(({ critical }) => critical).map(({ label }) => label);
  if (!assetId || labels.length === 0) return undefined;
  let length = 0;
  const named = labels.filter((label) => (length += label.length + 2) <= ROOM_FOR_NAMES);
  const count = labels.length - named.length;
  if (count > 0) named.push(say(phrase('{{count}} more', { count })));
  const message =
    labels.length > 1 ? 'Failed critical checks: {{names}}' : 'Failed critical check: {{names}}';
  const reason = say(phrase(message, { names: named.join('; ') }));
  return { params: { id: assetId }, body: { id, submissionId: id, reason, at: submittedAt } };
}
