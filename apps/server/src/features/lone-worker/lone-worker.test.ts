import { randomUUID } from 'node:crypto';
import {
  approveDeletion,
  listLoneSessions,
  listResponders,
  putPlan,
  reportPosition,
  requestDeletion,
  updateUser,
} from '@safety/contract';
import { acknowledge, close, inboxOf, loneSession, sweepAt } from '@safety/testing/lone-worker';
import { test as base, refusal } from '@safety/testing/server-test';
import { describe, expect } from 'vitest';

const tomorrow = new Date(Date.now() + 86_400_000).toISOString().slice(0, 10);
const at = (time) => new Date(`${tomorrow}T${time}Z`).toISOString();

/** The worker's session, not yet started, at 10:00. */
const test = base.extend({
  session: async ({ server, org }, use) => {
    server.clock.set(at('10:00'));
    await use(loneSession(server, org.worker));
  },
});

async function stateAt(server, session, time) {
  await sweepAt(server, at(time));
  return (await session.read()).state;
}

describe('the deadline', () => {
  test('is the server’s, though the phone’s clock is 2 h fast', async ({
    server,
    org,
    session,
  }) => {
    server.clock.set(at('09:50'));
    await session.start();
    server.clock.set(at('10:00'));
    const tap = { id: randomUUID(), at: at('12:00') };
    expect((await session.checkIn(tap)).dueAt).toBe(at('10:15'));
    server.clock.set(at('10:10'));
    expect((await session.checkIn(tap)).dueAt).toBe(at('10:15'));

    expect(await stateAt(server, session, '10:24:59.999')).toBe('active');
    expect(await stateAt(server, session, '10:25')).toBe('overdue');
    expect(await stateAt(server, session, '10:34:59.999')).toBe('overdue');
    expect(await inboxOf(org.supervisor)).toEqual([]);
    expect(await stateAt(server, session, '10:35')).toBe('alert');
    expect(await inboxOf(org.supervisor)).toMatchObject([
      { sessionId: session.id, subjectName: 'Wren Worker', raisedAt: at('10:35') },
    ]);
    expect((await session.events()).map(({ kind }) => kind)).toEqual([
      'started',
      'checked_in',
      'overdue',
      'missed',
    ]);
  });

  test('stays at the end time until the session is ended', async ({ server, session }) => {
    await session.start({ endsAt: `${tomorrow}T12:10:00+02:00` });
    server.clock.set(at('10:12'));
    expect((await session.checkIn()).dueAt).toBe(at('10:10'));
    expect(await stateAt(server, session, '10:30')).toBe('alert');
  });

  test('is gone once the session has ended', async ({ server, session }) => {
    await session.start();
    await session.end();
    expect((await session.checkIn({ location: { lat: 1, lng: 2 } })).lastLocation).toBeNull();
    expect(await stateAt(server, session, '18:00')).toBe('ended');
  });
});

describe('starting', () => {
  test.for([14, 241, 20.5])('refuses an interval of %s', async (intervalMin, { session }) => {
    expect((await refusal(session.start({ intervalMin }))).fields).toEqual({
      intervalMin: 'Enter a whole number of minutes from 15 to 240.',
    });
  });

  test('refuses an end time that has passed', async ({ session }) => {
    expect((await refusal(session.start({ endsAt: at('10:00') }))).fields).toHaveProperty('endsAt');
  });

  test('is safe to repeat, and refuses a second session', async ({ server, org, session }) => {
    const [first, again] = await Promise.all([session.start(), session.start()]);
    expect(again).toEqual(first);
    const { message } = await refusal(loneSession(server, org.worker).start());
    expect(message).toMatch(/already have a session/);
  });

  test('names the team’s supervisors, else the admins, else any supervisor, else refuses', async ({
    server,
    org,
  }) => {
    const responders = async (person) =>
      (await person.call(listResponders, {})).items.map(({ name }) => name);
    const change = ({ id }, body) => org.admin.call(updateUser, { params: { id }, body });
    expect(await responders(org.worker)).toEqual(['Sam Supervisor']);
    expect(await responders(org.colleague)).toEqual(['Ada Admin']);
    expect(await responders(org.admin)).toEqual(['Sam Supervisor']);

    await change(org.supervisor, { email: null });
    expect(await responders(org.worker)).toEqual(['Ada Admin']);
    expect((await refusal(loneSession(server, org.admin).start())).code).toBe('no_responder');
  });
});

test('a senseless position refuses neither a check-in nor the end', async ({ session }) => {
  await session.start();
  const location = { lat: null, lng: null };
  expect((await session.checkIn({ location })).lastLocation).toBeNull();
  expect((await session.end({ location })).state).toBe('ended');
});

test('help gets through while other requests hold every connection', async ({
  server,
  org,
  session,
}) => {
  const { pool } = server.services;
  const held = await Promise.all(Array.from({ length: pool.options.max }, () => pool.connect()));
  try {
    await session.help();
    expect(await inboxOf(org.supervisor)).toMatchObject([{ sessionId: session.id }]);
  } finally {
    for (const connection of held) connection.release();
  }
});

test('a lapsed plan stops new sessions, and nothing else', async ({ server, org, session }) => {
  await session.start();
  await org.admin.call(putPlan, { body: { plan: 'pro', planActive: false } });
  expect((await refusal(loneSession(server, org.colleague).start())).code).toBe('plan_required');
  await session.checkIn();
  expect(await stateAt(server, session, '10:35')).toBe('alert');
  const { alertId } = await session.help();
  await server.mailbox.next(org.supervisor.email, /Needs help/);
  expect((await close(org.supervisor, alertId)).state).toBe('closed');
});

describe('during an alert', () => {
  test('a check-in of 10:05 that arrives at 11:00 is logged with both times', async ({
    server,
    org,
    session,
  }) => {
    await session.start();
    server.clock.set(at('11:00'));
    expect((await session.checkIn({ at: at('10:05') })).state).toBe('alert');
    expect((await session.events()).at(-1)).toMatchObject({
      kind: 'checked_in',
      tappedAt: at('10:05'),
      at: at('11:00'),
    });
    expect(await inboxOf(org.supervisor)).toMatchObject([{ state: 'open' }]);
    await server.mailbox.next(org.supervisor.email, /from before the alert arrived late/);
  });

  test('the worker’s taps are passed on, and only a responder closes it', async ({
    server,
    org,
    session,
  }) => {
    await session.start();
    const { alertId } = await session.help();
    await session.checkIn();
    expect(await session.end()).toMatchObject({ state: 'alert', finishedAt: at('10:00') });
    await server.mailbox.next(org.supervisor.email, /Has checked in/);
    await server.mailbox.next(org.supervisor.email, /Asks to end the session/);
    expect((await refusal(close(org.worker, alertId))).status).toBe(404);

    const { rowVersion } = await session.read();
    await acknowledge(org.supervisor, alertId);
    expect(await session.read()).toMatchObject({
      acknowledgedByName: 'Sam Supervisor',
      rowVersion: rowVersion + 1,
    });
    await close(org.supervisor, alertId);
    expect(await session.read()).toMatchObject({ state: 'ended', alertId: null });
  });

  test('resuming restarts the interval', async ({ server, org, session }) => {
    await session.start();
    await sweepAt(server, at('11:00'));
    await close(org.supervisor, (await session.read()).alertId, { resume: true });
    expect(await stateAt(server, session, '11:24')).toBe('active');
    expect(await stateAt(server, session, '11:35')).toBe('alert');
    expect(await inboxOf(org.supervisor)).toMatchObject([{ state: 'open' }, { state: 'closed' }]);
  });
});

describe('help', () => {
  test('says that the position is 2 h old', async ({ server, org, session }) => {
    server.clock.set(at('09:00'));
    await session.start({ intervalMin: 240, note: 'Valve pit <b>7</b>' });
    const location = { lat: 49.2827, lng: -123.1207, accuracy: 12, at: at('09:00') };
    await org.worker.call(reportPosition, { body: { sessionId: session.id, location } });
    server.clock.set(at('11:00'));
    await session.help({ location: { lat: 0, lng: 0, at: at('08:00') } });
    const { text } = await server.mailbox.next(org.supervisor.email, /Wren Worker: Needs help/);
    expect(text).toContain('Last position, 2 h old, within 12 m: 49.28270, -123.12070');
    expect(text).toContain('Valve pit <b>7</b>');
  });

  test('gets through before its session’s start, and with a senseless position', async ({
    org,
    session,
  }) => {
    await session.help({ location: { lat: 900 } });
    expect(await inboxOf(org.supervisor)).toMatchObject([{ sessionId: session.id }]);
    expect(await session.start({ intervalMin: 60, note: 'Roof' })).toMatchObject({
      state: 'alert',
      intervalMin: 60,
      note: 'Roof',
      alerted: [{ name: 'Sam Supervisor' }],
    });
  });

  test('leaves out a position of an impossible time, so that the board stays readable', async ({
    org,
    session,
  }) => {
    await session.help({ location: { lat: 49, lng: -123, at: '0000-01-01T00:00:00+01:00' } });
    const { items } = await org.supervisor.call(listLoneSessions, { query: {} });
    expect(items).toMatchObject([{ state: 'alert', lastLocation: null }]);
  });

  test('claims no check-in in its mail when there was none', async ({ server, org, session }) => {
    await session.help();
    const { text } = await server.mailbox.next(org.supervisor.email, /Needs help/);
    expect(text).toContain('No check-in since the start: ');
  });

  test('reopens an ended session, or goes to the one running since', async ({
    server,
    org,
    session,
  }) => {
    await session.start();
    await session.end();
    await close(org.supervisor, (await session.help()).alertId);
    const next = await loneSession(server, org.worker).start();
    expect(await session.help()).toMatchObject({ id: next.id, state: 'alert' });
  });

  test('sounds an open alert again, which then cannot be closed unseen', async ({
    server,
    org,
    session,
  }) => {
    const { alertId } = await session.help();
    const { round } = await acknowledge(org.supervisor, alertId);
    await session.help();
    expect(await inboxOf(org.supervisor)).toMatchObject([{ id: alertId, state: 'open' }]);
    expect((await refusal(close(org.supervisor, alertId, { round }))).status).toBe(409);
    await server.mailbox.next(org.supervisor.email, /^Alert .* Needs help/);
    await server.mailbox.next(org.supervisor.email, /^Alert .* Needs help/);
  });

  test('leaves an alert open when it races with the closing', async ({ org, session }) => {
    for (let race = 0; race < 10; race++) {
      await session.help();
      const [{ id, round }] = await inboxOf(org.supervisor);
      const closing = close(org.supervisor, id, { round }).catch(({ status }) =>
        expect(status).toBe(409),
      );
      await Promise.all([closing, session.help()]);
      const open = (await inboxOf(org.supervisor)).filter(({ state }) => state === 'open');
      expect([open.length, (await session.read()).state]).toEqual([1, 'alert']);
    }
  });
});

test('the board has the worst first, and past sessions apart', async ({ server, org, session }) => {
  const [overdue, calling, past] = [org.colleague, org.supervisor, org.admin].map((person) =>
    loneSession(server, person),
  );
  await session.start({ intervalMin: 60 });
  await overdue.start();
  await calling.start({ intervalMin: 240 });
  await calling.help();
  await past.start();
  await past.end();
  await sweepAt(server, at('10:30'));
  const ids = async (person, query) =>
    (await person.call(listLoneSessions, { query })).items.map(({ id }) => id);
  expect(await ids(org.admin, {})).toEqual([calling.id, overdue.id, session.id]);
  expect(await ids(org.admin, { status: 'past' })).toEqual([past.id]);
  expect(await ids(org.admin, { status: 'past', userId: org.worker.id })).toEqual([]);
  expect(await ids(org.supervisor, {})).toEqual([calling.id, session.id]);
});

test('an erasure removes the notes and the position', async ({ org, session }) => {
  await session.start({ note: 'Near my house' });
  const { alertId } = await session.help({ location: { lat: 49, lng: -123 } });
  await close(org.supervisor, alertId, { note: 'Sprained ankle' });
  const { id } = await org.worker.call(requestDeletion, { body: {} });
  await org.admin.call(approveDeletion, { params: { id }, body: { records: 'named' } });

  const { items } = await org.admin.call(listLoneSessions, { query: { status: 'past' } });
  expect(items).toMatchObject([{ note: '', lastLocation: null }]);
  expect(await inboxOf(org.supervisor)).toMatchObject([{ closingNote: '' }]);
});
