import {
  certificatesFeed,
  createUser,
  deleteTeam,
  listSupervisors,
  membersFeed,
  putTeam,
  teamsFeed,
} from '@safety/contract';
import { saveCertificate } from '@safety/testing/certificates';
import { change, openPuller } from '@safety/testing/people';
import { refusal, test } from '@safety/testing/server-test';
import { expect } from 'vitest';

const save = ({ admin, team }, changes) =>
  admin.call(putTeam, { params: { id: team.id }, body: { ...team, ...changes } });

test("a team takes only an active supervisor with an address, and no other organization's people", async ({
  server,
  org,
}) => {
  const rival = await server.createOrg();
  await change(org.admin, org.colleague, { role: 'supervisor', active: false });
  const unreachable = await org.addPerson('supervisor', 'Lee Chen');
  await change(org.admin, unreachable, { email: null });
  for (const { id } of [org.worker, org.colleague, unreachable, rival.supervisor]) {
    expect((await refusal(save(org, { supervisorId: id }))).fields).toHaveProperty('supervisorId');
  }
  expect((await refusal(save(org, { memberIds: [rival.worker.id] }))).fields).toHaveProperty(
    'memberIds',
  );
  expect((await org.admin.call(listSupervisors, {})).items).toMatchObject([
    { id: org.admin.id },
    { id: org.supervisor.id },
  ]);
});

test('a person is put on teams as they are added or changed', async ({ server, org }) => {
  const pull = await openPuller(server, org.supervisor);
  const members = async () => (await pull(teamsFeed))[0].memberIds.sort();
  const add = (teamIds) =>
    org.admin.call(createUser, {
      body: { name: 'Kai Lam', role: 'worker', employeeNumber: '7', teamIds },
    });
  const rival = await server.createOrg();
  expect((await refusal(add([rival.team.id]))).fields).toHaveProperty('teamIds');

  const hire = await add([org.team.id]);
  await change(org.admin, hire, { jobTitle: 'Rigger' });
  expect(await members()).toEqual([org.worker.id, hire.id].sort());
  await change(org.admin, hire, { teamIds: [] });
  expect(await members()).toEqual([org.worker.id]);
});

test('a demoted supervisor loses the team, and a later promotion does not bring it back', async ({
  server,
  org,
}) => {
  await saveCertificate(org.worker);
  const pull = await openPuller(server, org.supervisor);
  const held = async () => [
    (await pull(teamsFeed)).length,
    (await pull(membersFeed)).length,
    (await pull(certificatesFeed)).length,
  ];
  expect(await held()).toEqual([1, 2, 1]);
  await change(org.admin, org.supervisor, { role: 'worker' });
  expect(await held()).toEqual([0, 1, 0]);
  await change(org.admin, org.supervisor, { role: 'supervisor' });
  expect(await held()).toEqual([0, 1, 0]);
});

test('a team whose supervisor is deactivated says so, also if it is saved at that moment', async ({
  server,
  org,
}) => {
  const pull = await openPuller(server, org.worker);
  expect(await pull(teamsFeed)).toEqual([org.team]);
  await Promise.allSettled([
    save(org),
    change(org.admin, org.supervisor, { active: false }),
    save(org),
  ]);
  expect(await pull(teamsFeed)).toEqual([{ ...org.team, supervisorId: null }]);
});

test('a deleted team leaves every device that had it', async ({ server, org }) => {
  const pulls = await Promise.all(
    [org.admin, org.supervisor, org.worker, org.colleague].map((one) => openPuller(server, one)),
  );
  const counts = () => Promise.all(pulls.map(async (pull) => (await pull(teamsFeed)).length));
  expect(await counts()).toEqual([1, 1, 1, 0]);
  await org.admin.call(deleteTeam, { params: { id: org.team.id } });
  expect(await counts()).toEqual([0, 0, 0, 0]);
  expect(await pulls[1](membersFeed)).toMatchObject([{ id: org.supervisor.id }]);
});
