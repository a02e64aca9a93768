import { randomUUID } from 'node:crypto';
import {
  getActionOverview,
  getAssignmentTotals,
  getExpiryOverview,
  getReadinessOverview,
  listActions,
  listCertificateReport,
  listDuties,
  listMatrix,
  putAssignment,
  putTeam,
} from '@safety/contract';
import { openByHand, reportDone } from '@safety/testing/actions';
import { saveCertificate, saveType } from '@safety/testing/certificates';
import { publishTemplate, submit } from '@safety/testing/forms';
import { change, saveSite } from '@safety/testing/people';
import { saveRequirement } from '@safety/testing/requirements';
import { test } from '@safety/testing/server-test';
import { expect } from 'vitest';
import { everyItem } from './pages.test-support';

/** An evening in Vancouver, when it is already the next day in UTC. */
const evening = (day) => new Date(`${day}T20:00:00-08:00`).toISOString();

async function expectListed(person, endpoint, query, figure) {
  const ids = (await everyItem(person, endpoint, query)).map(({ id }) => id);
  expect([ids.length, new Set(ids).size], JSON.stringify(query)).toEqual([figure, figure]);
}

test('readiness is worst first, and each figure is as long as its list', async ({ org }) => {
  const { admin, supervisor, worker, colleague } = org;
  const before = await admin.call(getReadinessOverview, {});
  expect(before.all).toEqual({ ready: 0, notReady: 0, unset: 4 });

  const gone = await org.addPerson('worker', 'Gil Gone');
  const yard = await saveSite(admin, { name: 'Yard' });
  for (const person of [worker, colleague, gone]) await change(admin, person, { siteId: yard.id });
  for (const [name, ...members] of [
    ['Office', admin],
    ['Paving', worker, colleague],
    ['Roofing', colleague, gone],
  ]) {
    const body = { name, supervisorId: admin.id, memberIds: members.map(({ id }) => id) };
    await admin.call(putTeam, { params: { id: randomUUID() }, body });
  }
  await change(admin, gone, { active: false });
  await saveRequirement(admin, 'certificate', await saveType(admin), { siteId: yard.id });
  await saveCertificate(admin, { userId: worker.id });

  for (const [person, names, notReady] of [
    [admin, ['Roofing', 'Paving', 'Office', 'North crew'], 1],
    [supervisor, ['North crew'], 0],
  ]) {
    const { all, teams, sites } = await person.call(getReadinessOverview, {});
    expect(teams.map(({ name }) => name)).toEqual(names);
    expect(sites).toEqual([{ id: yard.id, name: 'Yard', ready: 1, notReady, unset: 0 }]);
    for (const [filter, counts] of [
      [{}, all],
      ...teams.map((team) => [{ teamId: team.id }, team]),
      ...sites.map((site) => [{ siteId: site.id }, site]),
    ]) {
      for (const status of ['ready', 'notReady', 'unset']) {
        await expectListed(person, listMatrix, { ...filter, status }, counts[status]);
      }
    }
  }
});

test('each month of expiries is as long as its list', async ({ org, server }) => {
  const { admin, supervisor, worker, colleague } = org;
  server.clock.set(evening('2024-01-31'));
  const give = (person, name, expiresOn, more = {}) =>
    saveCertificate(admin, { userId: person.id, name, expiresOn, ...more });
  const days = ['2024-01-30', '2024-01-31', '2024-02-01', '2024-02-29', '2024-12-31', '2025-01-01'];
  for (const day of [...days, null]) await give(worker, `Until ${day}`, day);
  await saveCertificate(colleague, { expiresOn: '2024-03-02' });
  await give(worker, 'Renewed', '2024-02-10');
  await give(worker, 'Renewed', '2027-01-10', { issuedOn: '2024-01-10' });
  const { id } = await give(worker, 'Deleted', '2024-02-10');
  await give(worker, 'Deleted', '2024-02-10', { id, deleted: true });
  const gone = await org.addPerson('worker', 'Gil Gone');
  await give(gone, 'Of someone who left', '2024-02-10');
  await change(admin, gone, { active: false });

  for (const [person, march] of [
    [admin, 1],
    [supervisor, 0],
  ]) {
    const { expired, expiring, months } = await person.call(getExpiryOverview, {});
    expect([expired, expiring]).toEqual([1, 3]);
    expect(months.map(({ count }) => count)).toEqual([1, 2, march, 0, 0, 0, 0, 0, 0, 0, 0, 1]);
    await expectListed(person, listCertificateReport, { status: 'expired' }, expired);
    await expectListed(person, listCertificateReport, { status: 'expiring' }, expiring);
    for (const { from: expiresFrom, to: expiresTo, count } of months) {
      await expectListed(person, listCertificateReport, { expiresFrom, expiresTo }, count);
    }
  }
});

test('each week of forms is as long as its list', async ({ org, server }) => {
  const { admin, supervisor, worker, colleague, team } = org;
  server.clock.set(evening('2024-01-03'));
  const template = await publishTemplate(admin);
  for (const repeat of ['daily', 'monthly']) {
    const body = { templateId: template.id, teamIds: [team.id], userIds: [colleague.id], repeat };
    await admin.call(putAssignment, { params: { id: randomUUID() }, body });
  }
  server.clock.set(evening('2024-01-17'));
  for (const at of ['2024-01-07', '2024-01-08', '2024-01-09'].map(evening)) {
    await submit(worker, template, {}, { createdAt: at, submittedAt: at });
  }

  const range = { start: '2024-01-04', end: '2024-01-17' };
  const totalsFor = (person) =>
    person.call(getAssignmentTotals, {
      query: { from: range.start, to: range.end, include: 'weeks' },
    });
  expect((await totalsFor(supervisor)).weeks).toEqual([
    { period: { start: '2024-01-15', end: '2024-01-17' }, due: 4, done: 1, missed: 2, open: 1 },
    { period: { start: '2024-01-08', end: '2024-01-14' }, due: 7, done: 2, missed: 5, open: 0 },
    { period: { start: '2024-01-04', end: '2024-01-07' }, due: 4, done: 1, missed: 3, open: 0 },
  ]);
  expect((await totalsFor(admin)).due).toBe(30);
  for (const person of [admin, supervisor]) {
    const { weeks, ...total } = await totalsFor(person);
    for (const { period, ...counts } of [...weeks, { ...total, period: range }]) {
      for (const state of [undefined, 'done', 'missed', 'open']) {
        const query = { from: period.start, to: period.end, state };
        await expectListed(person, listDuties, query, counts[state ?? 'due']);
      }
    }
  }
});

test('each count of actions is as long as its list', async ({ org, server }) => {
  const { admin, supervisor, worker, colleague } = org;
  server.clock.set(evening('2024-01-03'));
  for (const dueOn of ['2024-01-09', '2024-01-10', '2024-01-11']) {
    await openByHand(supervisor, worker, { dueOn });
  }
  for (const dueOn of ['2024-01-08', '2024-01-09']) await openByHand(admin, colleague, { dueOn });
  await reportDone(worker, await openByHand(supervisor, worker, { dueOn: '2024-01-04' }));
  server.clock.set(evening('2024-01-10'));

  const wren = { id: worker.id, name: 'Wren Worker', open: 3, overdue: 1 };
  const cole = { id: colleague.id, name: 'Cole Colleague', open: 2, overdue: 2 };
  for (const [person, expected] of [
    [admin, [cole, wren]],
    [supervisor, [wren]],
  ]) {
    const { owners, completed, ...all } = await person.call(getActionOverview, {});
    expect([owners, completed]).toEqual([expected, 1]);
    await expectListed(person, listActions, { state: 'completed' }, completed);
    for (const { id: ownerId, open, overdue } of [all, ...owners]) {
      const query = { ownerId, state: 'open' };
      await expectListed(person, listActions, query, open);
      await expectListed(person, listActions, { ownerId, overdue: 'true' }, overdue);
      await expectListed(person, listActions, { ...query, overdue: 'false' }, open - overdue);
    }
  }
});
