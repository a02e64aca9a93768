export * from './templates/drafts';
export * from './templates/fields';
export * from './templates/versions';
