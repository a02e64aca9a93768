import { scormDataSchema } from '@safety/contract';
import { expect, test, vi } from 'vitest';
import { createRuntime } from './runtime';

function launch(standard, data = {}) {
  const item = {
    passingScore: 80,
    completionThreshold: null,
    launchData: 'mode=a',
    objectiveIds: ['main', 'extra'],
  };
  const listeners = { onChange: vi.fn(), onCommit: vi.fn(), onNavigate: vi.fn() };
  const runtime = createRuntime(
    { standard, item, data, learner: { id: '7', name: 'Wren' }, hasNext: true, hasPrevious: false },
    listeners,
  );
  const call = (name, ...values) =>
    runtime.api[standard === '1.2' ? `LMS${name}` : name](...values);
  expect(call('Initialize', null)).toBe('true');
  return {
    ...runtime,
    ...listeners,
    call,
    read: (names) =>
      Object.fromEntries(Object.keys(names).map((name) => [name, call('GetValue', name)])),
    write: (values) =>
      Object.entries(values).forEach((pair) =>
        expect(call('SetValue', ...pair), pair[0]).toBe('true'),
      ),
    again: () => launch(standard, runtime.report().data),
  };
}

test.each([
  [
    '1.2',
    {
      'cmi.core.entry': 'ab-initio',
      'cmi.core.credit': 'credit',
      'cmi.core.lesson_status': 'not attempted',
      'cmi.core.student_name': 'Wren',
      'cmi.student_data.mastery_score': '80',
      'cmi.launch_data': 'mode=a',
    },
  ],
  [
    '2004',
    {
      'cmi.entry': 'ab-initio',
      'cmi.learner_name': 'Wren',
      'cmi.scaled_passing_score': '0.8',
      'cmi.objectives._count': '2',
      'cmi.objectives.1.id': 'extra',
      'adl.nav.request_valid.continue': 'true',
    },
  ],
])('a first launch in %s is given its learner and thresholds', (standard, given) => {
  expect(launch(standard).read(given)).toEqual(given);
});

test.each([
  ['1.2', 'cmi.core', '00:10:00', '00:20:00'],
  ['2004', 'cmi', 'PT10M', 'PT20M'],
])(
  '%s resumes with its whole data model, and counts each session once',
  (standard, core, time, total) => {
    const kept = {
      'cmi.suspend_data': 'x'.repeat(64_000),
      'cmi.objectives.0.id': 'main',
      'cmi.objectives.0.score.raw': '5',
    };
    const first = launch(standard);
    first.write({
      ...kept,
      [`${core}.session_time`]: time,
      'cmi.interactions.0.id': 'q1',
      'cmi.interactions.0.type': 'choice',
      'cmi.interactions.0.correct_responses.0.pattern': 'a',
    });
    const second = first.again();
    second.write({ [`${core}.session_time`]: time });
    const expected = {
      ...kept,
      [`${core}.entry`]: 'resume',
      [`${core}.total_time`]: total,
      'cmi.interactions._count': '1',
    };
    expect(second.again().again().read(expected)).toEqual(expected);
  },
);

test.each([
  'cmi.core.score',
  'cmi.core',
  'cmi',
  'cmi.objectives',
  'cmi.core._lesson_status',
  'cmi.core.student_id',
])('a write to %s is refused and harms nothing', (name) => {
  const course = launch('1.2');
  expect(course.call('SetValue', name, '50')).toBe('false');
  expect(course.call('GetLastError')).not.toBe('0');
  course.write({ 'cmi.core.score.raw': 90 });
  expect(course.report().data).toEqual({ 'cmi.core.score.raw': '90' });
});

test('reading a 2004 status clears the error before it', () => {
  const course = launch('2004');
  course.call('GetValue', 'cmi.nonsense');
  course.call('GetValue', 'cmi.completion_status');
  expect(course.call('GetLastError')).toBe('0');
});

test("only the course's own Finish is reported, with where it asks to go", () => {
  const left = launch('1.2');
  left.finishForCourse();
  expect(left.report()).toEqual({ data: {}, finished: false });

  const ended = launch('2004');
  ended.write({ 'adl.nav.request': 'continue' });
  ended.call('Terminate');
  expect(ended.report()).toEqual({ data: {}, finished: true });
  expect(ended.onNavigate).toHaveBeenCalledWith('continue');
});

test('an endless log of answers never crowds out the result', () => {
  const course = launch('1.2');
  for (let n = 0; n < 5000; n++) course.write({ [`cmi.interactions.${n}.id`]: 'q'.repeat(250) });
  course.write({ 'cmi.core.lesson_status': 'passed' });
  expect(scormDataSchema.parse(course.report().data)['cmi.core.lesson_status']).toBe('passed');
});
