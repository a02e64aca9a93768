export * from './duties';
export * from './periods';
