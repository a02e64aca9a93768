import type { Feature } from '../../core/feature';
import { startTimers } from '../../core/timers';
import { loneWorkerAlert } from './alert-kind';
import { sessionSource } from './queries';
import { routes } from './routes';
import { sweepTimer } from './sweep';

export { filterSessions, readEvents as readLoneEvents } from './queries';
export { sweep } from './sweep';

export const loneWorker: Feature = {
  routes,
  feeds: [sessionSource],
  alertKinds: [loneWorkerAlert],
  start: (services) => Promise.resolve(startTimers(services, 2, [sweepTimer])),
  erase: {
    loneSessions: ({ db }, { userId }) =>
      db
        .updateTable('loneSessions')
        .set({ note: '', lastLocation: null })
        .where('userId', '=', userId)
        .execute(),
    loneEvents: 'kept',
  },
};
