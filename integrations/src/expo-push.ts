import type { PushSender } from '@safety/server';
import {
  Expo,
  type ExpoPushErrorReceipt,
  type ExpoPushMessage,
  type ExpoPushTicket,
} from 'expo-server-sdk';
import { Agent } from 'undici';
import { z } from 'zod';
import { inBatches } from './batches';
import { httpUrl, readSettings, senderTimeout } from './settings';

const settings = readSettings({
  EXPO_ACCESS_TOKEN: z.string().describe('an access token of the Expo account that owns the app'),
  EXPO_PUSH_URL: httpUrl.default('https://exp.host').describe("the address of Expo's push service"),
  EXPO_TIMEOUT_MS: senderTimeout,
});

// The SDK has no option for an address or a time-out. Its agent can hold both.
const { origin } = new URL(settings.EXPO_PUSH_URL);
const timeout = settings.EXPO_TIMEOUT_MS;
const expo = new Expo({
  accessToken: settings.EXPO_ACCESS_TOKEN,
  httpAgent: new Agent({
    connectTimeout: timeout,
    headersTimeout: timeout,
    bodyTimeout: timeout,
  }).compose((dispatch) => (request, handler) => dispatch({ ...request, origin }, handler)),
});

const ALARM = {
  priority: 'high',
  sound: 'alarm.wav',
  channelId: 'alarms',
  interruptionLevel: 'time-sensitive',
} as const;
const NOTICE = { sound: 'default', channelId: 'notices' };

async function sendAlone(message: ExpoPushMessage): Promise<ExpoPushTicket> {
  const [ticket] = (await expo.sendPushNotificationsAsync([message])) as [ExpoPushTicket];
  return ticket;
}

const ticketFor = inBatches<ExpoPushMessage, ExpoPushTicket>(
  { size: Expo.pushNotificationChunkSizeLimit, waitMs: 100 },
  (messages) =>
    expo.sendPushNotificationsAsync(messages).catch((error: Error & { statusCode?: number }) => {
      // One token of another Expo project has the whole request refused, and must not silence the rest.
      if (error.statusCode === 400 && messages.length > 1) return messages.map(sendAlone);
      throw error;
    }),
);

function failureOf({
  details,
}: ExpoPushErrorReceipt): 'dead_token' | { code: string; permanent: boolean } {
  const code = details?.error ?? 'ExpoError';
  if (code === 'DeviceNotRegistered') return 'dead_token';
  return { code, permanent: !['MessageRateExceeded', 'ExpoError', 'ProviderError'].includes(code) };
}

export const push: PushSender = {
  async send({ token, urgent, title, body, data }) {
    if (!Expo.isExpoPushToken(token)) return 'dead_token';
    const ticket = await ticketFor({ to: token, title, body, data, ...(urgent ? ALARM : NOTICE) });
    if (ticket.status === 'ok') return { ticket: ticket.id };
    const failure = failureOf(ticket);
    if (failure === 'dead_token') return failure;
    throw Object.assign(new Error('Expo refused the message.'), failure);
  },

  async receipts(tickets) {
    const receipts = Object.entries(await expo.getPushNotificationReceiptsAsync(tickets));
    return Object.fromEntries(
      receipts.map(([id, receipt]) => [id, receipt.status === 'ok' ? 'sent' : failureOf(receipt)]),
    );
  },
};
