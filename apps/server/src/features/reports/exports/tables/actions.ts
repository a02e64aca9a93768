import { exportActions, type Action } from '@safety/contract';
import { dateIn, isActionOverdue } from '@safety/domain';
import { sql } from 'kysely';
import { filterActions } from '../../../actions';
import { inBatches } from '../batches';
import { day, nameOf, timeColumn } from '../columns';
import { exportRoute, table } from '../export-route';

const STATE_WORDS = { open: 'Open', completed: 'Completed', closed: 'Closed' };

export const actions = exportRoute(exportActions, 'Actions', (context, filters) => {
  const today = dateIn(context.caller.timeZone, context.now);
  const chosen = filterActions(context, filters)
    .select([
      nameOf(context, 'assets', 'actions.assetId').as('asset'),
      nameOf(context, 'sites', 'actions.siteId').as('site'),
      nameOf(context, 'users', 'ownerId').as('owner'),
      nameOf(context, 'users', 'supervisorId').as('supervisor'),
      nameOf(context, 'users', 'openedBy').as('opener'),
      nameOf(context, 'users', 'completedBy').as('completer'),
      nameOf(context, 'users', 'closedBy').as('closer'),
    ])
    .orderBy(sql`state = 'closed', due_on, id`);
  return table(inBatches(context, chosen, 'id'), [
    ['Action', (row) => row.title],
    ['Note', (row) => row.note],
    ['Status', (row) => (isActionOverdue(row, today) ? 'Overdue' : STATE_WORDS[row.state])],
    ['Critical', (row) => (row.critical ? 'Yes' : 'No')],
    ['Owner', (row) => row.owner],
    ['Due', (row) => day(row.dueOn)],
    ['Followed up by', (row) => row.supervisor],
    ['Form', (row) => row.formTitle],
    ['Asset', (row) => row.asset],
    ['Site', (row) => row.site],
    ['Opened by', (row) => row.opener],
    timeColumn(context, 'Opened', (row: Action) => row.openedAt),
    ['Sent back because', (row) => row.sentBackReason],
    ['Completed by', (row) => row.completer],
    timeColumn(context, 'Completed', (row: Action) => row.completedAt),
    ['What was done', (row) => row.completionNote],
    ['Closed by', (row) => row.closer],
    timeColumn(context, 'Closed', (row: Action) => row.closedAt),
    ['Closing note', (row) => row.closingNote],
    ['Submission record ID', (row) => row.submissionId],
  ]);
});
