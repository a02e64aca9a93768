import { expect, test } from 'vitest';
import { startOfDay } from '../time/start-of-day';
import { dutiesOf, tallyDuties } from './duties';
import { owedForms } from './owed';
import { periodOn, periodsDueIn, periodsUpTo } from './periods';

// 1 March 2027 is a Monday.
const march = (day) => `2027-03-${String(day).padStart(2, '0')}`;
const schedule = (repeat, more = {}) => ({
  repeat,
  weekdays: [1, 2, 3, 4, 5],
  startsOn: march(3),
  dueOn: repeat === 'once' ? march(10) : null,
  ...more,
});
const spell = (period) => period && `${period.start} ${period.end}`;

test.each([
  ['daily', march(2), null],
  ['daily', march(5), '2027-03-05 2027-03-05'],
  ['daily', march(6), null],
  ['weekly', march(2), null],
  ['weekly', march(7), '2027-03-01 2027-03-07'],
  ['weekly', march(8), '2027-03-08 2027-03-14'],
  ['weekly', '2028-01-01', '2027-12-27 2028-01-02'],
  ['monthly', '2027-12-31', '2027-12-01 2027-12-31'],
  ['monthly', '2028-02-01', '2028-02-01 2028-02-29'],
  ['once', march(20), '2027-03-03 2027-03-10'],
])('the %s period on %s is %s', (repeat, day, period) => {
  expect(spell(periodOn(schedule(repeat), day))).toBe(period);
});

test('periods go back to the start, past days off', () => {
  const starts = (options) => periodsUpTo(schedule('daily'), march(8), options).map((p) => p.start);
  expect(starts({})).toEqual([8, 5, 4, 3].map(march));
  expect(starts({ limit: 2 })).toEqual([8, 5].map(march));
});

test.each(['once', 'daily', 'weekly', 'monthly'])(
  'however a range is split, each %s period falls due in one part',
  (repeat) => {
    for (const today of [march(9), march(17), '2027-04-01']) {
      const dueIn = (start, end) => periodsDueIn(schedule(repeat), { start, end }, today);
      for (let day = 1; day < 31; day++) {
        expect([...dueIn(march(day + 1), '2027-04-30'), ...dueIn(march(1), march(day))]).toEqual(
          periodsUpTo(schedule(repeat), today),
        );
      }
    }
  },
);

test.each([
  ['there throughout', 'weekly', [[3]], [2, 9, 10], '15 open, 8 done, 1 done'],
  ['joining in a week', 'weekly', [[12]], [4], '15 open, 8 missed'],
  ['leaving before doing it', 'weekly', [[3, 10]], [12], '1 missed'],
  ['leaving after doing it', 'weekly', [[3, 10]], [9], '8 done, 1 missed'],
  ['away for a week', 'weekly', [[3, 8], [15]], [], '15 open, 1 missed'],
  ['on two teams', 'monthly', [[3], [4]], [5], '1 done'],
  ['late', 'once', [[3]], [12], '3 done'],
  ['overdue', 'once', [[3]], [], '3 missed'],
  ['overdue when it ended', 'once', [[3, 11]], [12], '3 missed'],
  ['let off in time', 'once', [[3, 10]], [], ''],
  ['joining after the due date', 'once', [[11]], [], ''],
])('duties of someone %s', (_, repeat, stints, days, expected) => {
  const today = march(17);
  const assignee = {
    stints: stints.map(([from, to]) => ({
      startedOn: march(from),
      endedOn: to ? march(to) : null,
    })),
    days: days.map(march),
  };
  const duties = dutiesOf(schedule(repeat), periodsUpTo(schedule(repeat), today), assignee, today);
  const spelled = duties.map(({ period, state }) => `${Number(period.start.slice(8))} ${state}`);
  expect(spelled.join(', ')).toBe(expected);
  const { due, done, missed, open } = tallyDuties(duties);
  expect([due, done + missed + open]).toEqual([duties.length, duties.length]);
});

const assigned = (repeat, more = {}) =>
  schedule(repeat, { templateId: 'a', assignedAt: '2027-03-03T20:00:00.000Z', ...more });
const owed = (onDevice, day = 4) =>
  owedForms({ synced: [], queued: [], ...onDevice }, march(day), 'America/Los_Angeles');

test.each([
  ['daily', '2027-03-04T07:59:59.999Z', false],
  ['daily', '2027-03-04T08:00:00.000Z', true],
  ['weekly', '2027-03-01T20:00:00.000Z', true],
  ['once', '2027-03-03T19:59:00.000Z', false],
  ['once', '2027-03-03T20:01:00.000Z', true],
])('on a device, a %s form submitted at %s counts: %s', (repeat, submittedAt, counts) => {
  const form = { templateId: 'a', submittedAt };
  const left = counts ? 0 : 1;
  expect(owed({ assigned: [assigned(repeat)], synced: [form] })).toHaveLength(left);
  expect(owed({ assigned: [assigned(repeat)], queued: [form] })[0].queued).toBe(
    counts ? form : undefined,
  );
});

test('the server says which day a form of around midnight counts for', () => {
  const lastSubmittedAt = '2027-03-04T08:30:00.000Z';
  const synced = [{ templateId: 'a', submittedAt: lastSubmittedAt }];
  const left = (repeat, doneAsOf) =>
    owed({ assigned: [assigned(repeat, { lastSubmittedAt, doneAsOf })], synced }).length;
  expect([null, march(3), march(4)].map((day) => left('daily', day))).toEqual([1, 1, 0]);
  expect(left('weekly', march(3))).toBe(0);
});

test('a form assigned twice is listed once, and is owed again the next day with no pull', () => {
  const queued = { templateId: 'a', submittedAt: '2027-03-04T20:00:00.000Z' };
  const onDevice = {
    assigned: [assigned('weekly'), assigned('daily'), assigned('once', { templateId: 'b' })],
    queued: [queued],
  };
  expect(owed(onDevice)).toMatchObject([{ templateId: 'b' }, { templateId: 'a', queued }]);
  expect(owed(onDevice, 5)).toMatchObject([
    { dueOn: march(5), queued: undefined },
    { templateId: 'b' },
  ]);
});

test.each([
  ['America/Los_Angeles', '2020-03-08', '2020-03-08T08:00'],
  ['America/Los_Angeles', '2020-03-09', '2020-03-09T07:00'],
  ['Asia/Kathmandu', '2020-03-08', '2020-03-07T18:15'],
  ['Pacific/Kiritimati', '2020-03-08', '2020-03-07T10:00'],
  // This day had no midnight.
  ['America/Sao_Paulo', '2018-11-04', '2018-11-04T03:00'],
])('in %s, %s begins at %s', (timeZone, date, instant) => {
  expect(startOfDay(timeZone, date)).toBe(`${instant}:00.000Z`);
});
