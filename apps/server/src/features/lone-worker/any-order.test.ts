import { randomUUID } from 'node:crypto';
import { close, loneSession, sweepAt } from '@safety/testing/lone-worker';
import { test } from '@safety/testing/server-test';
import fc from 'fast-check';
import { expect } from 'vitest';

/** Each tap arrives never, once or several times, after any delay. Times are in minutes. */
const tap = fc.record({
  kind: fc.constantFrom('checkIn', 'checkIn', 'checkIn', 'checkIn', 'help', 'end'),
  at: fc.integer({ min: 0, max: 150 }),
  clockAhead: fc.constantFrom(0, 0, 0, 120),
  delays: fc.array(fc.constantFrom(0, 0, 1, 10, 20, 35, 60), { maxLength: 3 }),
});
const closing = fc.record({ at: fc.integer({ min: 0, max: 220 }), resume: fc.boolean() });
const shift = fc.record({
  intervalMin: fc.constantFrom(15, 30),
  taps: fc.array(tap, { maxLength: 8 }),
  closings: fc.array(closing, { maxLength: 3 }),
});

/** The rules, written a second time in the plainest way. */
function createModel(intervalMin) {
  const model = { alerts: 0, alarms: 0, open: false, ended: false, due: intervalMin };
  const counted = new Set();
  function alarm() {
    model.alerts += model.open ? 0 : 1;
    Object.assign(model, { alarms: model.alarms + 1, open: true, ended: false });
  }
  return Object.assign(model, {
    reach: (now) => !model.open && !model.ended && now >= model.due + 20 && alarm(),
    take({ id, kind, at, clockAhead }, now) {
      if (counted.has(id)) return;
      counted.add(id);
      if (kind === 'help') alarm();
      else if (model.open) return;
      else if (kind === 'end') model.ended = true;
      else model.due = Math.max(model.due, Math.min(at + clockAhead, now) + intervalMin);
    },
    close: (resume, now) =>
      Object.assign(model, { open: false, ended: !resume, due: now + intervalMin }),
  });
}

test(
  'no order of late, repeated and missing taps misses or doubles an alert',
  { timeout: 300_000 },
  async ({ server, org }) => {
    const zero = Date.now();
    const time = (minutes) => new Date(zero + minutes * 60_000).toISOString();

    async function play({ intervalMin, taps, closings }) {
      server.clock.set(time(0));
      const session = loneSession(server, org.worker);
      const model = createModel(intervalMin);
      await session.start({ intervalMin });

      const arrivals = taps.flatMap((tap) => {
        const id = randomUUID();
        return tap.delays.map((delay) => ({ now: tap.at + delay, tap: { ...tap, id } }));
      });
      const steps = [...arrivals, ...closings.map(({ at, resume }) => ({ now: at, resume }))];
      const lastStep = { now: 600, resume: false };
      try {
        for (const { now, tap, resume } of [...steps.sort((a, b) => a.now - b.now), lastStep]) {
          model.reach(now);
          if (tap) {
            // Whether the server's sweep gets there before the tap is left to chance.
            server.clock.set(time(now));
            await session[tap.kind]({ id: tap.id, at: time(tap.at + tap.clockAhead) });
            model.take(tap, now);
          } else {
            await sweepAt(server, time(now));
            if (model.open) {
              await close(org.supervisor, (await session.read()).alertId, { resume });
              model.close(resume, now);
            }
          }
          const [stored] = await server.sql(
            `select count(distinct a.id) as alerts, count(*) as alarms,
               bool_or(closed_at is null) is true as open
             from alerts a join alert_events e on e.alert_id = a.id and e.kind = 'raised'
             join alert_deliveries d on d.event_id = e.id and d.channel = 'email' and d.user_id = $2
             where record_id = $1`,
            session.id,
            org.supervisor.id,
          );
          expect(stored).toEqual({ alerts: model.alerts, alarms: model.alarms, open: model.open });
        }
      } finally {
        const { alertId } = await session.end();
        if (alertId) await close(org.supervisor, alertId);
      }
    }

    await fc.assert(fc.asyncProperty(shift, play), { seed: 20270107, numRuns: 60 });
  },
);
