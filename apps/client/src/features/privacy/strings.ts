import { defineStrings } from '../../ui';

export const useStrings = defineStrings('privacy', {
  personalData: 'Personal data',
  explainOwn:
    'You can ask for your contact details, photo and account to be erased. An admin decides. Training and signed safety records are kept, with or without your name.',
  explainOther:
    'If this person asks you to delete their data, record the request here, and then decide on it.',
  askOwn: 'Request data deletion',
  askOther: 'Record a deletion request',
  reason: 'Reason',
  reasonHint: 'Nothing is erased until an admin approves. The account is then closed.',
  send: 'Send request',
  record: 'Record request',
  waiting: 'Deletion was requested on {{time}}, and is waiting for an admin.',
  wasDeclined: 'The last request was declined',
  wasErased: 'Their data was erased on {{time}}.',
  withdraw: 'Withdraw request',
  review: 'Review',

  requests: 'Deletion requests',
  request: 'Deletion request',
  requestsDetail: 'People who asked for their data to be erased',
  someWaiting: 'A deletion request is waiting for a decision.',
  earlier: 'Earlier',
  noneWaiting: 'No request is waiting',
  noneWaitingMessage:
    'People ask under Profile. For someone who cannot sign in, record the request on their page under People.',
  open: 'Waiting',
  withdrawn: 'Withdrawn',
  declined: 'Declined',
  approved: 'Erased',
  requestedAt: 'Requested',
  requestedBy: 'Requested by',
  closedAt: 'Closed',
  closedBy: 'Closed by',
  email: 'E-mail',
  noAddress: 'They have no e-mail address, so tell them of your decision yourself.',
  openPerson: 'Open their page',

  decline: 'Decline',
  declineTitle: 'Decline this request?',
  answer: 'Why it is declined',
  answerHint: 'The person is shown these words.',
  approve: 'Approve',
  approveTitle: 'Erase the data of {{name}}?',
  approveMessage:
    'They are deactivated, and their contact details, photo, credentials and locations are erased, from the history too. This cannot be undone.',
  records: 'Training and signed safety records',
  named: 'Keep under their name',
  anonymous: 'Make anonymous',
  namedDone: 'Kept under their name',
  anonymousDone: 'Made anonymous',
  namedHint: 'You can still show an inspector what this person was trained in and signed.',
  anonymousHint:
    'Their name, job title, site, employee number, certificate files and signatures are erased too. The records no longer prove who was trained. What they typed in a form stays.',
  erase: 'Erase',
});
