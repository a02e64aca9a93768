export { useTemplates } from './data';
