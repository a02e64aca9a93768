import { randomUUID } from 'node:crypto';
import * as contract from '@safety/contract';
import type { AccessCase } from '@safety/testing/access-case';
import { loneSession } from '@safety/testing/lone-worker';

const running =
  (bodyFor?) =>
  async ({ worker }, server) => {
    const { id, note } = await loneSession(server, worker).start({ note: 'Pump house 4' });
    return { params: { id }, body: bodyFor?.(id, server.clock.now()), secret: note };
  };
const tapping = running((sessionId, at) => ({
  id: randomUUID(),
  sessionId,
  at,
  location: { lat: 49, lng: -123, at },
}));
const refused = { by: 'worker', colleague: 'refused', outsider: 'refused' } as const;
const unaware = { by: 'worker', colleague: 'unaware', outsider: 'unaware' } as const;

export const cases: AccessCase[] = [
  {
    ...refused,
    endpoint: contract.startLoneSession,
    arrange: running((id) => ({ id, intervalMin: 30 })),
    outsider: 'unaware',
  },
  { ...refused, endpoint: contract.checkIn, arrange: tapping },
  { ...refused, endpoint: contract.endLoneSession, arrange: tapping },
  { ...refused, endpoint: contract.reportPosition, arrange: tapping },
  { ...unaware, endpoint: contract.callForHelp, arrange: tapping },
  {
    ...unaware,
    endpoint: contract.listResponders,
    arrange: async ({ supervisor }) => ({ secret: supervisor.id }),
  },
  { ...unaware, endpoint: contract.getRunningLoneSession, arrange: running() },
  { ...unaware, by: 'supervisor', endpoint: contract.listLoneSessions, arrange: running() },
  { ...refused, by: 'supervisor', endpoint: contract.getLoneSession, arrange: running() },
  { ...refused, by: 'supervisor', endpoint: contract.listLoneEvents, arrange: running() },
];
