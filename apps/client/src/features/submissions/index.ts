export { DraftsToContinue, FailedSubmissions } from './sections';
export { FormsToFillIn, StartFormButton } from './start-form';
