import { jobTitleKey, QUALIFICATION_KINDS } from '@safety/domain';
import { z } from 'zod';
import { admins, endpoint } from '../core/endpoint';
import { feed } from '../core/feed';
import { saying } from '../core/problems';
import { done, id, idParams, label } from '../core/schemas';
import { qualificationSchema } from './readiness';

const requirementSchema = qualificationSchema.extend({
  id,
  /** With neither a job title nor a site, it is for everyone. */
  jobTitle: z.string().nullable(),
  siteId: id.nullable(),
  /** Of a course's pass. */
  validMonths: z.int().nullable(),
  /** Of a procedure. */
  revision: z.int().nullable(),
});
export type Requirement = z.infer<typeof requirementSchema>;

export const requirementsFeed = feed('requirements', requirementSchema);

export const requiredJobTitle = label.refine(
  (title) => jobTitleKey(title) !== '',
  saying('Enter a job title.'),
);

export const putRequirement = endpoint({
  method: 'PUT',
  path: '/requirements/:id',
  summary:
    'Require a certificate type, course or procedure of everyone, a job title or a site. A course or procedure is assigned to them',
  access: admins,
  params: idParams,
  body: z
    .object({
      kind: z.enum(QUALIFICATION_KINDS),
      targetId: id,
      jobTitle: requiredJobTitle.nullable().default(null),
      siteId: id.nullable().default(null),
    })
    .refine(({ jobTitle, siteId }) => jobTitle === null || siteId === null, {
      path: ['siteId'],
      error: saying('Give a job title or a site, not both.'),
    }),
  response: requirementSchema,
});
export type RequirementWrite = z.output<typeof putRequirement.body>;

export const deleteRequirement = endpoint({
  method: 'DELETE',
  path: '/requirements/:id',
  summary: 'Remove a requirement. What it has assigned stays assigned',
  access: admins,
  params: idParams,
  response: done,
});
