import { randomUUID } from 'node:crypto';
import { putSite, updateUser } from '@safety/contract';
import { feedCollection } from '@safety/sync';
import { openDevice } from './test-device';

export const change = (admin, { id }, body) => admin.call(updateUser, { params: { id }, body });

export const saveSite = (admin, { id = randomUUID(), ...body }) =>
  admin.call(putSite, { params: { id }, body });

/** A function that pulls on one device of this person, and answers what it then holds of a feed. */
export async function openPuller(server, person) {
  const { sync } = await openDevice(server, person, []);
  return async (feed) => {
    await sync.pull();
    if (sync.status.pullFailed) throw new Error('The pull failed.');
    return sync.store.read(feedCollection(feed));
  };
}
