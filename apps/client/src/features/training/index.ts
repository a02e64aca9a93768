export { AttemptHistory } from './attempt-history';
export { useCourses, useDescribed, useTrainingOf } from './data';
export type { RequiredItem } from './topic';
export { TrainingDue } from './training-list';
export { TrainingBadges, useTrainingListing } from './training-status';
