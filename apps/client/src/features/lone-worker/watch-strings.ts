import { defineStrings } from '../../ui';

/** What is drawn on every screen and on Sign in. */
export const useWatchStrings = defineStrings('lone-watch', {
  title: 'Lone Worker',
  workAlone: 'Working alone? Start a session',
  checkIn: 'Check in',
  help: 'I need help',
  call: 'Call {{name}}',
  text: 'Text',
  helpText: 'I am working alone and need help.',
  stillTrying: 'Still trying. Call someone.',
  dismiss: 'Dismiss',
  responders: 'Your responders',
  andOthers: '{{names}} and {{count}} more',
  dueIn: 'Check in within {{span}}',
  endsIn: 'End time in {{span}}',
  lateBy: '{{span}} late',
  dueAt: 'Check-in due at {{due}}',

  helpUnsent: 'Help NOT sent',
  helpUnsentMessage:
    'This device keeps trying while the app is open. Call or text someone now, or call the emergency services.',
  refused: 'Not monitored',
  refusedMessage: 'The server did not start your session.',
  stopped: 'No longer monitored',
  stoppedMessage: 'Your session was ended by a responder or on another device.',
  starting: 'Not monitored yet',
  startingMessage:
    'Nobody will be alerted until the server has your session. This device keeps trying while the app is open.',
  endUnsent: 'End not delivered',
  endUnsentMessage:
    '{{names}} will be alerted at {{alert}} unless it gets through. Call or text them.',
  checkInUnsent: 'Check-in not delivered',
  checkInUnsentMessage:
    '{{names}} will be alerted at {{alert}} unless it gets through. Call or text them.',
  tooLate: 'The time for an alert has passed. Call or text to say how you are.',
  nobody: 'Nobody can be alerted',
  nobodyMessage:
    'Your organization has no other supervisor or admin with an e-mail address. In an emergency, call the emergency services.',
  alerted: 'Alert raised',
  alertedMessage: 'It is with {{names}}. Nobody has acknowledged it yet.',
  acknowledged: '{{responder}} has acknowledged',
  acknowledgedMessage: 'The alert stays open until a responder closes it.',
  endTime: 'End time reached',
  endTimeMessage:
    'End the session or choose to keep working. Otherwise {{names}} will be alerted at {{alert}}.',
  pastEndTime: 'Now end the session, or choose to keep working',
  overdue: 'Check-in overdue',
  overdueMessage: '{{names}} will be alerted at {{alert}} unless you check in.',
  due: 'Check in now',
  dueMessage: '{{names}} will be alerted at {{alert}} unless you check in.',
  lastInterval: 'Monitored',
  lastIntervalMessage:
    '{{names}} will be alerted at {{alert}} unless you end the session or choose to keep working.',
  monitored: 'Monitored',
  monitoredMessage: '{{names}} will be alerted at {{alert}} unless you check in.',

  reminder: 'An alert is raised at {{alert}} unless you check in.',
  endReminder: 'An alert is raised at {{alert}} unless you end the session or keep working.',
  signOutRunning:
    'You are working alone, and monitoring goes on after you sign out. Unless you end the session first, a missed check-in raises an alert.',
  signOutUnsent:
    'Your last lone-worker message has NOT been sent, and will not be while you are signed out.',
  signOutHelp: 'Your call for help has NOT been sent, and will not be while you are signed out.',
  whose: '{{name}}: {{title}}',
  signedOutRunning: 'A lone-worker session was still running',
  signedOutDue: 'Sign in and check in by {{due}}, or an alert is raised at {{alert}}.',
  signedOutAlert: 'An alert was open. Sign in to see who has answered it, or call.',
  signedOutHelp: 'It goes out when you sign in again. Call someone now.',
  signedOutStarting: 'Your session has not reached the server. Sign in to start it.',
});
