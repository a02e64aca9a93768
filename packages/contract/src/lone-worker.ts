import { LONE_STATES, MAX_INTERVAL_MIN, MIN_INTERVAL_MIN } from '@safety/domain';
import { z } from 'zod';
import { lifeline } from './alerts';
import { endpoint, everyone } from './core/endpoint';
import { feed, rowVersion } from './core/feed';
import { saying } from './core/problems';
import { id, idParams, instant, pageOf, pageQuery, text } from './core/schemas';

const contactSchema = z.object({ id, name: z.string(), phone: z.string().nullable() });
export type Contact = z.infer<typeof contactSchema>;

const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  /** In metres. */
  accuracy: z.number().min(0).nullish(),
  /** When the fix was taken. */
  at: instant,
});
export type Position = z.infer<typeof positionSchema>;

const sessionSchema = z.object({
  id,
  userId: id,
  userName: z.string(),
  userPhone: z.string().nullable(),
  intervalMin: z.int(),
  endsAt: instant.nullable(),
  note: z.string(),
  state: z.enum(LONE_STATES),
  startedAt: instant,
  lastCheckIn: instant,
  dueAt: instant,
  lastLocation: positionSchema.nullable(),
  alarmAt: instant.nullable(),
  finishedAt: instant.nullable(),
  endedAt: instant.nullable(),
  /** The open alert, the people whose inbox has it, and who has acknowledged it. */
  alertId: id.nullable(),
  alerted: z.array(contactSchema),
  acknowledgedByName: z.string().nullable(),
  rowVersion,
});
export type LoneSession = z.infer<typeof sessionSchema>;

/** The signed-in person's own sessions. */
export const loneSessionsFeed = feed('loneSessions', sessionSchema);

export const listResponders = endpoint({
  method: 'GET',
  path: '/lone/responders',
  summary: 'Who would be alerted for the caller now, on one page',
  access: lifeline,
  response: pageOf(contactSchema),
});

export const END_TIME_PASSED = 'Choose an end time that is still to come.';

export const startLoneSession = endpoint({
  method: 'POST',
  path: '/lone/start',
  summary: 'Start working alone. The first interval counts from when this arrives',
  access: { ...everyone, paid: true },
  body: z.object({
    id,
    intervalMin: z
      .number()
      .refine(
        (minutes) =>
          Number.isInteger(minutes) && minutes >= MIN_INTERVAL_MIN && minutes <= MAX_INTERVAL_MIN,
        {
          error: saying('Enter a whole number of minutes from {{min}} to {{max}}.'),
          params: { min: MIN_INTERVAL_MIN, max: MAX_INTERVAL_MIN },
        },
      ),
    endsAt: instant.nullable().default(null),
    note: text(500).trim().default(''),
  }),
  response: sessionSchema,
});
export type LoneStart = z.output<typeof startLoneSession.body>;

// A position that makes no sense is left out. It must not stop the message.
const location = positionSchema.partial({ at: true }).nullish().catch(null).optional();

/** `id` names the tap, so that it counts once however often it is sent. `at` is its time. */
const tapSchema = z.object({ id, sessionId: id, at: instant, location });
export type LoneTap = z.output<typeof tapSchema>;

export const checkIn = endpoint({
  method: 'POST',
  path: '/lone/checkin',
  summary: "Check in. `keepWorking` also gives up the session's end time",
  access: lifeline,
  body: tapSchema.extend({ keepWorking: z.boolean().optional() }),
  response: sessionSchema,
});

export const callForHelp = endpoint({
  method: 'POST',
  path: '/lone/help',
  summary: 'Raise an alert now, even if the session is unknown or has ended',
  access: lifeline,
  body: tapSchema,
  response: sessionSchema,
});

export const endLoneSession = endpoint({
  method: 'POST',
  path: '/lone/end',
  summary: 'End a session. During an alert this is only passed on to the responders',
  access: lifeline,
  body: tapSchema,
  response: sessionSchema,
});

export const reportPosition = endpoint({
  method: 'POST',
  path: '/lone/location',
  summary: 'Give a newer position for a running session. It is not a check-in',
  access: everyone,
  body: z.object({ sessionId: id, location: positionSchema }),
  response: sessionSchema,
});

export const listLoneSessions = endpoint({
  method: 'GET',
  path: '/lone/sessions',
  summary: 'Running sessions, worst first, or past ones, newest first',
  access: everyone,
  query: pageQuery.extend({
    status: z.enum(['running', 'past']).default('running'),
    userId: id.optional(),
  }),
  response: pageOf(sessionSchema),
});

export const getLoneSession = endpoint({
  method: 'GET',
  path: '/lone/sessions/:id',
  summary: 'One session',
  access: lifeline,
  params: idParams,
  response: sessionSchema,
});

export const getRunningLoneSession = endpoint({
  method: 'GET',
  path: '/lone/running',
  summary: "The caller's running session, if there is one",
  access: lifeline,
  response: z.object({ session: sessionSchema.nullable() }),
});

const eventSchema = z.object({
  id: z.string(),
  kind: z.enum([
    'started',
    'checked_in',
    'help',
    'ended',
    'overdue',
    'missed',
    'acknowledged',
    'resumed',
    'closed',
  ]),
  /** When the server recorded it. */
  at: instant,
  tappedAt: instant.nullable(),
  actorName: z.string().nullable(),
});
export type LoneEvent = z.infer<typeof eventSchema>;

export const listLoneEvents = endpoint({
  method: 'GET',
  path: '/lone/sessions/:id/events',
  summary: "A session's timeline, newest first",
  access: lifeline,
  params: idParams,
  query: pageQuery,
  response: pageOf(eventSchema),
});
