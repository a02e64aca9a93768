import { z } from 'zod';
import { admins, endpoint, everyone, supervisors } from '../core/endpoint';
import { feed, rowVersion } from '../core/feed';
import { done, id, idParams, instant, pageOf, pageQuery, text } from '../core/schemas';
import { someoneChosen } from '../people';
import { revisionNumber } from './documents';

const signOffSchema = z.object({
  id,
  documentId: id,
  userId: id,
  /** By name or as one of a team. It holds for each new revision until it is withdrawn. */
  asked: z.boolean(),
  /** The highest revision that they have signed, and when. */
  signedRevision: revisionNumber.nullable(),
  signedAt: instant.nullable(),
  rowVersion,
});
/** Where one person stands with one document. */
export type SignOff = z.infer<typeof signOffSchema>;

export const signOffsFeed = feed('signOffs', signOffSchema);

const ids = z.array(id).max(10_000).default([]);
const signersSchema = z.object({ userIds: ids, teamIds: ids });
export type DocumentSigners = z.output<typeof signersSchema>;

export const requestSignatures = endpoint({
  method: 'POST',
  path: '/documents/:id/requests',
  summary: 'Ask people, and the present and future members of teams, to read and sign a document',
  access: admins,
  params: idParams,
  body: signersSchema.check(someoneChosen),
  response: done,
});

export const withdrawSignatureRequests = endpoint({
  method: 'POST',
  path: '/documents/:id/requests/withdraw',
  summary: 'Stop asking these people by name, these teams, or everyone. Signatures stay',
  access: admins,
  params: idParams,
  body: signersSchema.extend({ everyone: z.boolean().default(false) }),
  response: done,
});

export const signDocument = endpoint({
  method: 'POST',
  path: '/documents/:id/signatures',
  summary:
    "Sign the revision that was read. With userId, a supervisor or admin hands in another person's signature",
  access: everyone,
  params: idParams,
  body: z.object({
    revision: revisionNumber,
    userId: id.optional(),
    fileKey: id,
    signedAt: instant,
  }),
  response: signOffSchema,
});
export type SignatureWrite = z.output<typeof signDocument.body>;

export const getSigningProgress = endpoint({
  method: 'GET',
  path: '/documents/:id/progress',
  summary:
    'How many have signed and have yet to, among the people whose records the caller may read',
  access: supervisors,
  params: idParams,
  response: z.object({
    /** Active people who are asked, and those of them who have not signed the current revision. */
    asked: z.int(),
    owing: z.int(),
    teamIds: z.array(id),
    signatures: z.array(z.object({ revision: revisionNumber, count: z.int() })),
  }),
});
export type SigningProgress = z.infer<typeof getSigningProgress.response>;

const person = z.object({
  id,
  name: z.string(),
  jobTitle: z.string().nullable(),
  askedByName: z.boolean(),
  askedByTeam: z.boolean(),
});
const peopleQuery = pageQuery.extend({ search: text(200).optional() });

const owingSchema = person.extend({
  canSignIn: z.boolean(),
  signedRevision: revisionNumber.nullable(),
});
export type OwedSignature = z.infer<typeof owingSchema>;

export const listOwedSignatures = endpoint({
  method: 'GET',
  path: '/documents/:id/owing',
  summary: 'Who has yet to sign the current revision, by name',
  access: supervisors,
  params: idParams,
  query: peopleQuery,
  response: pageOf(owingSchema),
});

const signatureSchema = person.extend({
  revision: revisionNumber,
  collectedBy: id.nullable(),
  /** Null once the signer has been made anonymous. */
  fileKey: id.nullable(),
  signedAt: instant,
  receivedAt: instant,
});
export type DocumentSignature = z.infer<typeof signatureSchema>;

export const listDocumentSignatures = endpoint({
  method: 'GET',
  path: '/documents/:id/signatures',
  summary: 'Who has signed one revision, by name, each with their signature',
  access: supervisors,
  params: idParams,
  query: peopleQuery.extend({ revision: z.coerce.number<number>().pipe(revisionNumber) }),
  response: pageOf(signatureSchema),
});
