export { signingHref } from './addresses';
export { useDocuments, useSignOffs } from './sign-offs';
export const DocumentsToSign = (): null => null;
