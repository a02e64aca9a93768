import type { PushSender, SmsSender } from '@safety/server';
import type { Pool } from 'pg';

type Print = (text: string) => void;

/** Delivers to the inbox of the token's owner, where the stored alert appears once however often it is sent. */
export function localPushSender(pool: Pool, print: Print): PushSender {
  return {
    async send({ token, title, data }) {
      const { rows } = await pool.query<{ name: string }>(
        `with owner as (
           select u.org_id, u.id, u.name from push_tokens p join users u on u.id = p.user_id
           where p.token = $1
         ), delivered as (
           insert into alert_recipients (org_id, alert_id, user_id)
           select org_id, $2, id from owner on conflict do nothing
         )
         select name from owner`,
        [token, data.alertId],
      );
      if (!rows[0]) return 'dead_token';
      print(`\n── Push to ${rows[0].name}: ${title}`);
      return 'sent';
    },
  };
}

export function localSmsSender(print: Print): SmsSender {
  return {
    send({ to, text }) {
      print(`\n── SMS to ${to}\n${text}`);
      return Promise.resolve();
    },
  };
}
