export * from './reports/dossiers';
export * from './reports/exports';
export * from './reports/oversight';
