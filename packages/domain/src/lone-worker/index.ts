export * from './deadline';
export * from './position';
export * from './watch';
