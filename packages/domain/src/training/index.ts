export * from './attempts';
export * from './course-package';
export * from './item-result';
export * from './pass';
export * from './progress';
