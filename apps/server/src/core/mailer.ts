import { createTransport } from 'nodemailer';
import type { Settings } from './settings';

/** Plain text only, so that nothing a user typed can become markup. */
export interface Mail {
  /** One recipient: with several, a refusal of only some would pass for success. */
  to: { name: string; address: string };
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted the mail. */
  send(mail: Mail): Promise<void>;
}

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const url = new URL(SMTP_URL);
  const options = {
    [LOOPBACK.test(url.hostname) ? 'ignoreTLS' : 'requireTLS']: true,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 20_000,
  };
  for (const [name, value] of Object.entries(options)) url.searchParams.set(name, String(value));
  const transport = createTransport(url.href);
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from: MAIL_FROM });
    },
  };
}
