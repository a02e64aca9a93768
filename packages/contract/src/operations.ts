import { z } from 'zod';
import { deliverySchema } from './alerts';
import { admins, endpoint } from './core/endpoint';
import { instant } from './core/schemas';

const channelStatusSchema = z.object({
  id: deliverySchema.shape.channel,
  /** The server that answered has a sender for it. That does not say that the sender works. */
  setUp: z.boolean(),
  /** The organization's unsent alert messages. They are `stuck` if one has failed or is a minute old. */
  waiting: z.object({ count: z.int(), since: instant, stuck: z.boolean() }).nullable(),
  /** The newest of its messages with a failed try. One that left later no longer has its `error`. */
  lastFailure: deliverySchema
    .pick({ name: true, result: true, error: true })
    .extend({ queuedAt: instant })
    .nullable(),
});
export type ChannelStatus = z.infer<typeof channelStatusSchema>;

const systemStatusSchema = z.object({
  /** The lone-worker sweep, on any server. */
  sweep: z.object({ state: z.enum(['running', 'stopped', 'unknown']), at: instant.nullable() }),
  channels: z.array(channelStatusSchema),
  assistantSetUp: z.boolean(),
});
export type SystemStatus = z.infer<typeof systemStatusSchema>;

export const getSystemStatus = endpoint({
  method: 'GET',
  path: '/org/status',
  summary: "Whether lone workers are watched, and whether the organization's alerts get out",
  access: admins,
  response: systemStatusSchema,
});
