import type { Delivery } from '@safety/contract';
import { takesTexts } from '@safety/domain';
import type { Services } from '../../core/context';
import type { Senders } from '../../ports/senders';
import type { Message } from './message';
import { keepTicket } from './receipts';

export interface Channel {
  name: Delivery['channel'];
  /** Which of a recipient's addresses it needs. */
  address: 'email' | 'token' | 'phone';
  /** How many messages one server has under way at a time. */
  atOnce: number;
  /** Absent if no sender was handed in. */
  send?: (
    services: Services,
    to: { name: string; address: string },
    message: Message & { deliveryId: number },
    signal: AbortSignal,
  ) => Promise<'sent' | 'no_address'>;
}

/** One character outside the SMS alphabet would cut every segment from 160 characters to 70. */
const plainPunctuation = (text: string): string =>
  text.replaceAll('’', "'").replaceAll('\u00a0', ' ');

export function channelsOf({ push, sms }: Senders): Channel[] {
  return [
    {
      name: 'email',
      address: 'email',
      atOnce: 10,
      async send({ mailer }, to, { headline, standing, details }) {
        const text = [headline, standing, ...details].join('\n\n');
        await mailer.send({ to, subject: headline, text });
        return 'sent';
      },
    },
    {
      name: 'push',
      address: 'token',
      atOnce: 100,
      send:
        push &&
        (async (
          services,
          { address: token },
          { alert, headline, standing, deliveryId },
          signal,
        ) => {
          const { urgent, id: alertId } = alert;
          const message = { token, title: headline, body: standing, urgent, data: { alertId } };
          const result = await push.send(message, signal);
          if (typeof result === 'object')
            await keepTicket(services, { ...result, deliveryId, token });
          if (result !== 'dead_token') return 'sent';
          await services.db.deleteFrom('pushTokens').where('token', '=', token).execute();
          return 'no_address';
        }),
    },
    {
      name: 'sms',
      address: 'phone',
      atOnce: 10,
      send:
        sms &&
        (async (_, { address }, { headline, standing, link }, signal) => {
          if (!takesTexts(address)) return 'no_address';
          const text = plainPunctuation(`${headline}. ${standing} ${link}`);
          await sms.send({ to: address, text }, signal);
          return 'sent';
        }),
    },
  ];
}
