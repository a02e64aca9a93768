export * from './content';
export * from './inspection';
export * from './label';
export * from './listing';
export * from './operator';
export * from './tree';
