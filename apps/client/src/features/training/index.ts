export { AttemptHistory } from './attempt-history';
export { useCourses, useTrainingOf } from './data';
export type { RequiredItem } from './topic';
export { TrainingDue } from './training-list';
