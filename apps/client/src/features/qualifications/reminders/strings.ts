import { defineStrings } from '../../../ui';

export const useStrings = defineStrings('reminders', {
  title: 'Reminders',
  certificate: 'Renew it, and add the new certificate.',
  course: 'Take the course again to renew your pass.',
  dismiss: 'Dismiss the reminder about {{title}}',
});
