export * from './check-suggestions';
export * from './offers';
