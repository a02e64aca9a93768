import { defineStrings } from '../../../ui';

export const useStrings = defineStrings('reminders', {
  en: {
    title: 'Reminders',
    certificate: 'Book its renewal in good time.',
    course: 'Take the course again before your pass lapses.',
    expiry: '{{date}} · {{days}} days left',
    dismiss: 'Dismiss the reminder about {{title}}',
  },
});
