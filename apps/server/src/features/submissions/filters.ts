import type { SubmissionFilters, SubmissionSummary } from '@safety/contract';
import { addDays, startOfDay } from '@safety/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { CallerContext } from '../../core/context';
import type { DB } from '../../core/database/tables';
import { readableSummaries } from './queries';

/** The submissions that the caller may read and that pass the filters, in no order. */
export function filterSubmissions(
  context: CallerContext,
  { templateId, userId, siteId, from, to }: SubmissionFilters,
): SelectQueryBuilder<DB, 'submissions', SubmissionSummary> {
  const { timeZone } = context.caller;
  let chosen = readableSummaries(context);
  if (templateId) chosen = chosen.where('templateId', '=', templateId);
  if (userId) chosen = chosen.where('userId', '=', userId);
  if (siteId) chosen = chosen.where('siteId', '=', siteId);
  if (from) chosen = chosen.where('submittedAt', '>=', startOfDay(timeZone, from));
  if (to) chosen = chosen.where('submittedAt', '<', startOfDay(timeZone, addDays(to, 1)));
  return chosen;
}
