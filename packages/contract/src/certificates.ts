import { z } from 'zod';
import { endpoint, everyone } from './core/endpoint';
import { feed, rowVersion } from './core/feed';
import { calendarDate, id, idParams, instant, label, pageOf, pageQuery } from './core/schemas';

const certificateSchema = z.object({
  id,
  userId: id,
  name: z.string(),
  issuer: z.string(),
  issuedOn: calendarDate,
  expiresOn: calendarDate.nullable(),
  fileKey: id.nullable(),
  /** Null while the certificate is self-reported. */
  verifiedAt: instant.nullable(),
  updatedAt: instant,
  deleted: z.boolean(),
  rowVersion,
});
export type Certificate = z.infer<typeof certificateSchema>;

export const certificatesFeed = feed('certificates', certificateSchema);

/** What a person types. The editor and the server check it with the same rules. */
export const certificateDetailsSchema = z
  .object({
    name: label,
    issuer: label,
    issuedOn: calendarDate,
    expiresOn: calendarDate.nullable().default(null),
    fileKey: id.nullable().default(null),
  })
  .refine(({ issuedOn, expiresOn }) => expiresOn === null || expiresOn >= issuedOn, {
    path: ['expiresOn'],
    error: 'The expiry date cannot be before the issue date.',
  });
export type CertificateDetails = z.output<typeof certificateDetailsSchema>;

export const putCertificate = endpoint({
  method: 'PUT',
  path: '/certificates/:id',
  summary: "Create, change or delete one of the caller's certificates. The latest updatedAt wins",
  access: everyone,
  params: idParams,
  body: certificateDetailsSchema.safeExtend({
    updatedAt: instant,
    deleted: z.boolean().default(false),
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
  query: pageQuery.extend({ userId: id.optional() }),
  response: pageOf(certificateSchema),
});
