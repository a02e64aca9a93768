import { defineStrings } from '../../../ui';

export const useStrings = defineStrings('certificate-verification', {
  title: 'To verify',
  waiting: '{{count}} waiting',
  moreWaiting: 'More than {{count}} waiting',

  queue: 'Longest waiting first',
  entered: 'Entered {{time}}',
  emptyTitle: 'Nothing to verify',
  emptyMessage:
    'Certificates that your people enter for themselves wait here. Your own go to someone else.',
  noFileTitle: 'No photo or PDF',
  noFileMessage: 'Ask to see the certificate itself before you verify it.',
  correct: 'Correct the details',
  changed: 'It has just changed. Check it again',
  verify: 'Verify',
  reject: 'Reject',
  rejectTitle: 'Reject “{{name}}”',
  reason: 'Reason',
  reasonHint: '{{holder}} reads this, so say what to correct.',
  verifiedToast: '{{holder}}: “{{name}}” is verified.',
  rejectedToast: '{{holder}}: “{{name}}” is rejected.',
});
