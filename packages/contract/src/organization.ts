import { canonicalTimeZone } from '@safety/domain';
import { z } from 'zod';
import { admins, endpoint, everyone } from './core/endpoint';
import { feed } from './core/feed';
import { id, label } from './core/schemas';

const timeZone = z
  .string()
  .overwrite((name) => canonicalTimeZone(name) ?? name)
  .refine(
    (name) => canonicalTimeZone(name) !== null,
    'Name a time zone, such as America/Vancouver.',
  );

const planSchema = z.object({ plan: z.enum(['free', 'pro']), planActive: z.boolean() });

export const newOrganizationSchema = z.object({
  name: label,
  timeZone,
  plan: planSchema.shape.plan,
});
export type NewOrganization = z.infer<typeof newOrganizationSchema>;

const organizationSchema = z.object({ id, name: z.string(), timeZone: z.string() });
export type Organization = z.infer<typeof organizationSchema>;

export const organizationFeed = feed('organization', organizationSchema);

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
