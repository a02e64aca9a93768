import { defineStrings } from '../../../ui';

export const useStrings = defineStrings('certificate-types', {
  title: 'Certificate types',
  add: 'Add type',
  edit: 'Edit type',
  search: 'Search types',
  name: 'Name',
  spellings: 'Other spellings',
  spellingsHint: 'One on each line. Capitals, accents and punctuation make no difference.',
  topic: 'Topic',
  validMonths: 'Months of validity',
  validMonthsHint: 'For suggesting an expiry date. Leave it empty if it never lapses.',
  validity: 'Valid for',
  months_one: '{{count}} month',
  months_other: '{{count}} months',
  forEver: 'No expiry',
  retired: 'Retired',
  retiredHint: 'It is no longer suggested. Certificates of this type go on counting.',
  emptyTitle: 'No certificate types yet',
  emptyMessage:
    'Add the tickets that your work calls for. Every certificate with that name gets the type, and can then meet a requirement.',
  noMatchTitle: 'No type matches',
  noMatchMessage: 'Try fewer words, or add the type.',
});
