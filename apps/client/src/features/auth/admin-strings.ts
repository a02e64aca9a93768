import { defineStrings } from '../../ui';

export const useStrings = defineStrings('auth-admin', {
  access: 'Sign-in',
  joined: 'Can sign in',
  joinedMessage: 'They have chosen a password, and can reset it themselves from Sign in.',
  invited: 'Invitation sent',
  invitedMessage: 'They have not chosen a password yet. The link works until {{time}}.',
  expired: 'Invitation expired',
  expiredMessage: 'The link ran out on {{time}}. Send a new one.',
  unsent: 'Invitation not sent yet',
  unsentMessage:
    'An import invites nobody. Otherwise it leaves within moments. If this stays, send it now.',
  noAddress: 'Cannot sign in',
  noAddressMessage: 'Add an e-mail address, and they are sent an invitation.',
  deactivated: 'Cannot sign in',
  deactivatedMessage:
    'Their sign-ins were ended. To let them back in, reactivate them with an e-mail address.',
  resend: 'Resend invitation',
  resent: 'A new invitation was mailed to {{name}}.',
  authenticator: 'MFA by authenticator app',
  mail: 'MFA by e-mail',
  noMfa: 'MFA off',
  reset: 'Reset MFA',
  resetQuestion: 'Reset MFA for {{name}}?',
  resetMessage:
    'They are signed out everywhere, and their password alone then opens their account. Make sure that it is really they who asked.',
  wasReset: 'MFA was reset for {{name}}.',
  policy: 'Multi-factor sign-in',
  required: 'Required of everyone',
  optional: 'Each person chooses',
  everyoneHasIt: 'Everyone with an e-mail address has set it up.',
  without_one: '{{count}} person with an e-mail address has not set it up.',
  without_other: '{{count}} people with an e-mail address have not set it up.',
  yoursFirst: 'To require it of everyone, set up your own first.',
  setUpYours: 'Set up yours',
  require: 'Require of everyone',
  requireQuestion: 'Require multi-factor sign-in?',
  requireMessage:
    'Anyone without it is led to set it up, and gets no new records until they have. Nobody is signed out, and the work that they hand in still arrives.',
  relax: 'Stop requiring it',
  relaxQuestion: 'Stop requiring multi-factor sign-in?',
  relaxMessage: 'It stays on for those who have it, and they may turn it off.',
});
