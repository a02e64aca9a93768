export { SubmissionList as default } from '../../../features/submissions/submission-list';
