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
    status: 'Status',
    archive: 'Archive',
    archived: 'Archived',
    searchArchive: 'Search the archive',
    archiveNotice:
      'Only admins see what is archived. A restored folder brings back what was archived with it.',
    noArchiveTitle: 'Nothing is archived',
    noArchiveMessage:
      'Folders, documents and forms that you archive wait here until you restore them.',
    nothingYetForAdmin: 'Make a folder, then add your procedures and forms to it.',
    emptyForAdmin: 'Choose Add to upload a document, or to make a form or a folder here.',
    livesIn: 'In {{path}}',
    nothingYetTitle: 'No folders yet',
    nothingYetMessage: 'Your company’s forms and procedures show here once an admin adds them.',
    emptyTitle: 'This folder is empty',
    emptyMessage: 'Go back, or search all folders for what you need.',
    noResultsTitle: 'Nothing has that name',
    noResultsMessage: 'Check the spelling, or try fewer words.',
    goneTitle: 'This folder is not here',
    goneMessage: 'It may have been archived, or may not have reached this device yet.',
    showAll: 'Show all folders',
  },
});
