import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  acknowledgeAlert,
  callForHelp,
  checkIn,
  closeAlert,
  endLoneSession,
  getLoneSession,
  listAlerts,
  listLoneEvents,
  startLoneSession,
} from '@safety/contract';
import { sweep } from '@safety/server';

/** One person's session, which need not have been started. A tap is made now unless it says `at`. */
export function loneSession(server, person, id = randomUUID()) {
  const tap = (endpoint) => (changes?) =>
    person.call(endpoint, {
      body: { id: randomUUID(), sessionId: id, at: server.clock.now(), ...changes },
    });
  return {
    id,
    start: (changes?) =>
      person.call(startLoneSession, { body: { id, intervalMin: 15, ...changes } }),
    checkIn: tap(checkIn),
    help: tap(callForHelp),
    end: tap(endLoneSession),
    read: () => person.call(getLoneSession, { params: { id } }),
    events: async () =>
      (await person.call(listLoneEvents, { params: { id }, query: {} })).items.toReversed(),
  };
}

export const inboxOf = async (person) => (await person.call(listAlerts, { query: {} })).items;

export const acknowledge = (person, id, body = {}) =>
  person.call(acknowledgeAlert, { params: { id }, body });

export const close = (person, id, changes = {}) =>
  person.call(closeAlert, { params: { id }, body: { outcome: 'safe', resume: false, ...changes } });

/** Stops the clock at `instant`, and waits until a whole sweep has seen that time. */
export async function sweepAt(server, instant) {
  server.clock.set(instant);
  // A sweep passes over the rows that the server's own sweep is holding.
  const othersDone = () => server.sql(`begin; lock lone_sessions in exclusive mode; commit`);
  await othersDone();
  await sweep(server.services);
  await othersDone();
}

export async function deliveriesDone(server, orgId) {
  const pending = `select from alert_deliveries where org_id = $1 and result = 'pending'`;
  while ((await server.sql(pending, orgId)).length > 0) await sleep(50);
}
