export { signingHref } from './addresses';
export { useDocuments, useSignOffs } from './sign-offs';
export { DocumentsToSign } from './signing/documents-to-sign';
