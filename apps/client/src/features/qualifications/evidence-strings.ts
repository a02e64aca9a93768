import { defineStrings } from '../../ui';

export const useEvidenceStrings = defineStrings('evidence', {
  close: 'Close',
  noCertificate: 'They have no certificate of this type on record.',
  addCertificate: 'Add certificate',
  notAssigned: 'This course is not assigned to them.',
  assign: 'Assign course',
  collectSignature: 'Collect signature',
  neverSigned: 'They have not signed any revision.',
  signedRevision: 'Revision {{revision}}, signed {{time}}',
  certificateTopic: 'Other certificates',
  courseTopic: 'Other courses',
  procedureTopic: 'Procedures',
});
