export { useAllTemplates, useTemplates } from './data';
export { FormAnswers } from './form-answers';
export { FormFields } from './form-fields';
export type { FieldState, FormFiles, FormState } from './form-state';
