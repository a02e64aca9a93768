export { signingHref } from './addresses';
export { useDocuments, useSignOffs } from './sign-offs';
export { DocumentsToSign, SigningNotes } from './signing/documents-to-sign';
