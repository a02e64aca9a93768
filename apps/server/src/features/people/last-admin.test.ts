import { approveDeletion, getDeletionRequest, requestDeletion } from '@safety/contract';
import { change } from '@safety/testing/people';
import { refusal, test } from '@safety/testing/server-test';
import { describe, expect } from 'vitest';

async function erase(admin, person) {
  const { id } = await admin.call(requestDeletion, { body: { userId: person.id } });
  return admin.call(approveDeletion, { params: { id }, body: { records: 'named' } });
}

const REMOVALS = {
  demotion: (admin, person) => change(admin, person, { role: 'supervisor' }),
  deactivation: (admin, person) => change(admin, person, { active: false }),
  'loss of address': (admin, person) => change(admin, person, { email: '' }),
  erasure: erase,
};

const adminsLeft = (server, org) =>
  server.sql(
    `select id from users where org_id = $1 and role = 'admin' and active and email is not null`,
    org.id,
  );

describe.each(Object.entries(REMOVALS))('%s', (_, remove) => {
  test('cannot take the last admin', async ({ org }) => {
    await change(org.admin, org.worker, { role: 'admin', email: null });
    await change(org.admin, org.colleague, { role: 'admin', active: false });
    expect(await refusal(remove(org.admin, org.admin))).toMatchObject({
      status: 409,
      code: 'last_admin',
    });
  });

  for (const [whom, step] of [
    ['themselves', 0],
    ['each other', 1],
  ]) {
    test(`leaves an admin when all remove ${whom} at once`, async ({ server, org }) => {
      const all = [org.admin, org.supervisor, org.worker, org.colleague];
      for (const person of all) await change(org.admin, person, { role: 'admin' });
      const outcomes = await Promise.allSettled(
        all.map((admin, index) => remove(admin, all[(index + step) % all.length])),
      );
      const refused = outcomes.flatMap(({ reason }) => reason?.status ?? []);
      expect(refused.length).toBeOneOf([1, 2]);
      expect(Math.max(...refused)).toBeLessThan(500);
      expect(await adminsLeft(server, org)).toHaveLength(refused.length);
    });
  }
});

test('an admin who is only invited cannot replace the one who can sign in', async ({
  server,
  org,
}) => {
  await server.choosePassword(org.admin);
  const heir = await org.addPerson('admin', 'Hal Heir');
  expect((await refusal(REMOVALS.demotion(org.admin, org.admin))).message).toMatch(
    /accepted their invitation/,
  );
  await server.choosePassword(heir);
  expect((await REMOVALS.demotion(org.admin, org.admin)).role).toBe('supervisor');
});

test("the last admin's deletion request stays open", async ({ org: { admin } }) => {
  const { id } = await admin.call(requestDeletion, { body: {} });
  await refusal(erase(admin, admin));
  expect(await admin.call(getDeletionRequest, { params: { id } })).toMatchObject({
    state: 'open',
    email: admin.email,
  });
});
