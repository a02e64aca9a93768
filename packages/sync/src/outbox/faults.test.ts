import { randomUUID } from 'node:crypto';
import { MB } from '@safety/contract';
import { certificateInput } from '@safety/testing/certificates';
import { makeImage } from '@safety/testing/files';
import { test } from '@safety/testing/server-test';
import { networks } from '@safety/testing/test-device';
import fc from 'fast-check';
import { expect } from 'vitest';
import { namesOn, open, save, waiting } from '../fixtures.test-support';

const FAULTS = [
  networks.losesAnswers,
  networks.losesAnswers,
  networks.down,
  networks.refuses(500),
  networks.refuses(429),
  networks.portal(200),
  networks.portal(401),
  // The server commits, and something between turns its answer into a 502.
  (url, init) => networks.losesAnswers(url, init).catch(networks.portal(502)),
];

test(
  '1,000 writes through lost answers, 5xx, portals and restarts: none lost, none doubled',
  { timeout: 240_000 },
  async ({ server, org: { worker } }) => {
    const dice = fc.sample(fc.noBias(fc.nat()), { seed: 20_270_301, numRuns: 20_000 });
    let thrown = 0;
    const roll = (sides) => dice[thrown++ % dice.length] % sides;
    const network = (url, init) => (FAULTS[roll(FAULTS.length * 4)] ?? networks.good)(url, init);
    const photo = await makeImage();

    const written = new Map<string, string[]>();
    let device = await open(server, worker, { network });
    let restarts = 0;
    for (let n = 0; n < 1000; n++) {
      const id = (roll(3) === 0 && [...written.keys()].at(-1 - roll(5))) || randomUUID();
      const fileKey =
        roll(10) === 0 ? (await device.sync.files.add(photo, 'image/jpeg', MB)).key : null;
      const updatedAt = new Date(Date.UTC(2026, 0, 1, 0, n)).toISOString();
      await device.sync.enqueue(
        save,
        certificateInput({ id, name: `Write ${n}`, fileKey, updatedAt }),
      );
      written.set(id, [...(written.get(id) ?? []), `Write ${n}`]);

      if (roll(8) === 0) await device.sync.syncNow();
      else if (roll(25) === 0) {
        await new Promise((resolve) => setTimeout(resolve, roll(8)));
        await device.kill();
        expect(device.tokenRefused).toBe(false);
        device = await open(server, worker, { network, storage: device.storage });
        restarts++;
      }
    }
    for (let round = 0; round < 1000 && waiting(device).length > 0; round++)
      await device.sync.syncNow();

    const stored = await server.sql(
      `select record_id, array_agg(data->>'name' order by id) as names from history
     where kind = 'certificate' and actor_id = $1 group by 1`,
      worker.id,
    );
    expect(restarts).toBeGreaterThan(20);
    expect(waiting(device)).toEqual([]);
    expect(new Map(stored.map((row) => [row.record_id, row.names]))).toEqual(written);
    device.network = networks.good;
    await device.sync.pull();
    await device.sync.pull();
    expect(await namesOn(device)).toEqual(
      [...written.values()].map((names) => names.at(-1)).sort(),
    );
  },
);
