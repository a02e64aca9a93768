import { dismissReminder, remindersFeed } from '@safety/contract';
import { feedSource } from '../../../core/changes/feed-source';
import type { Feature } from '../../../core/feature';
import { route } from '../../../core/http/route';
import { digestMail } from './digest';
import { reminderMail } from './reminder-mail';
import { reminderRounds } from './round';

export const reminders = {
  routes: [
    route(dismissReminder, async ({ db, orgId, caller }, { params: { id }, body: { dueOn } }) => {
      await db
        .updateTable('reminders')
        .set({ dismissed: true })
        .where((eb) => eb.and({ orgId, id, dueOn, userId: caller.id }))
        .execute();
    }),
  ],
  jobs: [reminderRounds, reminderMail, digestMail],
  feeds: [
    feedSource(remindersFeed, ({ db, orgId, caller }) =>
      db
        .selectFrom('reminders')
        .selectAll()
        .select('dismissed as gone')
        .where((eb) => eb.and({ orgId, userId: caller.id })),
    ),
  ],
  erase: {
    reminders: ({ db, orgId }, { userId }) =>
      db
        .deleteFrom('reminders')
        .where((eb) => eb.and({ orgId, userId }))
        .execute(),
  },
} satisfies Feature;
