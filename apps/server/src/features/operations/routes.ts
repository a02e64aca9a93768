import { deliverySchema, getSystemStatus } from '@safety/contract';
import { route } from '../../core/http/route';
import { readLastFailure, readSweep, readWaiting } from './queries';

export const routes = [
  route(getSystemStatus, async (context) => {
    const channels = [];
    for (const id of deliverySchema.shape.channel.options) {
      channels.push({
        id,
        // No server starts without a mail server's address.
        setUp: id === 'email' || context.senders[id] !== undefined,
        waiting: await readWaiting(context, id),
        lastFailure: await readLastFailure(context, id),
      });
    }
    const assistantSetUp = context.assistant !== undefined;
    return { sweep: await readSweep(context), channels, assistantSetUp };
  }),
];
