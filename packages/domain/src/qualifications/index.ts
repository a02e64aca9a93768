export * from './audience';
export * from './readiness';
export * from './standing';
