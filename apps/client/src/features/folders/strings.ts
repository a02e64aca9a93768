import { defineStrings } from '../../ui';

export const useStrings = defineStrings('folders', {
  en: {
    title: 'Folders',
    folder: 'Folder',
    search: 'Search all folders',
    contents: 'Folder contents',
    searchResults: 'Search results',
    items_one: '{{count, number}} item',
    items_other: '{{count, number}} items',
    results_one: '{{count, number}} result',
    results_other: '{{count, number}} results',
    name: 'Name',
    type: 'Type',
    details: 'Details',
    offline: 'Offline copy',
    livesIn: 'In {{path}}',
    nothingYetTitle: 'No folders yet',
    nothingYetMessage: 'Your company’s forms and procedures show here once an admin adds them.',
    emptyTitle: 'This folder is empty',
    emptyMessage: 'Go back, or search all folders for what you need.',
    noResultsTitle: 'Nothing has that name',
    noResultsMessage: 'Check the spelling, or try fewer words.',
    goneTitle: 'This folder is not here',
    goneMessage: 'The link may be wrong, or the folder has not reached this device yet.',
    showAll: 'Show all folders',
  },
});
