import { hasPaidFeatures, type Plan } from '@safety/domain';
import type { z } from 'zod';

export const ROLES = ['worker', 'supervisor', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export interface SignedInAccess {
  roles: readonly Role[];
  /** Open only while the organization has an active pro plan. */
  paid?: boolean;
  /** Overrides what `worksWithoutMfa` would say. Alerts and every outbox command must be open. */
  withoutMfa?: boolean;
  /** Free of a signed-in caller's rate limit, and never kept waiting by other requests' connections. */
  vital?: boolean;
}

export const everyone: SignedInAccess = { roles: ROLES };
export const supervisors: SignedInAccess = { roles: ['supervisor', 'admin'] };
export const admins: SignedInAccess = { roles: ['admin'] };

/** One HTTP call. The server's handler, the typed client and the OpenAPI document come from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Under `/api`, with `:name` for each key of `params`. */
  path: string;
  summary: string;
  access: SignedInAccess | 'public';
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType | 'bytes';
  response: z.ZodType | 'bytes';
}

export interface JsonEndpoint extends Endpoint {
  body?: z.ZodType;
  response: z.ZodType;
}

export function endpoint<const E extends Endpoint>(description: E): E {
  return description;
}

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type Input<E extends Endpoint> = { [P in keyof E as P & Part]: z.input<E[P]> };
/** What a caller gets back. */
export type Answer<E extends Endpoint> = z.output<E['response']>;

/**
 * Whether a person who has yet to set up a required second factor may make the call. They get no
 * records and do no office work, but what any worker can hand in is always taken: a refusal would
 * fail a queued form, or stop a call for help.
 */
export function worksWithoutMfa({ method, access }: Endpoint): boolean {
  if (access === 'public') return true;
  return access.withoutMfa ?? (method !== 'GET' && access.roles.includes('worker'));
}

export const isVital = ({ access }: Endpoint): boolean =>
  access !== 'public' && Boolean(access.vital);

/** Why this person may not make the call, or null if they may. Server and screens both ask here. */
export function accessRefusal(
  { access }: Endpoint,
  who: Plan & { role: Role },
): 'role' | 'plan' | null {
  if (access === 'public') return null;
  if (!access.roles.includes(who.role)) return 'role';
  return access.paid && !hasPaidFeatures(who) ? 'plan' : null;
}
