export * from './content';
export * from './inspection';
export * from './label';
export * from './operator';
export * from './tree';
