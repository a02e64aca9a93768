import { defineStrings } from '../../../ui';

export const useStrings = defineStrings('dossiers', {
  pdf: 'PDF',
  trainingPdf: 'Training record as PDF',
  trainingRecord: 'Training record',
  loneSession: 'Lone-worker session',

  pack: 'Audit pack',
  packIntro: 'One zip with a PDF of each record, its source files, and an index.',
  mine: 'My records',
  mineIntro:
    'Your training record, the forms you submitted, the procedures you signed, your lone-worker sessions and corrective actions, and the assets you took out of service, in one zip.',
  getMine: 'Download my records',

  whose: 'Whose records',
  all: 'Everyone',
  myTeams: 'Me and my teams',
  people: 'People or teams',
  site: 'A site',
  teamsHint: 'Those who are on the team today.',
  siteLabel: 'Site',
  siteHint: 'Its forms and actions, and the people who are based there or signed a form there.',
  from: 'From',
  to: 'To',

  holds: 'What it holds',
  training: 'Training records',
  submissions: 'Forms',
  procedures: 'Signed procedures',
  sessions: 'Lone-worker sessions',
  actions: 'Corrective actions',
  stops: 'Times out of service',
  sourceFiles: 'Source files',
  records_one: '{{count}} record',
  records_other: '{{count}} records',
  tooLarge: 'Too much for one pack',
  over_records: 'The limit is {{records}} records. Choose a shorter period or fewer people.',
  over_files: 'The limit is {{files}} source files. Choose a shorter period or fewer people.',
  over_bytes: 'The limit is {{size}} of source files. Choose a shorter period or fewer people.',

  download: 'Download zip',
  stop: 'Stop',
  starting: 'Starting. Keep this screen open.',
  progress: '{{done}} of {{records}} records, {{size}}. Keep this screen open.',
  stopped: 'Stopped. Nothing was saved.',
  brokeOff:
    'The pack did not arrive whole, so nothing was saved. Check your connection and try again.',
  whole: 'The pack is downloaded, and every file was read.',
  unconfirmed:
    'The pack is downloaded. Open “About this pack” in it to see whether anything is missing.',
  problems_one:
    'The pack is downloaded, but {{count}} file is missing or damaged. Index.csv names it.',
  problems_other:
    'The pack is downloaded, but {{count}} files are missing or damaged. Index.csv names them.',
});
