import { z } from 'zod';
import { endpoint, everyone, supervisors } from '../core/endpoint';
import { calendarDate, id, idParams, instant, label, text } from '../core/schemas';
import { actionSchema } from './records';

const note = text(4000).trim();
/** The action's `round` as the caller saw it. Left out, it is the present one. */
const round = z.int().optional();

export const openAction = endpoint({
  method: 'POST',
  path: '/actions',
  summary: 'Open a corrective action by hand. The same id and content again opens no second',
  access: supervisors,
  body: z.object({
    id,
    title: label,
    note: note.default(''),
    photoKey: id.nullable().default(null),
    ownerId: id,
    dueOn: calendarDate,
    assetId: id.nullable().default(null),
    siteId: id.nullable().default(null),
  }),
  response: actionSchema,
});
export type ActionByHand = z.output<typeof openAction.body>;

export const assignAction = endpoint({
  method: 'PUT',
  path: '/actions/:id/assignment',
  summary: "Change an open action's owner, its due date, or both",
  access: supervisors,
  params: idParams,
  body: z.object({ ownerId: id.optional(), dueOn: calendarDate.optional() }),
  response: actionSchema,
});
export type ActionAssignment = z.output<typeof assignAction.body>;

export const completeAction = endpoint({
  method: 'POST',
  path: '/actions/:id/completions',
  summary:
    'Report the work as done. If the action has moved on, the report is kept in its timeline. A repeat changes nothing',
  access: everyone,
  params: idParams,
  body: z.object({ note: note.min(1), photoKey: id.nullable().default(null), at: instant, round }),
  response: z.object({
    /** Null for someone who may no longer read it. */
    action: actionSchema.nullable(),
    /** False if the action had moved on when this report first arrived. */
    counted: z.boolean(),
  }),
});
export type ActionCompletion = z.output<typeof completeAction.body>;

export const closeAction = endpoint({
  method: 'POST',
  path: '/actions/:id/close',
  summary: 'Close an action. One that has not been completed needs a note',
  access: supervisors,
  params: idParams,
  body: z.object({ note: note.default(''), round }),
  response: actionSchema,
});
export type ActionVerdict = z.output<typeof closeAction.body>;

export const sendActionBack = endpoint({
  method: 'POST',
  path: '/actions/:id/send-back',
  summary: 'Send a completed action back to its owner, with the reason',
  access: supervisors,
  params: idParams,
  body: z.object({ note: note.min(1), round }),
  response: actionSchema,
});
