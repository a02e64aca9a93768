import { defineStrings } from '../../../ui';

export const useListStrings = defineStrings('template-list', {
  en: {
    allForms: 'All forms',
    newForm: 'New form',
    search: 'Search forms',
    show: 'Show',
    'show current': 'Current',
    'show drafts': 'Drafts',
    'show retired': 'Retired',
    'none current': 'No forms yet',
    'none drafts': 'No drafts',
    'none retired': 'Nothing retired',
    'none current hint': 'Choose New form to begin from a starter, or rebuild a paper form.',
    'none drafts hint': 'A change to a form waits here until it is published.',
    'none retired hint': 'Retired forms and discarded new ones wait here, and can be brought back.',
    noMatches: 'No form has those words in its title.',
    form: 'Form',
    status: 'Status',
    untitled: 'Untitled form',
    version: 'Version {{version}}',
    retired: 'Retired',
    unpublished: 'Not published yet',
    discarded: 'Discarded draft',
    hasDraft: 'Has a draft',
    folder: 'Folder',
  },
});
