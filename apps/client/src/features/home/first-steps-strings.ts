import { defineStrings } from '../../ui';

export const useStrings = defineStrings('first-steps', {
  title: 'First steps',
  progress: '{{done}} of {{all}} done',
  done: 'Done',
  people: 'Bring in your people',
  peopleWhy: 'Every record belongs to someone. The list that you keep today will do.',
  teams: 'Give each team a supervisor',
  teamsWhy: 'Supervisors see their team’s records and get its alerts.',
  certificates: 'Bring in their certificates',
  certificatesWhy: 'People are then reminded before one expires.',
  procedure: 'Upload a procedure',
  procedureWhy: 'Crews read and sign it on their phones.',
  requirements: 'Set requirements',
  requirementsWhy: 'They decide who is ready for work, and what the others lack.',
  form: 'Publish a form',
  formWhy: 'Crews fill it in with no signal. Begin from a starter.',
  assets: 'Bring in your assets',
  assetsWhy: 'Each gets a QR label and a history of its checks.',
  invitations: 'Invite everyone',
  invitationsWhy:
    'Each person with an e-mail address gets a link to sign in. If it lapses unused, send another.',
  hide: 'Hide',
  hideQuestion: 'Hide the first steps for good?',
  hideMessage: 'They leave every admin’s Home. All that you have set up stays.',
  finished: 'The first steps are done. Overview shows what needs attention.',
});
