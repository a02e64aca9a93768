export { useAllTemplates, useTemplateOptions, useTemplates } from './data';
export { FormAnswers } from './form-answers';
export { FormFields } from './form-fields';
export { FormPreview } from './form-preview';
export { FormState } from './form-state';
export type { FormFiles } from './fields/field-view';
