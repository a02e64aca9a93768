export * from './documents/documents';
export * from './documents/signing';
