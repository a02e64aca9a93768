import { dismissReminder, remindersFeed, type Reminder } from '@safety/contract';
import { command, feedCollection, remove, type OfflineFeature } from '@safety/sync';

export const reminders = feedCollection(remindersFeed);

export const dismissal = command({
  name: 'dismissReminder',
  version: 1,
  endpoint: dismissReminder,
  record: ({ params }) => params.id,
  settle: (_, { params, body }) => [
    {
      ...remove(reminders, params.id),
      onlyIf: (stored) => !stored || (JSON.parse(stored) as Reminder).dueOn === body.dueOn,
    },
  ],
});

export const remindersOffline: OfflineFeature = { commands: [dismissal] };
