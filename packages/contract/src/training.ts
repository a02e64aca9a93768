export * from './training/attempts';
export * from './training/courses';
export * from './training/enrollments';
export * from './training/player';
