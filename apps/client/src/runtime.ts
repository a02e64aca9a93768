import { Sessions } from './features/auth';
import { certificatesOffline } from './features/certificates';
import { runInBackground } from './platform/background-task';

/** Shared by the screens and the background task, so that one store and one outbox serve both. */
// prettier-ignore
export const sessions = new Sessions([
  certificatesOffline,
]);

runInBackground(() => sessions.syncNow());
