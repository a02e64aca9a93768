import { defineStrings } from '../../ui';

export const useStrings = defineStrings('assignments', {
  assignedForms: 'Assigned forms',
  once: 'Once',
  daily: 'Daily',
  weekly: 'Weekly',
  monthly: 'Monthly',
  done: 'Done',
  dueToday: 'Due today',
  dueBy: 'Due by {{date}}',
  overdueSince: 'Overdue, was due {{date}}',
});
