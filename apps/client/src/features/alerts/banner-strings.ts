import { defineStrings } from '../../ui';

export const useBannerStrings = defineStrings('alert-banner', {
  alarm: 'Alarm',
  about: '{{name}}: {{title}}',
  since: 'Since {{time}}',
  takenBy: '{{name}} is on it',
  more: '+{{count}} more',
  lastKnown: 'May be out of date',
  open: 'Open',
  allowSound: 'Turn on sound',
  silence: 'Silence',
  unanswered: 'Nobody has acknowledged this alert yet.',
  deaf: 'Alerts cannot be checked right now. Still trying.',
  alarmsChannel: 'Alerts and check-in reminders',
  noticesChannel: 'Other notices',
  notificationsOff: 'Notifications are off',
  allow: 'Allow notifications',
  openSettings: 'Open settings',
  inBrowserSettings: 'Allow them for this site in the browser’s settings.',
});
