import { actionsFeed, completeAction, type Action, type Input } from '@safety/contract';
import { command, feedCollection, putIfNewer, type OfflineFeature } from '@safety/sync';

export const actions = feedCollection(actionsFeed);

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
  settle({ action }) {
    if (!action) return [];
    const change = putIfNewer(actions, action);
    // Only a pull adds a row, so that a late answer cannot bring back one that has left.
    return [{ ...change, onlyIf: (stored) => Boolean(stored && change.onlyIf?.(stored)) }];
  },
});

export const actionsOffline: OfflineFeature = {
  commands: [reportDone],
  keptFiles: async (store) => (await store.read(actions)).flatMap(({ photoKey }) => photoKey ?? []),
};
