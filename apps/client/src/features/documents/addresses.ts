export const documentHref = (id: string): string => `/folders/documents/${id}`;
export const detailsHref = (id: string): string => `${documentHref(id)}/details`;
export const reviseHref = (id: string): string => `${documentHref(id)}/revise`;
export const askHref = (id: string): string => `${documentHref(id)}/ask`;

/** Opens the document for this person to sign on this device, whether or not they were asked. */
export const signingHref = (id: string, userId: string): string =>
  `${documentHref(id)}?signer=${userId}`;
