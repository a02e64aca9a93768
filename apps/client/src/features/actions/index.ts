export { MyActions } from './my-actions';
export { RelatedActions } from './related-actions';
