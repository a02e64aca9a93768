import { expect, test } from 'vitest';
import { appliesTo, jobTitlesInUse, readiness, standingOn } from '.';

const asOf = { date: '2027-03-01', timeZone: 'America/Vancouver' };
const nothing = { certificates: [], enrollments: [], signOffs: [] };
const anyone = { jobTitle: null, siteId: null };
const at = '2026-01-01T00:00:00.000Z';
const typed = (expiresOn, more) => ({ typeId: 'T', issuedOn: '2020-01-01', expiresOn, ...more });
const verified = (expiresOn, more) => typed(expiresOn, { verifiedAt: at, ...more });
const rejected = (expiresOn) => typed(expiresOn, { rejectedAt: at });

test.each([
  ['none', [], 'missing', null],
  ['another type', [verified(null, { typeId: 'U' })], 'missing', null],
  ['a deleted one', [verified(null, { deleted: true })], 'missing', null],
  ['a superseded one', [verified(null, { supersededBy: 'x' })], 'missing', null],
  ['one without an expiry', [verified('2030-01-01'), verified(null)], 'valid', null],
  [
    'one without an issue date',
    [verified('2027-04-01', { issuedOn: null })],
    'valid',
    '2027-04-01',
  ],
  ['one with 30 days left', [verified('2027-03-31')], 'expiring', '2027-03-31'],
  ['one on its last day', [verified('2027-03-01'), typed(null)], 'expiring', '2027-03-01'],
  ['two lapsed ones', [verified('2027-02-28'), verified('2024-01-01')], 'expired', '2027-02-28'],
  ['a lapsed one that nobody checked', [typed('2027-02-28')], 'expired', '2027-02-28'],
  ['one issued tomorrow', [verified(null, { issuedOn: '2027-03-02' })], 'upcoming', null],
  ['a renewal just typed in', [verified('2027-02-28'), typed(null)], 'unverified', null],
  ['a rejected renewal', [verified('2027-02-28'), rejected(null)], 'rejected', null],
  ['a second try', [rejected(null), typed('2029-01-01')], 'unverified', '2029-01-01'],
])('certificates: %s', (_, held, state, goodThrough) => {
  const certificates = held.map((one, id) => ({ ...one, id: String(id) }));
  const [forwards, backwards] = [certificates, certificates.toReversed()].map((certificates) =>
    standingOn({ kind: 'certificate', targetId: 'T' }, { ...nothing, certificates }, asOf),
  );
  expect(forwards).toMatchObject({ state, goodThrough });
  expect(backwards).toEqual(forwards);
});

test.each([
  [null, 12, 'missing'],
  ['2020-01-01T00:00:00Z', null, 'valid'],
  ['2026-03-01T08:00:00Z', 12, 'expiring'],
  // Still 28 February in Vancouver.
  ['2026-03-01T07:59:00Z', 12, 'expired'],
])('a pass at %s that lasts %s months is %s', (passedAt, validMonths, state) => {
  const held = { ...nothing, enrollments: [{ id: 'e', courseId: 'C', passedAt }] };
  expect(standingOn({ kind: 'course', targetId: 'C', validMonths }, held, asOf).state).toBe(state);
});

test.each([
  [null, 'missing'],
  [1, 'revised'],
  [2, 'valid'],
])('a signature on revision %s of 2 is %s', (signedRevision, state) => {
  const held = { ...nothing, signOffs: [{ id: 's', documentId: 'D', signedRevision }] };
  expect(standingOn({ kind: 'procedure', targetId: 'D', revision: 2 }, held, asOf).state).toBe(
    state,
  );
});

test('job titles are the same whatever their case, accents and spacing', () => {
  const spellings = ['CHEF  D’ÉQUIPE', 'Chef d’équipe', 'Chef d’équipe', 'chefd’equipe\u00a0'];
  const people = [...spellings, 'Chef', null].map((jobTitle) => ({ ...anyone, jobTitle }));
  expect(people.filter((person) => appliesTo(people[1], person))).toEqual(people.slice(0, 4));
  expect([...jobTitlesInUse(people).values()]).toEqual([
    { title: 'Chef d’équipe', people: 4 },
    { title: 'Chef', people: 1 },
  ]);
});

test('nothing required is not Ready, and what is required twice is one reason', () => {
  const aid = { ...anyone, kind: 'certificate', targetId: 'T', name: 'First aid' };
  const requirements = [
    { ...aid, jobTitle: 'Rigger' },
    { ...aid, siteId: 'bridge' },
  ];
  const rigger = { jobTitle: 'rigger', siteId: 'bridge' };
  const held = { ...nothing, certificates: [verified(null)] };
  expect(readiness(requirements, { ...anyone, siteId: 'yard' }, held, asOf).status).toBe('unset');
  expect(readiness(requirements, rigger, held, asOf).status).toBe('ready');
  expect(readiness(requirements, rigger, nothing, asOf)).toMatchObject({
    status: 'notReady',
    standings: [{ name: 'First aid', state: 'missing' }],
  });
});
