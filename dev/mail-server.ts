import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

export interface MailServer {
  url: string;
  close(): Promise<void>;
}

/** An SMTP server on a loopback port that delivers nothing, and hands each mail to `onMail`. */
export async function startMailServer(
  onMail: (mail: ReceivedMail) => void,
  port = 0,
): Promise<MailServer> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, accept) {
      buffer(stream)
        .then((raw) => PostalMime.parse(raw))
        .then(({ subject = '', text = '' }) => {
          for (const { address } of envelope.rcptTo) onMail({ to: address, subject, text });
          accept();
        })
        .catch(accept);
    },
  });
  // A sender that hangs up halfway is its own problem.
  smtp.on('error', () => undefined);
  const listener = smtp.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
}

export function printMail({ to, subject, text }: ReceivedMail): void {
  console.log(`\n── Mail to ${to}: ${subject}\n${text.trim().replaceAll('\n\n', '\n')}`);
}
