import { defineStrings } from '../../../ui';

export const useManageStrings = defineStrings('folder-management', {
  add: 'Add',
  addTo: 'Add to {{name}}',
  newFolder: 'New folder',
  name: 'Name',
  manage: 'Manage {{name}}',
  manageFolder: 'Manage folder',
  rename: 'Rename',
  move: 'Move',
  moveTo: 'Move {{name}} to',
  topLevel: 'Top level',
  nowhere: 'There is no other folder that it can go in. Make one first.',
  moved: 'Moved to {{place}}.',
  archive: 'Archive',
  archiveQuestion: 'Archive {{name}}?',
  archiveFolderMessage:
    'Everything in it is archived with it and leaves workers’ devices: its forms can no longer be started, and nobody is asked to sign its documents. Requirements that name them stay. Nothing is deleted, and restoring the folder brings it all back.',
  archived: 'Archived. You can restore it from the Archive.',
  restore: 'Restore',
  restoreTo: 'Its folder is archived. Restore it to',
  restored: 'Restored to {{place}}.',
});
