import { randomBytes } from 'node:crypto';
import { startProvider } from './provider';

export const sid = (kind: string) => kind + randomBytes(16).toString('hex');
export const twilioError = (status, code) => [
  status,
  { code, status, message: 'Refused.', more_info: `https://www.twilio.com/docs/errors/${code}` },
];

/** Twilio's Messages resource, as its SDK calls it and its error reference describes it. */
export async function startTwilio() {
  const account = sid('AC');
  const provider = await startProvider(({ route, headers, body }, key) => {
    if (headers.authorization !== `Basic ${btoa(`${account}:${key}`)}`)
      return twilioError(401, 20003);
    if (route !== `POST /2010-04-01/Accounts/${account}/Messages.json`)
      return twilioError(404, 20404);
    if (!/^\+[1-9]\d{1,14}$/.test(body.To)) return twilioError(400, 21211);
    if (!body.From && !body.MessagingServiceSid) return twilioError(400, 21603);
    if (!body.Body) return twilioError(400, 21602);
    return [201, { sid: sid('SM'), account_sid: account, status: 'queued', to: body.To }];
  });
  const settings = {
    TWILIO_ACCOUNT_SID: account,
    TWILIO_AUTH_TOKEN: provider.key,
    TWILIO_FROM: '+16045550199',
    TWILIO_COUNTRY: 'CA',
    TWILIO_URL: provider.url,
    // The SDK would put either into the host's name.
    TWILIO_EDGE: '',
    TWILIO_REGION: '',
  };
  return { ...provider, settings };
}
