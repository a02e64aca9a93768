import { z } from 'zod';
import { endpoint, everyone } from '../core/endpoint';
import { feed, rowVersion } from '../core/feed';
import { saying } from '../core/problems';
import {
  calendarDate,
  id,
  idParams,
  instant,
  label,
  pageOf,
  pageQuery,
  text,
} from '../core/schemas';

export const certificateSchema = z.object({
  id,
  userId: id,
  name: z.string(),
  /** Empty, like a null `issuedOn`, when it was imported without one. */
  issuer: z.string(),
  issuedOn: calendarDate.nullable(),
  expiresOn: calendarDate.nullable(),
  fileKey: id.nullable(),
  /** Follows from the name. */
  typeId: id.nullable(),
  /** Moves on with each change of content and each rejection. */
  revision: z.int(),
  /** Null while the certificate is self-reported or rejected. */
  verifiedAt: instant.nullable(),
  verifiedBy: id.nullable(),
  rejectedAt: instant.nullable(),
  rejectedBy: id.nullable(),
  rejectionReason: z.string().nullable(),
  /** The verified renewal that has taken its place. */
  supersededBy: id.nullable(),
  updatedAt: instant,
  deleted: z.boolean(),
  rowVersion,
});
export type Certificate = z.infer<typeof certificateSchema>;

export const certificatesFeed = feed('certificates', certificateSchema);

const detailsSchema = z
  .object({
    name: label,
    issuer: text(200).trim(),
    issuedOn: calendarDate.nullable(),
    expiresOn: calendarDate.nullable().default(null),
    fileKey: id.nullable().default(null),
  })
  .refine(({ issuedOn, expiresOn }) => !issuedOn || !expiresOn || expiresOn >= issuedOn, {
    path: ['expiresOn'],
    error: saying('The expiry date cannot be before the issue date.'),
  });
export type CertificateDetails = z.output<typeof detailsSchema>;

/**
 * What a person types, for the editor and the server alike. The issuer and the issue date may
 * stay blank only where an import left them so.
 */
export function certificateDetailsSchema(
  stored?: Pick<Certificate, 'issuer' | 'issuedOn'>,
): z.ZodType<CertificateDetails> {
  const { issuer, issuedOn } = detailsSchema.shape;
  return detailsSchema.safeExtend({
    issuer: stored?.issuer === '' ? issuer : label,
    issuedOn: stored?.issuedOn === null ? issuedOn : calendarDate,
  });
}

export const putCertificate = endpoint({
  method: 'PUT',
  path: '/certificates/:id',
  summary:
    'Create, change or delete a certificate. The latest updatedAt wins. One that a supervisor or admin creates for someone else is verified; their change is only with verifies',
  access: everyone,
  params: idParams,
  body: detailsSchema.safeExtend({
    updatedAt: instant,
    deleted: z.boolean().default(false),
    /** Whose a new one is. The caller's, if left out. */
    userId: id.optional(),
    /** Vouches for a change to someone else's, by naming the revision that it was made from. */
    verifies: z.int().optional(),
  }),
  response: certificateSchema,
});
export type CertificateWrite = z.output<typeof putCertificate.body>;

export const getCertificate = endpoint({
  method: 'GET',
  path: '/certificates/:id',
  summary: 'One certificate',
  access: everyone,
  params: idParams,
  response: certificateSchema,
});

export const listCertificates = endpoint({
  method: 'GET',
  path: '/certificates',
  summary: 'The certificates that the caller may read, by name',
  access: everyone,
  query: pageQuery.extend({
    userId: id.optional(),
    only: z.enum(['current', 'superseded']).optional(),
  }),
  response: pageOf(certificateSchema),
});
