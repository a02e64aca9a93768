import { z } from 'zod';
import { endpoint, everyone } from '../core/endpoint';
import { feed, rowVersion } from '../core/feed';
import { calendarDate, id, idParams, instant, pageOf, pageQuery } from '../core/schemas';

export const ACTION_STATES = ['open', 'completed', 'closed'] as const;

export const actionSchema = z.object({
  id,
  /** The label of the failed check, or what a supervisor typed. */
  title: z.string(),
  note: z.string(),
  photoKey: id.nullable(),
  critical: z.boolean(),
  submissionId: id.nullable(),
  formTitle: z.string().nullable(),
  assetId: id.nullable(),
  /** So that Home can name the asset without reading the whole register. */
  assetLabel: z.object({ name: z.string(), tag: z.string() }).nullable(),
  siteId: id.nullable(),
  /** Who submitted the form, or opened it by hand. */
  openedBy: id,
  openedAt: instant,
  ownerId: id,
  /** Who is asked to close it, and is told when it stays overdue. */
  supervisorId: id,
  dueOn: calendarDate,
  state: z.enum(ACTION_STATES),
  /** Goes up when it changes hands or is sent back, so that a step made before that is known as such. */
  round: z.int(),
  sentBackReason: z.string().nullable(),
  completedBy: id.nullable(),
  completedAt: instant.nullable(),
  completionNote: z.string().nullable(),
  completionPhotoKey: id.nullable(),
  closedBy: id.nullable(),
  closedAt: instant.nullable(),
  closingNote: z.string().nullable(),
  rowVersion,
});
export type Action = z.infer<typeof actionSchema>;

/** The actions that the caller owns, until they are closed, and those that wait for them to close. */
export const actionsFeed = feed('actions', actionSchema);

/** `from` and `to` are days of opening on the organization's calendar, both included. */
export const actionFilters = z.object({
  state: z.enum(ACTION_STATES).optional(),
  overdue: z.enum(['true', 'false']).optional(),
  ownerId: id.optional(),
  assetId: id.optional(),
  siteId: id.optional(),
  submissionId: id.optional(),
  from: calendarDate.optional(),
  to: calendarDate.optional(),
});
export type ActionFilters = z.output<typeof actionFilters>;

export const listActions = endpoint({
  method: 'GET',
  path: '/actions',
  summary: 'The corrective actions that the caller may read: by due date, and the closed ones last',
  access: everyone,
  query: actionFilters.extend(pageQuery.shape),
  response: pageOf(actionSchema),
});

export const getAction = endpoint({
  method: 'GET',
  path: '/actions/:id',
  summary: 'One corrective action',
  access: everyone,
  params: idParams,
  response: actionSchema,
});

const eventSchema = z.object({
  id: z.string(),
  /** `overtaken` is a completion that arrived after the action had moved on. */
  kind: z.enum([
    'opened',
    'assigned',
    'rescheduled',
    'completed',
    'overtaken',
    'reopened',
    'closed',
    'chased',
    'escalated',
    'transferred',
  ]),
  /** Null for what the server did by itself. */
  userId: id.nullable(),
  at: instant,
  /** When a completion was made, which may be long before it arrived. */
  doneAt: instant.optional(),
  note: z.string().optional(),
  photoKey: id.nullish(),
  ownerId: id.optional(),
  supervisorId: id.optional(),
  dueOn: calendarDate.optional(),
});
export type ActionEvent = z.infer<typeof eventSchema>;

export const listActionEvents = endpoint({
  method: 'GET',
  path: '/actions/:id/events',
  summary: "A corrective action's timeline, newest first",
  access: everyone,
  params: idParams,
  query: pageQuery,
  response: pageOf(eventSchema),
});
