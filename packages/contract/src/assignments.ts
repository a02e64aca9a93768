export * from './assignments/assigning';
export * from './assignments/progress';
