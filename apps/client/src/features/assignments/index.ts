export { AssignedForms } from './assigned-forms';
