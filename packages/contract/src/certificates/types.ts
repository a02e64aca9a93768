import { spellingKey } from '@safety/domain';
import { z } from 'zod';
import { admins, endpoint, everyone } from '../core/endpoint';
import { feed } from '../core/feed';
import { saying } from '../core/problems';
import { id, idParams, label, pageOf, pageQuery } from '../core/schemas';

const certificateTypeSchema = z.object({
  id,
  name: z.string(),
  /** Other names that mean this type. */
  spellings: z.array(z.string()),
  topic: z.string().nullable(),
  /** How long one usually lasts. Null is for ever. */
  validMonths: z.int().nullable(),
  /** No longer offered as a choice. Certificates go on having it. */
  retired: z.boolean(),
});
export type CertificateType = z.infer<typeof certificateTypeSchema>;

export const certificateTypesFeed = feed('certificateTypes', certificateTypeSchema);

const spelling = label.refine(
  (name) => spellingKey(name) !== '',
  saying('Use a letter or a digit.'),
);

export const putCertificateType = endpoint({
  method: 'PUT',
  path: '/certificate-types/:id',
  summary: 'Create, change or retire a type. Every certificate that is spelled like it gets it',
  access: admins,
  params: idParams,
  body: z.object({
    name: spelling,
    spellings: z.array(spelling).max(100).default([]),
    topic: label.nullable().default(null),
    validMonths: z.int(saying('Enter a whole number.')).min(1).max(600).nullable().default(null),
    retired: z.boolean().default(false),
  }),
  response: certificateTypeSchema,
});

export const listUntypedNames = endpoint({
  method: 'GET',
  path: '/certificate-names',
  summary: 'The 200 commonest names of certificates that have no type, on one page',
  access: admins,
  response: pageOf(z.object({ name: z.string(), count: z.int() })),
});

export const listCertificateTypes = endpoint({
  method: 'GET',
  path: '/certificate-types',
  summary: "The organization's certificate types, by name",
  access: everyone,
  query: pageQuery,
  response: pageOf(certificateTypeSchema),
});
