export { AttemptHistory } from './attempt-history';
export { useCourses, useTrainingOf } from './data';
export { TrainingDue } from './training-list';
