import type { Feature } from '../../core/feature';
import { startTimers } from '../../core/timers';
import { channelsOf } from './channels';
import { deliveryTimer } from './deliver';
import { receiptTimers } from './receipts';
import { reminderTimer } from './remind';
import { routes } from './routes';

export { alertedAbout, readableAlerts, readEvents as readAlertEvents, withTitle } from './queries';
export { passOn, raiseAgain, raiseAlerts, lockAlertsAbout } from './raise';
export { closeAlertsAbout } from './respond';
export { isReachable, respondersOf } from './responders';

export const alerts: Feature = {
  routes,
  start: (services) =>
    Promise.resolve(
      startTimers(services, 2, [
        reminderTimer,
        ...channelsOf(services.senders).map(deliveryTimer),
        ...receiptTimers(services.senders.push),
      ]),
    ),
  erase: {
    alerts: ({ db, orgId }, { userId }) =>
      db
        .updateTable('alerts')
        .set({ closingNote: '' })
        .where((eb) => eb.and({ orgId, subjectId: userId }))
        .execute(),
    pushTokens: ({ db }, { userId }) =>
      db.deleteFrom('pushTokens').where('userId', '=', userId).execute(),
    alertRecipients: 'kept',
    alertEvents: 'kept',
    alertDeliveries: 'kept',
  },
};
