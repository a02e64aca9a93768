/** What a verifier vouches for. Changing any of it makes a new revision, which nobody has checked. */
const CONTENT = ['name', 'issuer', 'issuedOn', 'expiresOn', 'fileKey', 'deleted'] as const;

type Content = Record<(typeof CONTENT)[number], unknown>;

export const sameCertificate = (a: Content, b: Content): boolean =>
  CONTENT.every((key) => a[key] === b[key]);
