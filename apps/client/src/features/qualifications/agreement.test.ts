import {
  getMatrixTotals,
  getQr,
  listMatrix,
  MATRIX_STATUSES,
  membersFeed,
  verifyQr,
} from '@safety/contract';
import { addDays, dateIn, isMet, QUALIFICATION_STATES, readiness } from '@safety/domain';
import { feedCollection } from '@safety/sync';
import { fillAtRandom } from '@safety/testing/random-organization';
import { askReadiness } from '@safety/testing/requirements';
import { test } from '@safety/testing/server-test';
import { openDevice } from '@safety/testing/test-device';
import { expect } from 'vitest';
import { certificates, enrollments, evidenceIn, requirements, signOffs } from './on-device';

/** Pulls on a supervisor's device, and answers the rule over what it then holds. */
async function judgeOnDevice(server, { supervisor, timeZone }) {
  const { sync } = await openDevice(server, supervisor, []);
  await sync.pull();
  const held = {
    members: feedCollection(membersFeed),
    requirements,
    certificates,
    enrollments,
    signOffs,
  };
  for (const name in held) held[name] = await sync.store.read(held[name]);
  return ({ id }, date, siteId) => {
    const member = held.members.find((one) => one.id === id);
    const posting = { ...member, siteId: siteId ?? member.siteId };
    return readiness(held.requirements, posting, evidenceIn(held, id), { date, timeZone });
  };
}

async function readMatrix(asker, filter) {
  const rows = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await asker.call(listMatrix, { query: { ...filter, cursor } });
    rows.push(...page.items);
    cursor = page.nextCursor;
  }
  const totals = await asker.call(getMatrixTotals, { query: { ...filter, include: 'userIds' } });
  expect(totals.userIds).toEqual(rows.map(({ id }) => id));
  return { ...totals, rows };
}

const has = (status) => (one) =>
  status === 'expiring'
    ? one.standings.some(({ state }) => state === status)
    : one.status === status;
const idsOf = (people) => people.map(({ id }) => id).sort();

test(
  'server, matrix, device and scan agree on everyone in a random organization',
  { timeout: 120_000 },
  async ({ server }) => {
    // The evening of the 31st in Vancouver, and already February in UTC.
    server.clock.set('2025-02-01T04:00:00.000Z');
    const org = await server.createOrg();
    const { admin, supervisor, team } = org;
    const today = dateIn(org.timeZone, server.clock.now());
    const { people, sites } = await fillAtRandom(server, org, today, 7);
    const onDevice = await judgeOnDevice(server, org);
    const seen = new Set();

    for (const date of [0, 1, 31, 401].map((days) => addDays(today, days))) {
      const judged = [];
      for (const person of people) {
        const answer = await askReadiness(admin, person, { date });
        expect(onDevice(person, date)).toEqual(answer);
        judged.push({ ...person, ...answer });
      }

      const matrix = await readMatrix(admin, { date, teamId: team.id });
      for (const { id, status, standings } of judged) {
        const row = matrix.rows.find((one) => one.id === id);
        expect({ status, standings }).toMatchObject({ status: row.status, standings: row.cells });
        for (const word of [status, ...standings.map(({ state }) => state)]) seen.add(word);
      }
      for (const status of MATRIX_STATUSES) {
        expect(matrix.counts[status]).toBe(judged.filter(has(status)).length);
      }

      for (const [filter, passes] of [
        [{}, () => true],
        ...MATRIX_STATUSES.map((status) => [{ status }, has(status)]),
        ...matrix.columns.map(({ targetId }) => [
          { lacking: targetId },
          ({ standings }) => standings.some((one) => one.targetId === targetId && !isMet(one)),
        ]),
        [{ siteId: sites[1].id }, ({ siteId }) => siteId === sites[1].id],
        [{ jobTitle: 'ELECTRICIEN' }, ({ jobTitle }) => jobTitle?.endsWith('lectricien')],
        [{ search: 'emile' }, ({ name }) => name.startsWith('Émile')],
      ]) {
        const { rows, columns } = await readMatrix(supervisor, {
          ...filter,
          date,
          teamId: team.id,
        });
        const expected = judged.filter(passes);
        expect(idsOf(rows)).toEqual(idsOf(expected));
        const totals = {};
        for (const cell of expected.flatMap(({ standings }) => standings)) {
          const [required, met] = totals[cell.targetId] ?? [0, 0];
          totals[cell.targetId] = [required + 1, met + isMet(cell)];
        }
        expect(
          Object.fromEntries(columns.map((one) => [one.targetId, [one.required, one.met]])),
        ).toEqual(totals);
      }
    }
    expect(seen).toEqual(new Set([...MATRIX_STATUSES, ...QUALIFICATION_STATES]));

    for (const person of people) {
      const { code } = await person.call(getQr, {});
      for (const siteId of [undefined, ...sites.map(({ id }) => id)]) {
        const expected = onDevice(person, today, siteId);
        expect(await askReadiness(person, person, { siteId })).toEqual(expected);
        const scan = await supervisor.call(verifyQr, { body: { code, siteId } });
        expect(scan.readiness).toEqual(expected);
      }
    }
  },
);
