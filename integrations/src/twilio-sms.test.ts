import { sid, startTwilio, twilioError } from '@safety/testing/providers/twilio';
import { expect, test } from 'vitest';
import { failureOf, loadWith } from './load.test-support';

const text = 'Alert for Zoë & Co: Needs help. https://safety.example.com/alerts?id=1';

async function load(changes = {}) {
  const twilio = await startTwilio();
  const { sms } = await loadWith(twilio, changes, () => import('./twilio-sms'));
  return { twilio, send: (to = '604 555 0100') => sms.send({ to, text }) };
}

test.each([
  ['(604) 555-0100', 'CA', '+16045550100'],
  ['1.604.555.0100', 'CA', '+16045550100'],
  ['011 44 7700 900123', 'CA', '+447700900123'],
  ['+44 (0)7700 900123', 'CA', '+447700900123'],
  ['07700 900123', 'GB', '+447700900123'],
  ['001 604 555 0100', 'FR', '+16045550100'],
])('%s, typed in %s, is sent to %s', async (typed, TWILIO_COUNTRY, To) => {
  const { twilio, send } = await load({ TWILIO_COUNTRY });
  await send(typed);
  expect(twilio.requests.map(({ body }) => body)).toEqual([
    { To, From: '+16045550199', Body: text },
  ]);
});

test('a messaging service can be the sender', async () => {
  const MessagingServiceSid = sid('MG');
  const { twilio, send } = await load({ TWILIO_FROM: MessagingServiceSid });
  await send();
  expect(twilio.requests[0].body).toEqual({ To: '+16045550100', MessagingServiceSid, Body: text });
});

test('what cannot be a phone number is not sent', async () => {
  const { twilio, send } = await load();
  expect([await failureOf(send('55501')), twilio.requests]).toEqual(['BadNumber for good', []]);
});

test.each([
  ['21211 for good', twilioError(400, 21211)],
  ['21610 for good', twilioError(400, 21610)],
  ['20003', twilioError(401, 20003)],
  ['20429', twilioError(429, 20429)],
  ['502', [502, '<h1>Bad gateway</h1>']],
  ['error', [200, '<h1>Sign in to the proxy</h1>']],
  ['ECONNRESET', 'cut'],
])('the failure %s', async (failure, fault) => {
  const { twilio, send } = await load();
  twilio.faults.push(fault);
  expect(await failureOf(send())).toBe(failure);
});

test('a service that never answers is given up', async () => {
  const { twilio, send } = await load({ TWILIO_TIMEOUT_MS: '100' });
  twilio.faults.push('hang');
  expect(await failureOf(send())).toBe('ECONNABORTED');
});

test.each([
  [{ TWILIO_AUTH_TOKEN: '' }, 'TWILIO_AUTH_TOKEN is missing'],
  [{ TWILIO_COUNTRY: 'Canada' }, 'TWILIO_COUNTRY is not valid'],
  [{ TWILIO_FROM: '604 555 0199' }, 'TWILIO_FROM is not valid'],
])('%j stops the start by name', async (changes, message) => {
  await expect(load(changes)).rejects.toThrow(message);
});
