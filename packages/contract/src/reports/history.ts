import { z } from 'zod';
import { admins, endpoint } from '../core/endpoint';
import { saying } from '../core/problems';
import { calendarDate, daysInOrder, id, instant, pageOf, pageQuery, text } from '../core/schemas';

/** `from` and `to` are days on the organization's calendar, both included. */
export const historyFilters = z
  .object({
    kind: text(100),
    recordId: id,
    /** Who did it. */
    actorId: id,
    /** Whose record it is. */
    subjectId: id,
    from: calendarDate,
    to: calendarDate,
  })
  .partial()
  .check(daysInOrder('from', 'to'));
export type HistoryFilters = z.output<typeof historyFilters>;

const person = z.object({ id, name: z.string() });

const entrySchema = z.object({
  id: z.string(),
  at: instant,
  /** Kinds and actions are open sets: each feature has its own. */
  kind: z.string(),
  action: z.string(),
  /** Null for the operator and the server itself. */
  actor: person.nullable(),
  subject: person.nullable(),
  /** It lost to a later change, so the record stayed as it was. */
  lost: z.boolean(),
  /** As it is today. */
  record: z.object({ id, name: z.string().nullable(), deleted: z.boolean() }),
});
export type HistoryEntry = z.infer<typeof entrySchema>;

/** Empty for no value. A record is given by its name, and a file as `true`. */
const values = z.array(z.union([z.string(), z.number(), z.boolean()]));

const changeSchema = z.object({
  field: z.string(),
  /**
   * A `custom` field was named by a user. For `members`, `from` was removed and `to` was added. A
   * `file` is its key if it is a certificate's, and otherwise `true`.
   */
  type: z.enum(['standard', 'custom', 'file', 'members']),
  /** What the record held until then. Absent where the entry replaces nothing. */
  from: values.optional(),
  to: values,
});
export type HistoryChange = z.infer<typeof changeSchema>;

const detailSchema = entrySchema.extend({
  changes: z.array(changeSchema),

  /** The personal data of the one whose record it is has been erased since. */
  erased: z.boolean(),
});
export type HistoryDetail = z.infer<typeof detailSchema>;

export const listHistory = endpoint({
  method: 'GET',
  path: '/history',
  summary: 'Who changed what and when, newest first',
  access: admins,
  query: historyFilters.safeExtend(pageQuery.shape),
  response: pageOf(entrySchema),
});

export const getHistoryEntry = endpoint({
  method: 'GET',
  path: '/history/:id',
  summary: 'One entry of the history, with the values before and after it',
  access: admins,
  params: z.object({ id: z.string().regex(/^\d{1,15}$/, saying('Give the id of an entry.')) }),
  response: detailSchema,
});
