import { defineStrings } from '../../ui';

export const useStrings = defineStrings('documents', {
  en: {
    document: 'Document',
    sop: 'Procedure',
    pdf: 'PDF',
    image: 'Picture',
    published: 'Revision {{revision}} · {{date}}',
    revisionAndSize: 'Revision {{revision}} · {{size}}',
    details: 'Details',
    toSign: 'To sign',
    isArchived: 'This document is archived. Only admins see it, and nobody is asked to sign it.',
    replaced: 'Do not work from this revision. The current one is revision {{current}}.',
    available: 'Available offline',
    outdated: 'Older version offline',
    waiting: 'Not downloaded yet',
    downloading: 'Downloading {{done}} of {{total}}',
    later: 'No connection. It will download when you have one.',
    keepDocument: 'Keep {{title}} offline',
    removeDocument: 'Remove the offline copy of {{title}}',
    removeQuestion: 'Remove the offline copy?',
    removeMessage: '“{{title}}” stays in its folder, but will need a connection to open.',
    remove: 'Remove',
    keep: 'Keep offline',
    keepFolder: 'Keep folder offline',
    keepFolderQuestion: 'Keep this folder offline?',
    keepFolderMessage_one:
      'It has {{count}} document of {{size}}, counting the folders inside it. New and changed documents will download by themselves. Forms always work offline.',
    keepFolderMessage_other:
      'It has {{count, number}} documents, {{size}} in all, counting the folders inside it. New and changed documents will download by themselves. Forms always work offline.',
    removeFolder: 'Stop keeping offline',
    removeFolderQuestion: 'Remove the offline copies?',
    removeFolderMessage:
      'The documents in this folder, and in the folders inside it, will need a connection to open.',
    olderVersion: 'This is an older version. The current one is not on this device yet.',
    olderToSign: 'This is an older version. You can sign once the current one has downloaded.',
    notHereTitle: 'This document is not on this device',
    notHereMessage:
      'It will download when you have a connection, and from then on open without one.',
    tryAgain: 'Try again',
    goneTitle: 'This document is not here',
    goneMessage: 'It may have been archived, or may not have reached this device yet.',
  },
});
