import {
  getPlan,
  listTimeZones,
  organizationFeed,
  putOrganization,
  putPlan,
  sitesFeed,
} from '@safety/contract';
import { openPuller, saveSite } from '@safety/testing/people';
import { refusal, test } from '@safety/testing/server-test';
import { expect } from 'vitest';

test('a new name, time zone or plan reaches a device', async ({ server, org }) => {
  const pull = await openPuller(server, org.worker);
  await org.admin.call(putOrganization, { body: { name: ' Summit ', timeZone: 'europe/paris' } });
  const [renamed] = await pull(organizationFeed);
  expect(renamed).toMatchObject({ name: 'Summit', timeZone: 'Europe/Paris' });

  const lapsed = { plan: 'pro', planActive: false };
  expect(await org.admin.call(putPlan, { body: lapsed })).toEqual(lapsed);
  expect((await pull(organizationFeed))[0].rowVersion).toBeGreaterThan(renamed.rowVersion);
  expect(await org.worker.call(getPlan, {})).toEqual(lapsed);
});

test('every time zone on offer can be chosen, and an offset cannot', async ({ org }) => {
  const { items } = await org.admin.call(listTimeZones, {});
  expect(items).toEqual(expect.arrayContaining(['UTC', 'Pacific/Auckland']));
  expect(items.map((zone) => putOrganization.body.shape.timeZone.parse(zone))).toEqual(items);
  const body = { name: 'Summit', timeZone: '+05:00' };
  expect((await refusal(org.admin.call(putOrganization, { body }))).fields).toHaveProperty(
    'timeZone',
  );
});

test('sites have names of their own, and a closed one stays on devices', async ({
  server,
  org,
}) => {
  const pull = await openPuller(server, org.worker);
  const site = await saveSite(org.admin, { name: 'Quarry' });
  expect(await pull(sitesFeed)).toEqual([site]);
  expect((await refusal(saveSite(org.admin, { name: 'QUARRY' }))).fields).toEqual({
    name: 'Another site has this name.',
  });
  await saveSite(org.admin, { ...site, name: 'Old quarry', closed: true });
  expect(await pull(sitesFeed)).toEqual([{ id: site.id, name: 'Old quarry', closed: true }]);
});
