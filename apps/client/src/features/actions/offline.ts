import { actionsFeed, completeAction, id, type Action, type Input } from '@safety/contract';
import {
  command,
  feedCollection,
  ownCollection,
  put,
  remove,
  updateIfHeld,
  type OfflineFeature,
} from '@safety/sync';
import { z } from 'zod';

export const actions = feedCollection(actionsFeed);

/** By action: a completion that arrived too late to count, until its author has read that. */
export const lateCompletions = ownCollection(
  'lateCompletions',
  z.object({ id, title: z.string(), note: z.string() }),
);

/** The action is kept with it but not sent, so that it can be shown after it has left the device. */
export interface QueuedCompletion extends Input<typeof completeAction> {
  action: Action;
}

export const reportDone = command({
  name: 'completeAction',
  version: 1,
  endpoint: completeAction,
  record: ({ params }) => params.id,
  files: ({ body }) => (body.photoKey ? [body.photoKey] : []),
  againAfterRestore: () => true,
  settle({ action, counted }, input) {
    const { id, title } = (input as QueuedCompletion).action;
    const news = counted
      ? remove(lateCompletions, id)
      : put(lateCompletions, { id, title, note: input.body.note });
    return action ? [news, updateIfHeld(actions, action)] : [news];
  },
});

export const actionsOffline: OfflineFeature = {
  commands: [reportDone],
  keptFiles: async (store) => (await store.read(actions)).flatMap(({ photoKey }) => photoKey ?? []),
};
