import { defineStrings } from '../../ui';

export const usePaidStrings = defineStrings('paid', {
  locked: 'Locked',
  lockedFree: 'Your organization is on the Free plan, which does not include this.',
  lockedLapsed: 'Your organization’s Pro plan is not active.',
  askAdmin: 'Ask your admin about it.',
  changePlan: 'Change the plan',
  planUnknown: 'Connect once, so that this device can learn your organization’s plan.',
  tryAgain: 'Try again',
});
