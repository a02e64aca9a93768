export * from './history';
export * from './overview';
