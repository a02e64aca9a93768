import { canonicalTimeZone } from '@safety/domain';
import { z } from 'zod';
import { admins, endpoint, everyone } from './core/endpoint';
import { feed, rowVersion } from './core/feed';
import { saying } from './core/problems';
import { id, idParams, label, pageOf } from './core/schemas';

const timeZone = z
  .string()
  .overwrite((name) => canonicalTimeZone(name) ?? name)
  .refine(
    (name) => canonicalTimeZone(name) !== null,
    saying('Name a time zone, such as America/Vancouver.'),
  );

const planSchema = z.object({ plan: z.enum(['free', 'pro']), planActive: z.boolean() });

export const newOrganizationSchema = z.object({
  name: label,
  timeZone,
  plan: planSchema.shape.plan,
});
export type NewOrganization = z.infer<typeof newOrganizationSchema>;

const organizationSchema = z.object({
  id,
  name: z.string(),
  timeZone: z.string(),
  /** Its admins' Home still shows the first steps. */
  firstStepsOpen: z.boolean(),
  rowVersion,
});
export type Organization = z.infer<typeof organizationSchema>;

export const organizationFeed = feed('organization', organizationSchema);

export const putOrganization = endpoint({
  method: 'PUT',
  path: '/org',
  summary: "Set the organization's name and time zone",
  access: admins,
  body: z.object({ name: label, timeZone }),
  response: organizationSchema,
});

export const listTimeZones = endpoint({
  method: 'GET',
  path: '/time-zones',
  summary: "The time zones to choose from, on one page. A phone's runtime cannot list them",
  access: admins,
  response: pageOf(z.string()),
});

const siteSchema = z.object({
  id,
  name: z.string(),
  /** No longer offered as a choice. */
  closed: z.boolean(),
});
export type Site = z.infer<typeof siteSchema>;

export const sitesFeed = feed('sites', siteSchema);

export const putSite = endpoint({
  method: 'PUT',
  path: '/sites/:id',
  summary: 'Create, rename, close or reopen a site',
  access: admins,
  params: idParams,
  body: z.object({ name: label, closed: z.boolean().default(false) }),
  response: siteSchema,
});

export const getPlan = endpoint({
  method: 'GET',
  path: '/org/plan',
  summary: "The organization's plan",
  access: everyone,
  response: planSchema,
});

export const putPlan = endpoint({
  method: 'PUT',
  path: '/org/plan',
  summary: "Set the organization's plan",
  access: admins,
  body: planSchema,
  response: planSchema,
});
