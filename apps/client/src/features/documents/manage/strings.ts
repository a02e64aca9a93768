import { defineStrings } from '../../../ui';

export const useManageStrings = defineStrings('document-management', {
  details: 'Revisions and signatures',
  archiveMessage:
    'It leaves workers’ devices, and nobody is asked to sign it. Its revisions and signatures stay, and you can restore it. If it is required of anyone, it stays required until you remove it under Requirements.',

  uploadTitle: 'Upload document',
  file: 'File',
  fileHint: 'A PDF, JPEG, PNG or WebP of up to 100 MB.',
  chooseFile: 'Choose file',
  tooLarge: 'The file is over the limit of 100 MB.',
  wrongType: 'This file is not a PDF, JPEG, PNG or WebP. Save it as a PDF and choose that.',
  title: 'Title',
  titleHint: 'Leave it empty to use the file’s name.',
  kind: 'Type',
  procedure: 'Procedure',
  other: 'Other document',
  folder: 'Folder',
  publish: 'Publish',
  published: 'Revision {{revision}} is published.',

  revise: 'New revision',
  reviseTitle: 'Publish revision {{revision}}',
  note: 'What changed',
  noteHint:
    'Readers see this. Everyone who is asked to sign will be asked again. Those of whom it is required are Not ready until they sign.',
  meanwhile: 'Revision {{revision}} was published while this was open',

  ask: 'Ask to sign',
  askTitle: 'Ask to read and sign',
  askSubtitle: '{{title}}, revision {{revision}}',
  askMessage:
    'It shows on their Home until they sign, and again for each new revision. Whoever has signed this revision is not asked again.',
  teamsHint: 'Everyone on the team, and anyone who joins it later.',
  asked: 'They have been asked to sign.',
});
