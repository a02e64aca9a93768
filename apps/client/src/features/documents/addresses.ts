export const documentHref = (id: string): string => `/folders/documents/${id}`;

/** Opens the document for this person to sign on this device, whether or not they were asked. */
export const signingHref = (id: string, userId: string): string =>
  `${documentHref(id)}?signer=${userId}`;
