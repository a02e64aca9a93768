export * from './core/client';
export * from './core/endpoint';
export * from './core/errors';
export * from './core/feed';
export * from './core/files';
export * from './core/health';
export * from './core/problems';
export * from './core/schemas';

export * from './auth';
export * from './certificates';
export * from './organization';
export * from './people';
export * from './documents';
export * from './folders';
export * from './privacy';
export * from './submissions';
export * from './templates';
