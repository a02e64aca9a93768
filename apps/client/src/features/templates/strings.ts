import { defineStrings } from '../../ui';

export const useStrings = defineStrings('templates', {
  en: {
    fromLastTime: 'From last time',
    sign: 'Sign',
    signed: '{{label}}: signed',
    signatureElsewhere: 'Signed. The image is not available.',
    clearSignature: 'Clear signature',
    clearQuestion: 'Clear this signature?',
    clear: 'Clear',
    ticked: 'Yes',
    unticked: 'Not ticked',
    noAnswer: 'No answer',
  },
});
