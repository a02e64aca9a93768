import { field } from '@safety/testing/forms';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkAnswers, compilePublished, Sheet } from '.';

const check = (fields, values) =>
  checkAnswers(compilePublished(fields), { values, attachments: [] });
const showIf = (key, test = 'answered', value?) => ({ showIf: { key, test, value } });

test.for([
  ['select', 'is', ['A', 'B'], 'B', true],
  ['select', 'is', ['A'], 'B', false],
  ['select', 'isNot', ['A'], 'B', true],
  ['select', 'isNot', ['A'], 'A', false],
  ['select', 'isNot', ['A'], null, false],
  ['multiselect', 'is', ['C', 'B'], ['A', 'B'], true],
  ['multiselect', 'isNot', ['B'], ['A', 'B'], false],
  ['multiselect', 'answered', null, [], false],
  ['check', 'is', ['fail'], { result: 'fail' }, true],
  ['check', 'isNot', ['na'], { result: 'na' }, false],
  ['checkbox', 'answered', null, true, true],
  ['checkbox', 'answered', null, false, false],
  ['checkbox', 'blank', null, null, true],
  ['number', 'above', 2, '2', false],
  ['number', 'atLeast', 2, '2', true],
  ['number', 'below', 2, '0', true],
  ['number', 'below', 2, '', false],
  ['number', 'atMost', 2, '2.01', false],
  ['number', 'answered', null, '0', true],
  ['text', 'blank', null, '  ', true],
])(
  'a field that waits for a %s that %s %j, given %j, is shown: %s',
  ([type, test, value, answer, shown]) => {
    const fields = [
      field('a', type, { options: ['A', 'B', 'C'] }),
      field('b', 'text', showIf('a', test, value)),
    ];
    expect(!new Sheet(compilePublished(fields), { a: answer }).cell('b').hidden).toBe(shown);
  },
);

const CHAIN = [
  field('high', 'checkbox'),
  field('metres', 'number', { required: true, ...showIf('high') }),
  field('total', 'calc', { formula: 'sum(metres, 1)' }),
  field('fall', 'section', showIf('metres', 'atLeast', 3)),
  field('anchor', 'text', { required: true }),
  field('rope', 'calc', { formula: 'metres * 2' }),
  field('kit', 'group', { required: true, fields: [field('item', 'text')] }),
  field('end', 'section'),
  field('notes', 'text'),
];
const FILLED = {
  high: true,
  metres: '4',
  anchor: 'Beam',
  kit: [{ item: 'Lanyard' }],
  notes: 'Dry',
};

test('what is hidden, along a chain and under a section, is not required, stored or calculated with', () => {
  expect(check(CHAIN, FILLED).values).toEqual({ ...FILLED, metres: 4, total: 5, rope: 8 });
  expect(check(CHAIN, { ...FILLED, high: false }).values).toEqual({
    high: false,
    total: 1,
    notes: 'Dry',
  });
  expect(check(CHAIN, { metres: 'tall', kit: 5 }).values).toEqual({ total: 1 });
  expect(Object.keys(check(CHAIN, { high: true, metres: 3 }).problems)).toEqual([
    'values.anchor',
    'values.kit',
  ]);
});

test('what was typed comes back with its field', () => {
  const sheet = new Sheet(compilePublished(CHAIN), FILLED);
  const before = sheet.values();
  expect(sheet.set('high', false)).toEqual([
    'high',
    'metres',
    'total',
    'fall',
    'anchor',
    'rope',
    'kit',
  ]);
  sheet.set('high', true);
  expect(sheet.values()).toEqual(before);
});

const TASKS = [
  field('factor', 'number'),
  field('total', 'calc', { formula: 'sum(risk)' }),
  field('skip', 'checkbox'),
  field('tasks', 'group', {
    ...showIf('skip', 'blank'),
    fields: [
      field('task', 'text', { required: true }),
      field('chance', 'number', { max: 5 }),
      field('risk', 'calc', { formula: 'sum(chance, 1) * sum(factor, 1)' }),
      field('cost', 'number', showIf('risk', 'atLeast', 4)),
      field('why', 'text', showIf('factor')),
    ],
  }),
  field('costs', 'calc', { formula: 'sum(cost, 0.1)' }),
];

test('each row has its own results and conditions, and a column is summed without what is hidden or empty', () => {
  const tasks = [
    { task: 'Lift', chance: '3', cost: '0.2', risk: 99 },
    { task: ' ' },
    { task: 'Sweep', chance: 1, cost: 50 },
    {},
  ];
  expect(check(TASKS, { tasks }).values).toEqual({
    total: 6,
    tasks: [
      { task: 'Lift', chance: 3, risk: 4, cost: 0.2 },
      { task: 'Sweep', chance: 1, risk: 2 },
    ],
    costs: 0.3,
  });
  expect(check(TASKS, { tasks: [{}] }).values).toEqual({ total: null, costs: 0.1 });
});

test("a row's warning reaches the total", () => {
  const fields = [
    field('g', 'group', {
      fields: [field('n', 'number'), field('r', 'calc', { formula: '1 / n' })],
    }),
    field('t', 'calc', { formula: 'sum(r)' }),
  ];
  const sheet = new Sheet(compilePublished(fields), { g: [{ n: 1 }, { n: 0 }] });
  expect(sheet.cell('t')).toMatchObject({ value: null, warning: 'Cannot divide by zero.' });
});

const rows = (length) => Array.from({ length }, () => ({ task: 'Lift', chance: 1 }));

test.for([
  [
    [{}, { chance: 6 }],
    ['values.tasks.1.task', 'values.tasks.1.chance'],
  ],
  [[{ task: 'Lift', colour: 'Red' }], ['values.tasks']],
  [[{ task: ['Lift'], chance: ['1'] }], ['values.tasks.0.task', 'values.tasks.0.chance']],
  [['Lift'], ['values.tasks']],
  [[null], ['values.tasks']],
  ['Lift', ['values.tasks']],
  [rows(201), ['values.tasks']],
  [rows(200), []],
])('rows are refused at their own paths (%#)', ([tasks, paths]) => {
  expect(Object.keys(check(TASKS, { tasks }).problems ?? {})).toEqual(paths);
});

test('a refusal names at most 1,000 problems', () => {
  const fields = Array.from({ length: 50 }, (_, n) => field(`c${n}`, 'text', { required: true }));
  const { problems } = check([field('g', 'group', { fields })], {
    g: Array(200).fill({ c0: 'x' }),
  });
  expect(Object.keys(problems)).toHaveLength(1000);
});

test('typing in one of 200 rows changes only what it reaches, and a saved copy changes nothing', () => {
  const sheet = new Sheet(compilePublished(TASKS), { tasks: rows(200) });
  expect(sheet.update({ tasks: rows(200) })).toEqual([]);
  expect(sheet.set('tasks.150.task', 'Lower')).toEqual(['tasks.150.task']);
  expect(sheet.set('tasks.150.chance', '3').sort()).toEqual([
    'tasks.150.chance',
    'tasks.150.cost',
    'tasks.150.risk',
    'total',
  ]);
});

test('any run of changes to conditions and rows agrees with working the form out afresh', () => {
  const form = compilePublished(TASKS);
  const amount = fc.constantFrom(null, '', 0, '3', 9, 'x');
  const words = fc.constantFrom(null, '', 'Lift');
  const row = fc.record(
    { task: words, chance: amount, cost: amount, why: words },
    { requiredKeys: [] },
  );
  const change = fc.record(
    { factor: amount, skip: fc.boolean(), tasks: fc.array(row, { maxLength: 3 }) },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(fc.array(change), (changes) => {
      let answers = {};
      const sheet = new Sheet(form, answers);
      for (const next of changes) {
        sheet.update((answers = { ...answers, ...next }));
        const afresh = new Sheet(form, answers);
        expect([sheet.values(), ...sheet.problems()]).toEqual([
          afresh.values(),
          ...afresh.problems(),
        ]);
      }
    }),
    { seed: 7, numRuns: 300 },
  );
});
