import { defineStrings } from '../../../ui';

export const useReviewStrings = defineStrings('review', {
  title: 'Form review',
  list: 'Submitted forms',
  form: 'Form',
  person: 'Person',
  asset: 'Asset',
  checks: 'Checks',
  site: 'Site',
  from: 'From',
  to: 'To',
  submitted: 'Submitted',
  retired: 'Retired',
  emptyTitle: 'Nothing has come in yet',
  emptyMessage: 'Forms show here once they have synced. Assign one to get started.',
  assign: 'Assign a form',
  noMatchTitle: 'No forms match',
  noMatchMessage: 'Try fewer filters. A form that is still on a device shows once it has synced.',
  badFilters: 'A filter cannot be used as it is. Correct it, or show all forms.',
  showAll: 'Show all forms',
});
