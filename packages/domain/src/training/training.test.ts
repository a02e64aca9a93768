import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bestResult, coursePass, judgeAttempt, judgeItem, mergeSave } from '.';

const sco = { kind: 'sco', passingScore: null, completionThreshold: null };
const prefixed = (prefix, values) =>
  Object.fromEntries(Object.entries(values).map(([name, value]) => [prefix + name, value]));

test.each([
  [null, { lesson_status: 'passed' }, false, 'passed', null],
  [null, { lesson_status: 'completed', 'score.raw': 'NaN' }, false, 'completed', null],
  [null, { lesson_status: 'failed', 'score.raw': '0' }, false, 'failed', 0],
  [null, { lesson_status: 'incomplete' }, true, 'incomplete', null],
  [null, {}, true, 'completed', null],
  [null, {}, false, 'incomplete', null],
  [80, {}, true, 'incomplete', null],
  [80, { 'score.raw': '80' }, true, 'passed', 80],
  [80, { 'score.raw': '10', exit: 'suspend' }, true, 'incomplete', 10],
  [80, { lesson_status: 'incomplete', 'score.raw': '0' }, true, 'incomplete', 0],
  [80, { lesson_status: 'passed', 'score.raw': '79.9' }, false, 'failed', 79.9],
  [80, { lesson_status: 'completed' }, false, 'failed', null],
  [80, { lesson_status: 'completed', 'score.raw': '9', 'score.max': '10' }, false, 'passed', 90],
  [8, { lesson_status: 'completed', 'score.raw': '7', 'score.max': '10' }, false, 'failed', 70],
])('1.2, pass mark %s, %j, own Finish %s: %s', (passingScore, values, finished, status, score) => {
  const contents = { standard: '1.2', items: [{ ...sco, passingScore }] };
  expect(judgeItem(contents, 0, { data: prefixed('cmi.core.', values), finished })).toEqual({
    status,
    score,
  });
});

test.each([
  [{}, { completion_status: 'completed' }, false, 'completed'],
  [{}, { completion_status: 'completed', success_status: 'failed' }, false, 'failed'],
  [{}, { completion_status: 'incomplete', success_status: 'passed' }, true, 'incomplete'],
  [{}, { success_status: 'passed' }, false, 'passed'],
  [{}, {}, true, 'completed'],
  [{}, { exit: 'suspend' }, true, 'incomplete'],
  [
    { passingScore: 57 },
    { completion_status: 'completed', 'score.scaled': '0.57' },
    false,
    'passed',
  ],
  [{ passingScore: 57 }, { completion_status: 'completed', 'score.scaled': '-1' }, false, 'failed'],
  [
    { completionThreshold: 0.9 },
    { completion_status: 'completed', progress_measure: '0.5' },
    true,
    'incomplete',
  ],
  [{ completionThreshold: 0.9 }, { progress_measure: '0.9' }, false, 'completed'],
  [{ kind: 'asset' }, {}, false, 'completed'],
])('2004, %j, %j, own Terminate %s: %s', (item, values, finished, status) => {
  const contents = { standard: '2004', items: [{ ...sco, ...item }] };
  expect(judgeItem(contents, 0, { data: prefixed('cmi.', values), finished }).status).toBe(status);
});

const contents = { standard: '1.2', items: [sco, sco] };
const saveOf = ([launchId, status, raw = ''], sequence) => ({
  item: 0,
  launchId,
  sequence,
  at: `2027-01-0${sequence}T00:00:00.000Z`,
  finished: false,
  data: { 'cmi.core.lesson_status': status, 'cmi.core.score.raw': raw },
});
const merged = (saves) =>
  saves.reduce((stored, save) => mergeSave(contents, stored, save), undefined);
const after = (...steps) => merged(steps.map((step, index) => saveOf(step, index + 1)));

test('a launch may correct itself, but cannot take back or renew what another achieved', () => {
  expect(bestResult(after(['a', 'passed'], ['a', 'failed'])).status).toBe('failed');
  expect(bestResult(after(['a', 'completed'], ['b', 'incomplete'])).status).toBe('completed');
  expect(bestResult(after(['a', 'completed'], ['b', 'failed'])).status).toBe('failed');
  expect(
    bestResult(after(['a', 'passed', '80'], ['b', 'failed', '10'], ['c', 'passed', '95'])),
  ).toEqual({
    status: 'passed',
    score: 95,
    at: '2027-01-01T00:00:00.000Z',
  });
});

test('saves give the same progress in any order, however often they arrive', () => {
  const save = fc.tuple(
    fc.constantFrom('a', 'b', 'c'),
    fc.constantFrom('incomplete', 'passed', 'failed'),
    fc.integer({ min: 1, max: 6 }),
  );
  const saves = fc
    .uniqueArray(save, { minLength: 1, selector: ([launch, , sequence]) => launch + sequence })
    .map((list) => list.map(([launch, status, sequence]) => saveOf([launch, status], sequence)));
  const withShuffle = saves.chain((list) =>
    fc.tuple(
      fc.constant(list),
      fc.shuffledSubarray([...list, ...list], { minLength: list.length * 2 }),
    ),
  );
  fc.assert(
    fc.property(
      withShuffle,
      ([list, shuffled]) => void expect(merged(shuffled)).toEqual(merged(list)),
    ),
    { seed: 5 },
  );
});

test('a pass needs every item complete and none failed', () => {
  const judge = (...items) =>
    judgeAttempt(
      {},
      contents,
      items.map((item) => after(['a', ...item])),
    );
  expect(judge(['passed', '90'])).toMatchObject({ outcome: 'open', itemsDone: 1, score: null });
  expect(judge(['passed', '90'], ['completed'])).toMatchObject({ outcome: 'passed', score: 90 });
  expect(judge(['passed', '90'], ['failed', '45'])).toMatchObject({
    outcome: 'failed',
    score: 67.5,
  });
});

test.each([
  [null, '2040-01-01', null, 'valid'],
  [6, '2027-01-28', '2027-02-28', 'valid'],
  [6, '2027-02-28', '2027-02-28', 'expiring'],
  [6, '2027-03-01', '2027-02-28', 'expired'],
])(
  'a pass of %s months from the evening of 31 August, on %s',
  (months, today, goodThrough, status) => {
    expect(
      coursePass('2026-09-01T03:00:00.000Z', months, { timeZone: 'America/Vancouver', today }),
    ).toEqual({ passedOn: '2026-08-31', goodThrough, status });
  },
);
