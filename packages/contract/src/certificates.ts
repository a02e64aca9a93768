export * from './certificates/certificates';
export * from './certificates/types';
export * from './certificates/verification';
