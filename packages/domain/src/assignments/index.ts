export * from './duties';
export * from './owed';
export * from './periods';
