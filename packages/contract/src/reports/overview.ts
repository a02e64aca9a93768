// Every figure here covers what the caller may read, and is the length of a list.
import { z } from 'zod';
import { endpoint, supervisors } from '../core/endpoint';
import { calendarDate, id } from '../core/schemas';

const named = { id, name: z.string() };
const readiness = z.object({ ready: z.int(), notReady: z.int(), unset: z.int() });

export const getReadinessOverview = endpoint({
  method: 'GET',
  path: '/overview/readiness',
  summary: 'How many people are ready today: in all, and by team and site with the worst first',
  access: supervisors,
  response: z.object({
    all: readiness,
    teams: z.array(readiness.extend(named)),
    sites: z.array(readiness.extend(named)),
  }),
});

export const getExpiryOverview = endpoint({
  method: 'GET',
  path: '/overview/expiries',
  summary:
    "Active people's certificates that have not been renewed: how many have expired, and how many expire in each of twelve months from today",
  access: supervisors,
  response: z.object({
    /** How many have an expiry date at all. */
    dated: z.int(),
    expired: z.int(),
    expiring: z.int(),
    months: z.array(z.object({ from: calendarDate, to: calendarDate, count: z.int() })),
  }),
});

/** Those that are overdue are among the open ones. */
const openActions = z.object({ open: z.int(), overdue: z.int() });

export const getActionOverview = endpoint({
  method: 'GET',
  path: '/overview/actions',
  summary:
    'Corrective actions that are not closed, and the open ones by owner with the worst first',
  access: supervisors,
  response: openActions.extend({ completed: z.int(), owners: z.array(openActions.extend(named)) }),
});
