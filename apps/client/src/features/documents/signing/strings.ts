import { defineStrings } from '../../../ui';

export const useSigningStrings = defineStrings('document-signing', {
  toSign: 'To read and sign',
  toCollect: 'Signatures to collect',
  revision: 'Revision {{revision}}',
  revisionWithChanges: 'Revision {{revision}}. What changed: {{changes}}',
  cannotSignIn_one: '{{count}} person with no e-mail has yet to sign.',
  cannotSignIn_other: '{{count}} people with no e-mail have yet to sign.',
  readThenSign: 'Read this, then sign it.',
  handOver: 'Hand this device to {{name}} to read and sign.',
  changes: 'What changed: {{changes}}',
  allChanges: 'What changed',
  youSigned: 'You signed this revision on {{date}}.',
  theySigned: '{{name}} signed this revision on {{date}}.',
  sign: 'Sign',
  collect: 'Collect signature',
  whoSigns: 'Who is signing?',
  signatureOf: 'Signature of {{name}}',
  statement: 'I have read and understood “{{title}}”, revision {{revision}}.',
  collectedStatement:
    'I have read and understood “{{title}}”, revision {{revision}}. Collected by {{collector}}.',
  collected: 'The signature of {{name}} is saved.',
  refused: 'The signature of {{name}} on “{{title}}” was not accepted',
  aDocument: 'a document',
  discard: 'Discard',
  discardQuestion: 'Discard this signature?',
  discardMessage: 'It is only on this device, and will have to be drawn again.',
});
