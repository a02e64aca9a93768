export * from './auth/offline-age';
export * from './certificates/status';
export * from './organization/plan';
export * from './time/calendar';
export * from './time/instants';
