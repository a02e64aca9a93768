import { languageOffline } from './core/language-choice';
import { actionsOffline } from './features/actions/offline';
import { assetsOffline } from './features/assets/offline';
import { Sessions } from './features/auth';
import { certificatesOffline } from './features/certificates/offline';
import { documentsOffline } from './features/documents/offline';
import { loneWorkerOffline } from './features/lone-worker/offline';
import { qrOffline } from './features/qualifications/qr/offline';
import { remindersOffline } from './features/qualifications/reminders/offline';
import { submissionsOffline } from './features/submissions/offline';
import { trainingOffline } from './features/training/offline';
import { runInBackground } from './platform/background-task';

/** Shared by the screens and the background task, so that one store and one outbox serve both. */
export const sessions = new Sessions([
  languageOffline,
  documentsOffline,
  submissionsOffline,
  certificatesOffline,
  trainingOffline,
  loneWorkerOffline,
  remindersOffline,
  qrOffline,
  assetsOffline,
  actionsOffline,
]);

runInBackground(() => sessions.syncNow());
