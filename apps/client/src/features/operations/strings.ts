import { defineStrings } from '../../ui';

export const useStrings = defineStrings('operations', {
  title: 'System status',
  summary: 'Lone-worker monitoring and alert delivery',
  live: 'Checked every 10 seconds',
  operator: 'Whoever runs your server sets these up and repairs them.',

  monitoring: 'Lone workers',
  sweep: 'Watch for missed check-ins',
  sweepRunning: 'The server checks every deadline each second.',
  sweepStopped:
    'Missed check-ins are raising no alerts. Contact anyone who is working alone, and tell whoever runs your server.',
  sweepUnknown:
    'The server cannot say when it last checked. Contact anyone who is working alone, and tell whoever runs your server.',
  lastRan: 'Last ran {{when}}',

  channels: 'Alert delivery',
  email: 'E-mail',
  push: 'Push notifications',
  sms: 'SMS',
  without_email: 'No alert goes out by e-mail.',
  without_push: 'A phone sounds for an alert only while the app is open.',
  without_sms: 'No alert goes out as a text message.',
  waiting: 'Waiting',
  nothingWaiting: 'Nothing',
  waitingSince_one: '{{count}} message, since {{when}}',
  waitingSince_other: '{{count}} messages, the oldest since {{when}}',
  lastFailure: 'Last failure',
  noFailure: 'None on record',
  failure: 'The message of {{when}} to {{name}}.',
  failureCode: 'Error code: {{error}}.',
  stillTried: 'It is still being tried.',
  leftLater: 'It left on a later try.',
  notDelivered: 'It was not delivered.',

  forms: 'Forms',
  assistant: 'Form assistant',
  withAssistant: 'It proposes answers for a person to check.',
  withoutAssistant: 'Forms work without it.',

  running: 'Running',
  stopped: 'Stopped',
  unknown: 'Not known',
  setUp: 'Configured',
  notSetUp: 'Not set up',
  failing: 'Not getting through',
  monitoringInDoubt: 'Lone workers may not be monitored',
  alertsStuck: 'Alerts are not getting through',
});
