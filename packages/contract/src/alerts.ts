import { z } from 'zod';
import { admins, endpoint, everyone, type SignedInAccess } from './core/endpoint';
import { done, id, idParams, instant, pageOf, pageQuery, text } from './core/schemas';

/** For the calls that someone's safety hangs on. A sign-in is all that they ask for. */
export const lifeline: SignedInAccess = { ...everyone, withoutMfa: true, vital: true };

export const ALERT_OUTCOMES = ['safe', 'assisted', 'emergency', 'false_alarm', 'done'] as const;
export type AlertOutcome = (typeof ALERT_OUTCOMES)[number];

export const alertSchema = z.object({
  id,
  /** `lone_worker`, `asset_stop` or `test`. Not an enum, so that an older app still shows a newer kind. */
  kind: z.string(),
  /** What has happened, in the request's language and without people's names. */
  title: z.string(),
  /** Shown as a banner with sound, and also sent by SMS. */
  urgent: z.boolean(),
  state: z.enum(['open', 'acknowledged', 'closed']),
  /** Starts at 1, and goes up each time that the alert is raised again while it is open. */
  round: z.int(),
  /** The person it is about. */
  subjectId: id.nullable(),
  subjectName: z.string().nullable(),
  recordId: id,
  sessionId: id.nullable(),
  raisedAt: instant,
  acknowledgedAt: instant.nullable(),
  acknowledgedByName: z.string().nullable(),
  closedAt: instant.nullable(),
  closedByName: z.string().nullable(),
  outcome: z.enum(ALERT_OUTCOMES).nullable(),
  closingNote: z.string(),
});
export type Alert = z.infer<typeof alertSchema>;

export const listAlerts = endpoint({
  method: 'GET',
  path: '/alerts',
  summary: "The caller's alerts: urgent and unanswered ones first, closed ones last",
  access: lifeline,
  query: pageQuery,
  response: pageOf(alertSchema),
});

export const getAlert = endpoint({
  method: 'GET',
  path: '/alerts/:id',
  summary: 'One alert',
  access: lifeline,
  params: idParams,
  response: alertSchema,
});

export const deliverySchema = z.object({
  id: z.int(),
  userId: id,
  name: z.string(),
  channel: z.enum(['email', 'push', 'sms']),
  /** `sent` means that the mail server or provider took it, not that anyone has read it. */
  result: z.enum(['pending', 'sent', 'failed', 'not_set_up', 'no_address']),
  /** A code for why the last try failed. */
  error: z.string().nullable(),
});
export type Delivery = z.infer<typeof deliverySchema>;

const alertEventSchema = z.object({
  id: z.string(),
  kind: z.enum(['raised', 'updated', 'escalated', 'reminded', 'acknowledged', 'closed']),
  at: instant,
  message: z.string(),
  actorName: z.string().nullable(),
  deliveries: z.array(deliverySchema),
});
export type AlertEvent = z.infer<typeof alertEventSchema>;

export const listAlertEvents = endpoint({
  method: 'GET',
  path: '/alerts/:id/events',
  summary: "An alert's timeline, newest first, with each delivery's result",
  access: lifeline,
  params: idParams,
  query: pageQuery,
  response: pageOf(alertEventSchema),
});

/** The round that the responder was looking at. If there has been another since, the answer is 409. */
const seen = z.object({ round: z.int().optional() });

export const acknowledgeAlert = endpoint({
  method: 'POST',
  path: '/alerts/:id/acknowledge',
  summary: 'Say that the caller is dealing with an alert',
  access: lifeline,
  params: idParams,
  body: seen,
  response: alertSchema,
});

export const closeAlert = endpoint({
  method: 'POST',
  path: '/alerts/:id/close',
  summary:
    "Close an alert. With `resume` a lone worker's interval restarts; without, the session ends",
  access: lifeline,
  params: idParams,
  body: seen.extend({
    outcome: z.enum(ALERT_OUTCOMES),
    note: text(2000).trim().default(''),
    resume: z.boolean(),
  }),
  response: alertSchema,
});
export type AlertClosing = z.output<typeof closeAlert.body>;

export const sendTestAlert = endpoint({
  method: 'POST',
  path: '/alerts/test',
  summary: 'Send a test alert to the caller and one supervisor or admin, or to all of them',
  access: admins,
  body: z.object({ recipientId: id.nullable().default(null) }),
  response: alertSchema,
});

export const putPushToken = endpoint({
  method: 'PUT',
  path: '/push-token',
  summary: "Give this sign-in's push token. It is taken from any other, and goes at sign-out",
  access: everyone,
  body: z.object({ token: text(500).min(1) }),
  response: done,
});
