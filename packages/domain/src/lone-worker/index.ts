export * from './deadline';
export * from './position';
export * from './standing';
export * from './watch';
