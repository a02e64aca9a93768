import { setTimeout as sleep } from 'node:timers/promises';
import { startMailServer, type ReceivedMail } from '../dev/mail-server';

export async function openMailbox() {
  const unread: ReceivedMail[] = [];
  const state = { refusing: false };
  function receive(mail: ReceivedMail) {
    if (state.refusing) throw new Error('Try again later');
    unread.push(mail);
  }
  const server = await startMailServer(receive);

  /** Waits for the oldest unread mail to this address whose subject matches. */
  async function next(to: string, subject = /./) {
    for (let waited = 0; waited < 20_000; waited += 20) {
      const index = unread.findIndex((mail) => mail.to === to && subject.test(mail.subject));
      if (index >= 0) {
        const [mail] = unread.splice(index, 1);
        const [link, token] = /\S+#token=(\S+)/.exec(mail.text) ?? [];
        const [code] = /^\d{6}$/m.exec(mail.text) ?? [];
        return { ...mail, link, token, code };
      }
      await sleep(20);
    }
    throw new Error(`No mail came for ${to}.`);
  }

  return Object.assign(state, server, { unread, receive, next });
}
