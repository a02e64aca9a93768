export { fileHref, newFormHref, submissionHref } from './addresses';
export { useSyncedForms, useUnsentForms, type SentForm } from './data';
export { DraftsToContinue, FailedSubmissions } from './sections';
export { FormsToFillIn, StartFormButton, useHasForms } from './start-form';
