import { defineStrings } from '../../ui';

export const useStrings = defineStrings('auth', {
  signIn: 'Sign in',
  signInMessage: 'Use the account that your company gave you.',
  email: 'E-mail',
  password: 'Password',
  unavailable: 'Sign-in unavailable, try again',
  refused: 'You were signed out. Sign in to carry on.',
  tooLongOffline: 'This device has been offline for 30 days. Connect and sign in to carry on.',
  unsent_one:
    '{{count}} item on this device is still unsent. It is sent when the person who made it signs in.',
  unsent_other:
    '{{count}} items on this device are still unsent. They are sent when the person who made them signs in.',
  codeStep: 'Enter your code',
  fromApp: 'Open your authenticator app, and enter the code that it shows.',
  fromMail: 'We have mailed you a code. It works for 10 minutes.',
  fromRecovery:
    'Enter one of the recovery codes that you saved. If you have none, ask your admin to reset your multi-factor sign-in.',
  codeNotMailed: 'No code could be mailed just now. Ask for a new one, or use a recovery code.',
  code: '6-digit code',
  recoveryCode: 'Recovery code',
  verify: 'Verify',
  newCode: 'Send a new code',
  newCodeSent: 'A new code was mailed. The earlier one no longer works.',
  useRecovery: 'Use a recovery code',
  useCode: 'Use a 6-digit code',
  stepEnded: 'That sign-in has expired. Enter your password again.',
  newLink: 'Mail me a new link',
  forgot: 'Forgot your password?',
  forgotMessage: 'Enter your e-mail address to get a link for choosing a new one.',
  sendLink: 'Send link',
  checkMail: 'Check your mail',
  linkAsked:
    'If {{email}} has an account, it is sent a link, at most three times an hour. Look in the spam folder too.',
  reset: 'Choose a new password',
  resetMessage: 'All your devices will be signed out. They keep their unsent work.',
  invitation: 'Choose a password',
  invitationMessage: 'With it you can sign in on any phone, tablet or computer.',
  newPassword: 'New password',
  newPasswordHint: 'At least {{min}} characters. A few unrelated words work well.',
  accept: 'Save and sign in',
  replacesSession:
    'Someone is signed in here. Going on signs them out; their unsent work stays on this device.',
  noToken: 'This link is incomplete. Open the whole link from the mail.',
  toSignIn: 'Go to Sign in',
  signOut: 'Sign out',
  signOutQuestion: 'Sign out?',
  signOutMessage: 'Your drafts stay on this device. Signing in again needs a connection.',
  signOutUnsent_one:
    '{{count}} item is still unsent. It stays on this device, with your drafts, and is sent when you sign in here again.',
  signOutUnsent_other:
    '{{count}} items are still unsent. They stay on this device, with your drafts, and are sent when you sign in here again.',
});
