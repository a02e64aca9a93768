export { TrainingDue } from './training-list';
