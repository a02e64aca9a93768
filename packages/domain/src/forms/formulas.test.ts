import { field } from '@safety/testing/forms';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compileForm, compilePublished, Sheet } from '.';

const calc = (key, formula) => field(key, 'calc', { formula });
const inputs = [field('a', 'number'), field('b', 'number'), field('note', 'text')];
const sheetOf = (calcs, answers = {}) =>
  new Sheet(compilePublished([...inputs, ...calcs]), answers);

test.for([
  ['a ÷ b', { a: 10, b: 4 }, 2.5],
  ['a×b−1', { a: 3, b: 4 }, 11],
  ['1 + 2 * 3 - 4 / 2', {}, 5],
  ['10 - 3 - 2', {}, 5],
  ['-(a + .5) * +2', { a: 1 }, -3],
  ['sum(0.1, 0.2)', {}, 0.3],
  ['round(1.005, 2)', {}, 1.01],
  ['round(-2.5, 0)', {}, -3],
  ['round(-0.4, 0)', {}, 0],
  ['round(1250, -2)', {}, 1300],
  ['round(1 / 3 * 4.5, 0)', {}, 2],
  ['10 / 3', {}, 3.33333333333333],
  ['a + b', { a: 1 }, null],
  ['a / b', { b: 0 }, null],
  ['sum(a, b, 2)', { a: 1 }, 3],
  ['sum(a, b)', {}, null],
  ['a * 2', { a: '1.2.3' }, null],
  [Array(1000).fill('a').join('+'), { a: 0.1 }, 100],
])('case %#: a formula gives its decimal result', ([formula, answers, value]) => {
  expect(sheetOf([calc('c', formula)], answers).cell('c')).toEqual({ answer: null, value });
});

test('a division by zero leaves a blank and a warning, also in what is worked out from it', () => {
  const sheet = sheetOf([calc('d', 'sum(c, 1)'), calc('c', 'a / b')], { a: 1, b: 0 });
  for (const key of ['c', 'd']) {
    expect(sheet.cell(key)).toMatchObject({ value: null, warning: 'Cannot divide by zero.' });
  }
  sheet.set('b', '4');
  expect(sheet.cell('d')).toEqual({ answer: null, value: 1.25 });
});

test.for([
  ['', 'Give a formula.'],
  ['a +', 'cannot be read'],
  ['(a', 'cannot be read'],
  ['0x10', 'cannot be read'],
  ['missing + 1', 'No field has the key'],
  ['constructor', 'No field has the key'],
  ['note + 1', 'is not a number field'],
  ['c + 1', 'depends on its own result'],
  ['round(a, 1.5)', 'whole number of places'],
  [`${'('.repeat(51)}1${')'.repeat(51)}`, 'deep'],
  ['1+'.repeat(1000) + '1', 'characters'],
  ...[
    'a % b',
    'a ** b',
    'a.b',
    'a[0]',
    '"a"',
    'true',
    '1e9',
    'a, b',
    'a ? 1 : 2',
    'max(a, b)',
    'sum()',
    'sum(1 000)',
    'round(a)',
    'round(a, 1, 2)',
  ].map((formula) => [formula, 'Use numbers, field keys']),
])('case %#: a bad formula is refused on its field', ([formula, words]) => {
  const { problems } = compileForm([...inputs, calc('c', formula)]);
  expect(Object.keys(problems)).toEqual(['fields.3.formula']);
  expect(problems['fields.3.formula'].message).toContain(words);
});

test('a circle is refused at a field on it, not at one that only uses it', () => {
  const { problems } = compileForm([
    calc('w', 'x'),
    calc('x', 'y'),
    calc('y', 'z'),
    calc('z', 'x'),
  ]);
  expect(Object.keys(problems)).toEqual(['fields.1.formula']);
});

test.for([
  [99999, { value: null, warning: 'The result is too large.' }],
  [0.999999, { value: 0 }],
  [1e-300, { value: 0 }],
])('squaring %d nine hundred times comes to an end', ([a, last]) => {
  const squares = Array.from({ length: 900 }, (_, n) =>
    calc(`s${n}`, n ? `s${n - 1} * s${n - 1}` : 'a'),
  );
  expect(sheetOf(squares, { a }).cell('s899')).toMatchObject(last);
});

test('a change touches only the cells that it alters', () => {
  const sheet = sheetOf([calc('c', 'a * 2'), calc('d', 'round(c, 0)'), calc('e', 'b')], {
    a: 1,
    b: 1,
  });
  const before = sheet.cell('d');
  expect(sheet.set('a', '1.1')).toEqual(['a', 'c']);
  expect(sheet.cell('d')).toBe(before);
  expect(sheet.set('c', 5)).toEqual([]);
});

test('recomputing after each change agrees with computing afresh', () => {
  const formulaOver = (...keys) =>
    fc.letrec((tie) => ({
      term: fc.oneof(
        { maxDepth: 4 },
        fc.constantFrom(...keys, '0', '3', '0.1'),
        fc
          .tuple(tie('term'), fc.constantFrom(...'+−×÷'), tie('term'))
          .map((parts) => `(${parts.join(' ')})`),
        fc
          .tuple(fc.constantFrom('sum', 'round'), tie('term'), tie('term'))
          .map(([name, x, y]) => `${name}(${x}, -${y})`),
      ),
    })).term;
  const answer = fc.oneof(fc.constantFrom(null, 0, 2, 'x'), fc.double({ noNaN: true }));
  const edits = fc.array(fc.tuple(fc.constantFrom('a', 'b'), answer));
  fc.assert(
    fc.property(formulaOver('a', 'b'), formulaOver('a', 'c'), edits, (c, d, changes) => {
      const calcs = [calc('d', d), calc('c', c)];
      const sheet = sheetOf(calcs);
      for (const change of changes) sheet.set(...change);
      expect(sheet.cell('d')).toEqual(sheetOf(calcs, Object.fromEntries(changes)).cell('d'));
    }),
    { seed: 7, numRuns: 500 },
  );
});

test('any text is either refused or gives a finite number or a blank', () => {
  const unit = fc.constantFrom(...'ab019.,+-*/×÷() e[]"', 'sum(', 'round(');
  fc.assert(
    fc.property(fc.string({ unit }), (formula) => {
      const { form } = compileForm([...inputs, calc('c', formula)]);
      const value = form && new Sheet(form, { a: 2, b: 0 }).cell('c').value;
      expect(Number.isFinite(value ?? 0)).toBe(true);
    }),
    { seed: 7, numRuns: 5000 },
  );
});
