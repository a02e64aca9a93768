export * from './auth/offline-age';
export * from './certificates/status';
export * from './forms';
export * from './organization/plan';
export * from './text/search';
export * from './time/calendar';
export * from './time/instants';
