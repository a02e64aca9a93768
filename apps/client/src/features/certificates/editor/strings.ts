import { defineStrings } from '../../../ui';

export const useStrings = defineStrings('certificate-editor', {
  editTitle: 'Edit certificate',
  save: 'Save',
  saveAndVerify: 'Save and verify',
  vouching: 'Saving records you as its verifier, so check the details against the certificate.',
  fileUnseen: 'You can save once its file is shown, since saving verifies that too.',
  losesVerification: 'If you change anything, it is self-reported until it is verified again.',
  chooseType: 'Choose a type',
  countsAs: 'Counts as “{{name}}”.',
  renewalSaved: 'The renewal is saved.',
  ownRenewalSaved: 'The renewal is saved. It takes over once it is verified.',
  expiresOnHint: 'Leave it empty if the certificate never expires.',
  suggestedExpiry_one: 'Suggested: {{count}} month after its issue. Check it on the certificate.',
  suggestedExpiry_other:
    'Suggested: {{count}} months after its issue. Check it on the certificate.',
  notYoursTitle: 'You cannot add a certificate for this person',
  notYoursMessage: 'Their own supervisor or an admin can.',
});
