import { dismissReminder } from '@safety/contract';
import type { AccessCase } from '@safety/testing/access-case';

export const cases: AccessCase[] = [
  {
    endpoint: dismissReminder,
    by: 'worker',
    async arrange(org, server) {
      const dueOn = '2027-01-01';
      const [{ id }] = await server.sql(
        `insert into reminders (org_id, user_id, kind, record_id, expires_on, due_on, owes_mail)
         values ($1, $2, 'certificate', gen_random_uuid(), $3, $3, false) returning id`,
        org.id,
        org.worker.id,
        dueOn,
      );
      return { params: { id }, body: { dueOn } };
    },
    colleague: 'unaware',
    outsider: 'unaware',
  },
];
