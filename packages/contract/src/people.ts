import { isPhoneNumber } from '@safety/domain';
import { LANGUAGES } from '@safety/language';
import { z } from 'zod';
import { admins, endpoint, everyone, ROLES } from './core/endpoint';
import { feed } from './core/feed';
import { saying } from './core/problems';
import { done, id, idParams, label, pageOf, pageQuery, text } from './core/schemas';

export const emailAddress = z.string().trim().toLowerCase().max(254).check(z.email());

const phoneNumber = text(40).refine(
  isPhoneNumber,
  saying('Enter a phone number, such as +1 604 555 0100.'),
);

/** A field that is left blank has no value. */
function orBlank(schema: z.ZodString): z.ZodType<string | null, string | null> {
  return z
    .string()
    .nullable()
    .overwrite((value) => (value?.trim() ? value.trim() : null))
    .pipe(schema.nullable());
}

export const userSchema = z.object({
  id,
  orgId: id,
  name: z.string(),
  email: z.string().nullable(),
  role: z.enum(ROLES),
  /** The photo's path on this server. Like any file, it is fetched with a session token. */
  photoUrl: z.string().nullable(),
  photoKey: id.nullable(),
  mfaEnabled: z.boolean(),
  active: z.boolean(),
  /** An erasure has taken their name off their records. */
  anonymous: z.boolean(),
  phone: z.string().nullable(),
  jobTitle: z.string().nullable(),
  employeeNumber: z.string().nullable(),
  siteId: id.nullable(),
  /** That of their mails. Unless it is chosen, it follows the device that they last used. */
  language: z.enum(LANGUAGES),
  /** The app too is in `language`, on each of their devices. */
  languageChosen: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

/** The signed-in person's own record. */
export const accountFeed = feed('account', userSchema);

const OPEN_TO_ALL = { id: true, name: true, jobTitle: true, photoKey: true, active: true } as const;

const directoryEntrySchema = userSchema.pick(OPEN_TO_ALL);
export type DirectoryEntry = z.infer<typeof directoryEntrySchema>;

/** Everyone in the organization. Those who are deactivated stay, since records name them. */
export const directoryFeed = feed('directory', directoryEntrySchema);

const memberSchema = userSchema.omit({ mfaEnabled: true, language: true, languageChosen: true });
export type Member = z.infer<typeof memberSchema>;

/** The people whose records a device holds: its user, and the teams that they supervise. */
export const membersFeed = feed('members', memberSchema);

export const personDetailsSchema = z.object({
  name: label,
  email: orBlank(emailAddress).optional(),
  role: z.enum(ROLES),
  phone: orBlank(phoneNumber).optional(),
  jobTitle: orBlank(label).optional(),
  employeeNumber: orBlank(text(50)).optional(),
  siteId: id.nullable().optional(),
  photoKey: id.nullable().optional(),
  language: z.enum(LANGUAGES).optional(),
});
export type NewUser = z.output<typeof personDetailsSchema>;

/** All the teams that they are to be on. */
const teamIds = z.array(id).max(1000).optional();

export const createUser = endpoint({
  method: 'POST',
  path: '/users',
  summary: 'Add a person. One who has an e-mail address is mailed an invitation',
  access: admins,
  body: personDetailsSchema.extend({ teamIds }),
  response: userSchema,
});

const userChangesSchema = personDetailsSchema
  .extend({ active: z.boolean(), languageChosen: z.boolean() })
  .partial();
export type UserChanges = z.output<typeof userChangesSchema>;

export const updateUser = endpoint({
  method: 'PUT',
  path: '/users/:id',
  summary: 'Change, deactivate or reactivate a person. A field that is left out stays as it is',
  access: admins,
  params: idParams,
  body: userChangesSchema.extend({ teamIds }),
  response: userSchema,
});

export const updateProfile = endpoint({
  method: 'PUT',
  path: '/profile',
  summary: "Change the caller's own phone number, photo or language",
  access: everyone,
  body: userChangesSchema.pick({
    phone: true,
    photoKey: true,
    language: true,
    languageChosen: true,
  }),
  response: userSchema,
});

export const getUser = endpoint({
  method: 'GET',
  path: '/users/:id',
  summary: 'One person',
  access: admins,
  params: idParams,
  response: userSchema,
});

export const listUsers = endpoint({
  method: 'GET',
  path: '/users',
  summary: 'People by name. A search looks in name, address, job title and employee number',
  access: admins,
  query: pageQuery.extend({
    search: text(200).optional(),
    status: z.enum(['active', 'deactivated']).optional(),
    role: z.enum(ROLES).optional(),
    siteId: id.optional(),
  }),
  response: pageOf(userSchema),
});

const teamSchema = z.object({
  id,
  orgId: id,
  name: z.string(),
  /** Null from when its supervisor is demoted or deactivated until another is chosen. */
  supervisorId: id.nullable(),
  memberIds: z.array(id),
});
export type Team = z.infer<typeof teamSchema>;

/** The teams that a person supervises or is on. An admin has them all. */
export const teamsFeed = feed('teams', teamSchema);

export const putTeam = endpoint({
  method: 'PUT',
  path: '/teams/:id',
  summary: 'Create or change a team',
  access: admins,
  params: idParams,
  body: z.object({ name: label, supervisorId: id, memberIds: z.array(id).max(10_000) }),
  response: teamSchema,
});

export const deleteTeam = endpoint({
  method: 'DELETE',
  path: '/teams/:id',
  summary: 'Delete a team. Its people and their records stay',
  access: admins,
  params: idParams,
  response: done,
});

export const listSupervisors = endpoint({
  method: 'GET',
  path: '/supervisors',
  summary: 'Everyone who can be given a team, on one page',
  access: admins,
  response: pageOf(directoryEntrySchema),
});

/** A check of a choice of people and teams. */
export const someoneChosen = z.refine<{ userIds: string[]; teamIds: string[] }>(
  ({ userIds, teamIds }) => userIds.length + teamIds.length > 0,
  { path: ['userIds'], error: saying('Choose at least one person or team.') },
);
