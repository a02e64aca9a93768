import { createUser, putTeam } from '@safety/contract';
import { refusal, test } from '@safety/testing/server-test';
import { expect } from 'vitest';

test('an address is taken whatever its letter case', async ({ org }) => {
  const body = { name: 'Twin', email: ` ${org.worker.email.toUpperCase()} `, role: 'worker' };
  expect(await refusal(org.admin.call(createUser, { body }))).toMatchObject({
    status: 409,
    fields: { email: 'Someone already has this e-mail address.' },
  });
});

test("a team takes neither a worker as its supervisor nor another organization's people", async ({
  server,
  org,
}) => {
  const rival = await server.createOrg();
  const save = (changes) =>
    refusal(
      org.admin.call(putTeam, { params: { id: org.team.id }, body: { ...org.team, ...changes } }),
    );
  expect((await save({ supervisorId: org.worker.id })).fields).toHaveProperty('supervisorId');
  expect((await save({ supervisorId: rival.supervisor.id })).fields).toHaveProperty('supervisorId');
  expect((await save({ memberIds: [rival.worker.id] })).fields).toHaveProperty('memberIds');
});
