import { accountFeed, getQr, logUncheckedScan, QR_LIFE_MS } from '@safety/contract';
import { MINUTE, SECOND } from '@safety/domain';
import { cachedCollection, command, feedCollection, put, type OfflineFeature } from '@safety/sync';
import { z } from 'zod';

/** So a phone that leaves coverage has nearly a whole day left on its code. */
const RENEW_AFTER_MS = 10 * MINUTE;

const accounts = feedCollection(accountFeed);

export const myCode = cachedCollection('qr', getQr.response.extend({ id: z.literal('mine') }));

export const logScan = command({
  name: 'logUncheckedScan',
  version: 1,
  endpoint: logUncheckedScan,
  record: ({ params }) => params.id,
});

export const qrOffline: OfflineFeature = {
  commands: [logScan],
  async renew(store, call, now) {
    const [held] = await store.read(myCode);
    const left = held ? Date.parse(held.expiresAt) - Date.parse(now) : 0;
    if (left > QR_LIFE_MS - RENEW_AFTER_MS) return;
    const fresh = await call(getQr, {}, { timeoutMs: 10 * SECOND });
    await store.write([put(myCode, { ...fresh, id: 'mine' })]);
  },
  // The photo goes with the code.
  keptFiles: async (store) =>
    (await store.read(accounts)).flatMap(({ photoKey }) => photoKey ?? []),
};
