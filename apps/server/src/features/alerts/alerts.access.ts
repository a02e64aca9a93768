import { randomUUID } from 'node:crypto';
import * as contract from '@safety/contract';
import type { AccessCase } from '@safety/testing/access-case';
import { deliveriesDone, loneSession } from '@safety/testing/lone-worker';

const alerted = (body?) => async (org, server) => {
  const { alertId } = await loneSession(server, org.worker).help();
  await deliveriesDone(server, org.id);
  return { params: { id: alertId }, body, secret: 'Needs help' };
};
const responderOnly = { by: 'supervisor', colleague: 'refused', outsider: 'refused' } as const;

export const cases: AccessCase[] = [
  {
    endpoint: contract.listAlerts,
    by: 'supervisor',
    arrange: alerted(),
    colleague: 'unaware',
    outsider: 'unaware',
  },
  { ...responderOnly, endpoint: contract.getAlert, arrange: alerted() },
  { ...responderOnly, endpoint: contract.listAlertEvents, arrange: alerted() },
  { ...responderOnly, endpoint: contract.acknowledgeAlert, arrange: alerted({}) },
  {
    ...responderOnly,
    endpoint: contract.closeAlert,
    arrange: alerted({ outcome: 'safe', resume: false }),
  },
  {
    endpoint: contract.sendTestAlert,
    by: 'admin',
    arrange: async ({ supervisor }) => ({ body: { recipientId: supervisor.id } }),
    colleague: 'allowed',
    outsider: 'refused',
  },
  {
    endpoint: contract.putPushToken,
    by: 'supervisor',
    arrange: async () => ({ body: { token: randomUUID() } }),
    colleague: 'unaware',
    outsider: 'unaware',
  },
];
