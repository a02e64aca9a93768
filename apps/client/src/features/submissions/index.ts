export { newFormHref, submissionHref } from './addresses';
export { useSyncedForms, useUnsentForms } from './data';
export { DraftsToContinue, FailedSubmissions } from './sections';
export { FormsToFillIn, StartFormButton } from './start-form';
