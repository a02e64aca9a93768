import type { SmsSender } from '@safety/server';
import { getCountries, parsePhoneNumberFromString } from 'libphonenumber-js';
import twilio from 'twilio';
import { z } from 'zod';
import { httpUrl, readSettings, senderTimeout } from './settings';

const settings = readSettings({
  TWILIO_ACCOUNT_SID: z
    .string()
    .regex(/^AC[0-9a-fA-F]{32}$/)
    .describe("your Twilio account's SID, which starts with AC"),
  TWILIO_AUTH_TOKEN: z.string().describe("your Twilio account's auth token"),
  TWILIO_FROM: z
    .string()
    .regex(/^(\+\d{5,15}|MG[0-9a-fA-F]{32})$/)
    .describe("your Twilio number, such as +16045550100, or a messaging service's SID"),
  TWILIO_COUNTRY: z
    .enum(getCountries())
    .describe('the country of numbers that are typed without a +, such as CA'),
  TWILIO_URL: httpUrl.default('https://api.twilio.com').describe("the address of Twilio's API"),
  TWILIO_TIMEOUT_MS: senderTimeout,
});

const client = twilio(settings.TWILIO_ACCOUNT_SID, settings.TWILIO_AUTH_TOKEN, {
  timeout: settings.TWILIO_TIMEOUT_MS,
});
client.api.baseUrl = settings.TWILIO_URL;

const from = settings.TWILIO_FROM;
const sender = from.startsWith('MG') ? { messagingServiceSid: from } : { from };

/** No such number, its owner has replied STOP, and not a mobile. */
const UNREACHABLE = [21211, 21610, 21614];

export const sms: SmsSender = {
  async send({ to, text }) {
    const phone = parsePhoneNumberFromString(to, settings.TWILIO_COUNTRY);
    // Only its length is judged here: Twilio knows better which numbers exist today.
    if (!phone?.isPossible()) {
      throw Object.assign(new Error('Not a phone number.'), { code: 'BadNumber', permanent: true });
    }
    await client.messages
      .create({ ...sender, to: phone.number, body: text })
      .catch((error: Error & { code?: number }) => {
        throw Object.assign(error, { permanent: UNREACHABLE.includes(error.code ?? 0) });
      });
  },
};
