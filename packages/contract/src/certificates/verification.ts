import { z } from 'zod';
import { endpoint, supervisors } from '../core/endpoint';
import { idParams, pageOf, pageQuery, text } from '../core/schemas';
import { certificateSchema } from './certificates';

export const listCertificatesToVerify = endpoint({
  method: 'GET',
  path: '/certificates/to-verify',
  summary: "The self-reported certificates of the caller's people, longest waiting first",
  access: supervisors,
  query: pageQuery,
  response: pageOf(certificateSchema),
});

/** The revision that the verifier saw. A verdict on any but the current one is a 409. */
const seen = z.object({ revision: z.int() });

export const verifyCertificate = endpoint({
  method: 'POST',
  path: '/certificates/:id/verify',
  summary: "Vouch for one revision of someone else's certificate",
  access: supervisors,
  params: idParams,
  body: seen,
  response: certificateSchema,
});

export const rejectCertificate = endpoint({
  method: 'POST',
  path: '/certificates/:id/reject',
  summary: "Reject one revision of someone else's certificate, with a reason that they will read",
  access: supervisors,
  params: idParams,
  body: seen.extend({ reason: text(500).trim().min(1) }),
  response: certificateSchema,
});
