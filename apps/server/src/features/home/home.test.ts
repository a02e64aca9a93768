import {
  closeFirstSteps,
  deleteTeam,
  FIRST_STEPS,
  getFirstSteps,
  inviteEveryone,
  organizationFeed,
  putTeam,
  teamsFeed,
} from '@safety/contract';
import { saveAsset } from '@safety/testing/assets';
import { saveCertificate, saveType } from '@safety/testing/certificates';
import { saveDocument } from '@safety/testing/folders';
import { publishTemplate } from '@safety/testing/forms';
import { importFile } from '@safety/testing/imports';
import { openPuller } from '@safety/testing/people';
import { saveRequirement } from '@safety/testing/requirements';
import { test } from '@safety/testing/server-test';
import { expect } from 'vitest';

async function stepsLeft(admin) {
  const { steps } = await admin.call(getFirstSteps, {});
  return steps.filter(({ done }) => !done).map(({ id }) => id);
}

test('each first step is ticked by its own records', async ({ server }) => {
  const admin = await server.createAdmin();
  await server.choosePassword(admin);
  const pull = await openPuller(server, admin);
  const take = {
    people: () => importFile(admin, 'people', ['Name,E-mail,Team', 'Kai Lam,kai@example.com,Yard']),
    async teams() {
      const [{ id, name, memberIds }] = await pull(teamsFeed);
      const body = { name, memberIds, supervisorId: admin.id };
      await admin.call(putTeam, { params: { id }, body });
    },
    certificates: () => saveCertificate(admin),
    procedure: () => saveDocument(admin),
    requirements: async () => saveRequirement(admin, 'certificate', await saveType(admin)),
    form: () => publishTemplate(admin),
    assets: () => saveAsset(admin),
    async invitations() {
      await admin.call(inviteEveryone, {});
      await server.mailbox.next('kai@example.com');
    },
  };

  expect(await stepsLeft(admin)).toEqual(FIRST_STEPS);
  for (const [index, step] of FIRST_STEPS.entries()) {
    await take[step]();
    expect(await stepsLeft(admin)).toEqual(FIRST_STEPS.slice(index + 1));
  }
});

test('a step whose record is deleted is to do again', async ({ org: { admin, team } }) => {
  expect(await stepsLeft(admin)).not.toContain('teams');
  await admin.call(deleteTeam, { params: { id: team.id } });
  expect(await stepsLeft(admin)).toContain('teams');
});

test('the free plan is not asked for assets', async ({ server }) => {
  const admin = await server.createAdmin({ plan: 'free' });
  expect(await stepsLeft(admin)).toEqual(FIRST_STEPS.filter((id) => id !== 'assets'));
});

test('devices learn that the first steps were put away', async ({ server, org: { admin } }) => {
  const pull = await openPuller(server, admin);
  expect(await pull(organizationFeed)).toMatchObject([{ firstStepsOpen: true }]);
  await admin.call(closeFirstSteps, {});
  expect(await pull(organizationFeed)).toMatchObject([{ firstStepsOpen: false }]);
});
