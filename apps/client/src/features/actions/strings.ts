import { defineStrings } from '../../ui';

/** What Home and other features' screens draw. */
export const useRowStrings = defineStrings('action-rows', {
  mine: 'My actions',
  toClose: 'Actions to close',
  related: 'Corrective actions',
  failedCheck: 'Failed check: {{title}}',
  seeClosed: 'Closed actions',
  seeAll: 'See all {{count}}',
  onlyOwn: 'Without a connection, only your own actions are shown.',
  open: 'Open',
  overdue: 'Overdue',
  sentBack: 'Sent back',
  completed: 'Completed',
  closed: 'Closed',
  critical: 'Critical',
  dueOn: 'Due {{date}}',
  closedAt: 'Closed {{time}}',
  refused: 'The server did not accept your completion of “{{title}}”',
  youWrote: 'You wrote: {{note}}',
  late: 'Your completion of “{{title}}” did not count',
  lateMessage:
    'Before it arrived, the action was reassigned, sent back, completed or closed. Your report is kept in its timeline.',
  understood: 'Got it',
  withoutPhoto: 'Send without photo',
  discard: 'Discard',
  discardQuestion: 'Discard this completion?',
  discardMessage: 'Your note and photo are lost, and the action stays as it is.',
});
