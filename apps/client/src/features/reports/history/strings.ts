import { defineStrings } from '../../../ui';

export const HISTORY = '/history';

export const useStrings = defineStrings('history', {
  en: {
    title: 'History',
    subtitle: 'Who changed what and when, newest first',
    ofRecord: 'History of this record',
    ofSubject: 'Changes to their records',
    ofActor: 'Changes they made',

    kind: 'Kind of record',
    actor: 'Done by',
    subject: 'Whose record',
    from: 'From',
    to: 'To',
    deactivated: 'Deactivated',
    oneRecord: 'Only the history of one record is shown.',
    allRecords: 'Show all records',
    what: 'What happened',
    when: 'When',
    whose: 'Record of {{name}}',
    noMatchTitle: 'No changes match',
    noMatchMessage:
      'Try fewer filters. A change that is still on a device shows once it has synced.',
    badFilters: 'A filter cannot be used as it is. Correct it, or show everything.',
    showAll: 'Show everything',

    entry: 'History entry',
    received: 'Recorded',
    changes: 'What changed',
    details: 'Details',
    before: 'Before',
    after: 'After',
    removed: 'Removed',
    added: 'Added',
    lost: 'Not applied',
    lostChanges: 'What it would have changed',
    lostMessage: 'A later change had already reached the server, so the record stayed as it was.',
    kept: 'Kept',
    erased: 'This person’s data was later erased on request. What was erased is not shown.',
    noChanges: 'It was saved with the values that it already had.',
    none: 'None',
    file: 'A file',
    otherFile: 'Another file',
    openRecord: 'Open the record',
  },
});
