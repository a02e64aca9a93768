import { z } from 'zod';
import { admins, endpoint, ROLES } from './core/endpoint';
import { feed } from './core/feed';
import { id, idParams, label } from './core/schemas';

export const emailAddress = z.string().trim().toLowerCase().max(254).check(z.email());

export const userSchema = z.object({
  id,
  orgId: id,
  name: z.string(),
  email: z.string().nullable(),
  role: z.enum(ROLES),
});
export type User = z.infer<typeof userSchema>;

/** The signed-in person's own record. */
export const accountFeed = feed('account', userSchema);

export const createUser = endpoint({
  method: 'POST',
  path: '/users',
  summary: 'Add a person. One who has an e-mail address is mailed an invitation',
  access: admins,
  body: z.object({
    name: label,
    email: emailAddress.nullable().default(null),
    role: z.enum(ROLES),
  }),
  response: userSchema,
});
export type NewUser = z.output<typeof createUser.body>;

const teamSchema = z.object({
  id,
  orgId: id,
  name: z.string(),
  supervisorId: id,
  memberIds: z.array(id),
});
export type Team = z.infer<typeof teamSchema>;

export const putTeam = endpoint({
  method: 'PUT',
  path: '/teams/:id',
  summary: 'Create or change a team',
  access: admins,
  params: idParams,
  body: z.object({ name: label, supervisorId: id, memberIds: z.array(id).max(10_000) }),
  response: teamSchema,
});
