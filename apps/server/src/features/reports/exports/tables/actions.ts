import { exportActions, type Action } from '@safety/contract';
import { isActionOverdue } from '@safety/domain';
import { sql } from 'kysely';
import { todayOf } from '../../../../core/context';
import { filterActions } from '../../../actions';
import { inBatches } from '../batches';
import { day, nameOf, timeColumn, translated, yesOrNo } from '../columns';
import { exportRoute, table } from '../export-route';

const STATE_WORDS = {
  open: 'Open',
  completed: 'Completed',
  closed: 'Closed',
  overdue: 'Overdue',
} as const;

export const actions = exportRoute(exportActions, 'Actions', (context, filters) => {
  const { t } = context;
  const [states, answer] = [translated(t, STATE_WORDS), yesOrNo(t)];
  const today = todayOf(context);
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
    [t('Action'), (row) => row.title],
    [t('Note'), (row) => row.note],
    [t('Status'), (row) => states[isActionOverdue(row, today) ? 'overdue' : row.state]],
    [t('Critical'), (row) => answer(row.critical)],
    [t('Owner'), (row) => row.owner],
    [t('Due'), (row) => day(row.dueOn)],
    [t('Followed up by'), (row) => row.supervisor],
    [t('Form'), (row) => row.formTitle],
    [t('Asset'), (row) => row.asset],
    [t('Site'), (row) => row.site],
    [t('Opened by'), (row) => row.opener],
    timeColumn(context, 'Opened ({{zone}})', (row: Action) => row.openedAt),
    [t('Sent back because'), (row) => row.sentBackReason],
    [t('Completed by'), (row) => row.completer],
    timeColumn(context, 'Completed ({{zone}})', (row: Action) => row.completedAt),
    [t('What was done'), (row) => row.completionNote],
    [t('Closed by'), (row) => row.closer],
    timeColumn(context, 'Closed ({{zone}})', (row: Action) => row.closedAt),
    [t('Closing note'), (row) => row.closingNote],
    [t('Submission record ID'), (row) => row.submissionId],
  ]);
});
