import { z } from 'zod';
import { admins, endpoint, everyone } from './core/endpoint';
import { done, id, idParams, instant, label, pageOf, pageQuery } from './core/schemas';
import { emailAddress, userSchema } from './people';

export const MIN_PASSWORD_LENGTH = 12;
/** The error code for a code step that is over, so that the person starts again with the password. */
export const MFA_STEP_ENDED = 'mfa_step_ended';

const password = z.string().min(1).max(256);
const newPassword = password.min(MIN_PASSWORD_LENGTH);
const code = z.string().trim().min(1).max(64);
const mfaToken = z.string().max(1000);
const device = label.optional();
const ownSecurity = { ...everyone, withoutMfa: true };

const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

/** `codeMailed` is there for a person who gets codes by mail, and says whether this one went out. */
const mfaStepSchema = z.object({ mfaToken, codeMailed: z.boolean().optional() });
export type MfaStep = z.infer<typeof mfaStepSchema>;

const mfaMethod = z.enum(['authenticator', 'mail']);
export type MfaMethod = z.infer<typeof mfaMethod>;

export const login = endpoint({
  method: 'POST',
  path: '/auth/login',
  summary: 'Sign in, or begin to if the person has MFA on',
  access: 'public',
  body: z.object({ email: emailAddress, password, device }),
  response: z.union([signedInSchema, mfaStepSchema]),
});

export const verifyMfa = endpoint({
  method: 'POST',
  path: '/auth/mfa/verify',
  summary: 'Finish signing in, with an authenticator, mailed or recovery code',
  access: 'public',
  body: z.object({ mfaToken, code, device }),
  response: signedInSchema,
});

export const resendMfaCode = endpoint({
  method: 'POST',
  path: '/auth/mfa/resend',
  summary: 'Mail a new sign-in code in place of the last',
  access: 'public',
  body: z.object({ mfaToken }),
  response: done,
});

export const renewSession = endpoint({
  method: 'POST',
  path: '/auth/renew',
  summary: 'Extend this sign-in to 30 days from now',
  access: ownSecurity,
  response: signedInSchema,
});

export const logout = endpoint({
  method: 'POST',
  path: '/auth/logout',
  summary: 'End this sign-in',
  access: ownSecurity,
  response: done,
});

const signInSchema = z.object({
  id,
  device: z.string().nullable(),
  createdAt: instant,
  renewedAt: instant,
  current: z.boolean(),
});
export type SignIn = z.infer<typeof signInSchema>;

export const listSignIns = endpoint({
  method: 'GET',
  path: '/auth/sessions',
  summary: 'The devices on which the caller is signed in, newest first',
  access: ownSecurity,
  query: pageQuery,
  response: pageOf(signInSchema),
});

export const endSignIn = endpoint({
  method: 'DELETE',
  path: '/auth/sessions/:id',
  summary: "Sign one of the caller's devices out",
  access: ownSecurity,
  params: idParams,
  response: done,
});

const byLink = {
  method: 'POST',
  access: 'public',
  body: z.object({ token: z.string().max(200), password: newPassword }),
  response: z.object({ email: z.string() }),
} as const;

export const acceptInvitation = endpoint({
  ...byLink,
  path: '/auth/invitations/accept',
  summary: 'Choose a first password, with the token from an invitation link',
});

export const resetPassword = endpoint({
  ...byLink,
  path: '/auth/password/reset',
  summary: 'Choose a new password, with the token from a reset link. Ends every sign-in',
});

export const forgotPassword = endpoint({
  method: 'POST',
  path: '/auth/password/forgot',
  summary: 'Mail a reset link. The answer is the same whether or not the address has an account',
  access: 'public',
  body: z.object({ email: emailAddress }),
  response: done,
});

export const changePassword = endpoint({
  method: 'POST',
  path: '/auth/password/change',
  summary: "Change the caller's password. Ends their other sign-ins",
  access: ownSecurity,
  body: z.object({ password, newPassword }),
  response: done,
});

export const getMfa = endpoint({
  method: 'GET',
  path: '/auth/mfa',
  summary: "The caller's second factor, and whether the organization requires one",
  access: ownSecurity,
  response: z.object({
    method: mfaMethod.nullable(),
    required: z.boolean(),
    recoveryCodesLeft: z.int(),
  }),
});

const withPassword = { method: 'POST', access: ownSecurity, body: z.object({ password }) } as const;
const recoveryCodes = z.object({ recoveryCodes: z.array(z.string()) });

export const setUpMfa = endpoint({
  ...withPassword,
  path: '/auth/mfa/setup',
  summary: 'Begin to set up an authenticator app. Nothing changes until it is confirmed',
  response: z.object({ secret: z.string(), uri: z.string() }),
});

export const setUpMailMfa = endpoint({
  ...withPassword,
  path: '/auth/mfa/setup-mail',
  summary: 'Begin to set up codes by mail, and mail the first',
  response: done,
});

export const confirmMfa = endpoint({
  method: 'POST',
  path: '/auth/mfa/confirm',
  summary: 'Turn on what this device is setting up, with its first code',
  access: ownSecurity,
  body: z.object({ code }),
  response: recoveryCodes,
});

export const renewRecoveryCodes = endpoint({
  ...withPassword,
  path: '/auth/mfa/recovery-codes',
  summary: 'Make ten new recovery codes in place of the old',
  response: recoveryCodes,
});

export const disableMfa = endpoint({
  ...withPassword,
  path: '/auth/mfa/disable',
  summary: 'Turn MFA off, unless the organization requires it',
  response: done,
});

const mfaPolicySchema = z.object({ required: z.boolean() });

export const getMfaPolicy = endpoint({
  method: 'GET',
  path: '/org/mfa',
  summary: 'Whether MFA is required, and how many people who can sign in are without it',
  access: admins,
  response: mfaPolicySchema.extend({ peopleWithout: z.int() }),
});

export const putMfaPolicy = endpoint({
  method: 'PUT',
  path: '/org/mfa',
  summary: 'Require MFA of everyone, or stop. The admin must have it on first',
  access: admins,
  body: mfaPolicySchema,
  response: mfaPolicySchema,
});

export const getAccountAccess = endpoint({
  method: 'GET',
  path: '/users/:id/access',
  summary: 'Whether and how a person can sign in',
  access: admins,
  params: idParams,
  response: z.object({
    state: z.enum(['joined', 'invited', 'expired', 'unsent', 'noAddress', 'deactivated']),
    invitationExpiresAt: instant.nullable(),
    mfaMethod: mfaMethod.nullable(),
  }),
});

export const resendInvitation = endpoint({
  method: 'POST',
  path: '/users/:id/invitation',
  summary: 'Mail a new invitation to a person who has no password yet',
  access: admins,
  params: idParams,
  response: done,
});

export const countUninvited = endpoint({
  method: 'GET',
  path: '/auth/uninvited',
  summary: 'How many active people have an address, but no password and no open invitation',
  access: admins,
  response: z.object({ count: z.int() }),
});

export const inviteEveryone = endpoint({
  method: 'POST',
  path: '/auth/invitations',
  summary: 'Queue an invitation for each person who has no password and no open invitation',
  access: admins,
  response: countUninvited.response,
});

export const resetMfa = endpoint({
  method: 'POST',
  path: '/users/:id/mfa/reset',
  summary: "Remove another person's second factor. Ends their sign-ins",
  access: admins,
  params: idParams,
  response: done,
});
