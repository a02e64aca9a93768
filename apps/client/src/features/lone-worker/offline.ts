import {
  callForHelp,
  checkIn,
  endLoneSession,
  loneSessionsFeed,
  startLoneSession,
  type LoneSession,
} from '@safety/contract';
import { SECOND } from '@safety/domain';
import {
  command,
  feedCollection,
  putIfNewer,
  type Change,
  type DeviceStore,
  type Lane,
  type OfflineFeature,
} from '@safety/sync';

export const sessions = feedCollection(loneSessionsFeed);

const pace = { firstWaitMs: 2 * SECOND, longestWaitMs: 4 * SECOND, timeoutMs: 15 * SECOND };
const lane: Lane = { ...pace, name: 'lone worker' };
/** Help waits for nothing, not even for a check-in that hangs. */
const helpLane: Lane = { ...pace, name: 'help', neverFails: true };

const settle = (session: LoneSession): Change[] => [putIfNewer(sessions, session)];

// Each tap is a record of its own, so that one which is refused holds back no later one.
const message = {
  version: 1,
  lane,
  settle,
  record: ({ body }: { body: { id: string } }) => body.id,
};
const needs = ({ body }: { body: { sessionId: string } }): string[] => [body.sessionId];

async function lastKnownState(store: DeviceStore, id: string): Promise<LoneSession['state']> {
  await store.load(sessions);
  return store.get(sessions, id)?.state ?? 'ended';
}

export const commands = {
  start: command({
    ...message,
    name: 'startLoneSession',
    endpoint: startLoneSession,
    againAfterRestore: async ({ body }, store) =>
      (await lastKnownState(store, body.id)) !== 'ended',
  }),
  checkIn: command({ ...message, name: 'checkIn', endpoint: checkIn, needs }),
  end: command({ ...message, name: 'endLoneSession', endpoint: endLoneSession, needs }),
  help: command({
    ...message,
    name: 'callForHelp',
    endpoint: callForHelp,
    lane: helpLane,
    againAfterRestore: async ({ body }, store) =>
      (await lastKnownState(store, body.sessionId)) === 'alert',
  }),
};

export type MessageKind = keyof typeof commands;

export const loneWorkerOffline: OfflineFeature = { commands: Object.values(commands) };
