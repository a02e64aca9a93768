import { z } from 'zod';
import { endpoint, everyone } from './core/endpoint';
import { done } from './core/schemas';
import { emailAddress, userSchema } from './people';

export const MIN_PASSWORD_LENGTH = 12;

const password = z.string().min(1).max(256);
const newPassword = password.min(MIN_PASSWORD_LENGTH);

const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const acceptInvitation = endpoint({
  method: 'POST',
  path: '/auth/invitations/accept',
  summary: 'Choose a first password, with the token from an invitation link',
  access: 'public',
  body: z.object({ token: z.string().max(200), password: newPassword }),
  response: z.object({ email: z.string() }),
});

export const login = endpoint({
  method: 'POST',
  path: '/auth/login',
  summary: 'Sign in',
  access: 'public',
  body: z.object({ email: emailAddress, password }),
  response: signedInSchema,
});

export const renewSession = endpoint({
  method: 'POST',
  path: '/auth/renew',
  summary: 'Extend this sign-in to 30 days from now',
  access: everyone,
  response: signedInSchema,
});

export const logout = endpoint({
  method: 'POST',
  path: '/auth/logout',
  summary: 'End this sign-in',
  access: everyone,
  response: done,
});
