import { stopCausedBy, type Submission } from '@safety/contract';
import type { FailedCheck } from '@safety/domain';
import type { CallerContext } from '../../core/context';
import { openActionsFor } from '../actions';
import { stopAsset } from '../assets';

/** What failed checks set off. Call it in the transaction that first stores the submission. */
export async function followUp(
  context: CallerContext,
  submission: Submission,
  failures: readonly FailedCheck[],
): Promise<void> {
  if (failures.length === 0) return;
  await openActionsFor(context, submission, failures);
  const stop = stopCausedBy(submission, failures, context.t);
  if (stop) await stopAsset(context, stop.params.id, stop.body);
}
