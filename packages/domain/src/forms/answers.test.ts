import { randomUUID } from 'node:crypto';
import { field } from '@safety/testing/forms';
import { expect, test } from 'vitest';
import { checkAnswers, compileForm, compilePublished, formatNumber, rememberedAnswers } from '.';

const check = (fields, values, { attachments = [], mark } = {}) =>
  checkAnswers(compilePublished(fields), { values, attachments }, mark);
const required = (type) => [field('x', type, { required: true, options: ['Yard'] })];

test.for([
  ['2,5', ',', 2.5],
  ['2.5', ',', 2.5],
  ['1,234', ',', 1.234],
  ['0.125', ',', 0.125],
  ['1.234', '.', 1.234],
  [' −3. ', '.', -3],
  ['-0', '.', 0],
  ['0', '.', 0],
  ['0.0000001', '.', 1e-7],
  ['999999999999999', '.', 999999999999999],
])('%j, typed where the mark is %j, is %d, also when shown and read again', ([typed, mark, x]) => {
  for (const text of [typed, formatNumber(x, mark)]) {
    expect(check(required('number'), { x: text }, { mark }).values).toEqual({ x });
  }
});

test.for([
  ...['1.2.3', '-', '.', '0x10', '1,234', '2,5', '1e3', '1 000', 'Infinity', '5 kg'].map((x) => [
    x,
    '.',
  ]),
  ...['1.234', '1.234,5', '1,2,3'].map((x) => [x, ',']),
  ...['1000000000000000', '0.12345678901234567891', 1e21, true].map((x) => [x, '.']),
])('%j where the mark is %j is an error, never a guess or a blank', ([x, mark]) => {
  expect(Object.keys(check([field('x', 'number')], { x }, { mark }).problems)).toEqual([
    'values.x',
  ]);
});

test.for([
  ['text', '  ', 'This is required.'],
  ['text', 5, 'Enter text.'],
  ['text', 'a\0b', 'This contains a character that cannot be stored.'],
  ['text', '🦺'.slice(0, 1), 'This contains a character that cannot be stored.'],
  ['select', 'Shop', 'Choose one of the options.'],
  ['checkbox', false, 'This must be ticked.'],
  ['checkbox', 'yes', 'Give true or false.'],
  ['date', '2027-02-30', 'Enter a date that exists.'],
  ['date', '2027-03-01T10:00:00Z', 'Enter a date that exists.'],
  ['date', '0027-02-03', 'Enter a year from 1900 to 2199.'],
  ['signature', null, 'This is required.'],
  ['photo', 'image.jpg', 'Give the key of an uploaded image.'],
])('a required %s refuses %j', ([type, x, message]) => {
  expect(check(required(type), { x }).problems).toEqual({ 'values.x': { message } });
});

test('blanks are left out, results are worked out afresh, and a stray answer is refused', () => {
  const fields = [
    field('a', 'number'),
    field('note', 'text'),
    field('c', 'calc', { formula: '1 / a', required: true }),
  ];
  expect(check(fields, { a: 4, note: '', c: 99 }).values).toEqual({ a: 4, c: 0.25 });
  expect(check(fields, { a: 0 }).values).toEqual({ a: 0, c: null });
  expect(check(fields, { b: 1 }).problems).toHaveProperty(['values.b']);
});

test.for(['__proto__', 'constructor', 'toString', 'this', '1st', 'a b', '', 'taken'])(
  'the key %j is refused',
  (key) => {
    const { problems } = compileForm([field('taken', 'text'), field(key, 'text')]);
    expect(Object.keys(problems)).toEqual(['fields.1.key']);
  },
);

test('photos count toward the ten attachments, and signatures do not', () => {
  const fields = [field('photo', 'photo'), field('signed', 'signature')];
  const values = { photo: randomUUID(), signed: randomUUID() };
  const nine = Array.from({ length: 9 }, () => randomUUID());
  expect(
    check(fields, values, { attachments: [...nine, ...Object.values(values)] }).values,
  ).toEqual(values);
  expect(check(fields, values, { attachments: [...nine, randomUUID()] }).problems).toHaveProperty(
    'attachments',
  );
});

test('only selects and checkboxes are remembered, and only while they still fit', () => {
  const form = compilePublished([
    field('site', 'select', { options: ['Shop'] }),
    field('shift', 'select', { options: ['Day'] }),
    field('outdoors', 'checkbox'),
    field('brakes', 'checkbox', { remember: false }),
    field('note', 'text'),
  ]);
  const last = { site: 'Yard', shift: 'Day', outdoors: true, brakes: true, note: 'x', gone: true };
  expect(rememberedAnswers(form, last)).toEqual({ shift: 'Day', outdoors: true });
});
