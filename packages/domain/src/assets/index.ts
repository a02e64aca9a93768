export * from './content';
export * from './label';
export * from './tree';
