export { AlertBanner } from './alert-banner';
export { NotificationsNotice, useNotifications } from './notifications';
export type { KindParts } from './alert-detail';
