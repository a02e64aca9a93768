export * from './reports/dossiers';
export * from './reports/exports';
export * from './reports/history';
export * from './reports/overview';
