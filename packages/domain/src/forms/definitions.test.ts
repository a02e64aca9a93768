import { field } from '@safety/testing/forms';
import { expect, test } from 'vitest';
import { compileForm } from '.';

const number = field('n', 'number');
const select = field('s', 'select', { options: ['Yard', 'Shop'] });
const calc = (formula, key = 'c') => field(key, 'calc', { formula });
const group = (fields, key = 'g') => field(key, 'group', { fields });
const when = (key, test, value, type = 'text') =>
  field('x', type, { showIf: { key, test, value } });
const many = (length, make) => Array.from({ length }, (_, n) => make(n));

test.for([
  ['a key used twice', [number, number], 'fields.1.key'],
  ["a column with a field's key", [number, group([number])], 'fields.1.fields.0.key'],
  ['one key in two groups', [group([number]), group([number], 'h')], 'fields.1.fields.0.key'],
  ['a reserved key on a column', [group([field('__proto__', 'text')])], 'fields.0.fields.0.key'],
  ['a multi-select without options', [field('m', 'multiselect')], 'fields.0.options'],
  [
    'a column without options',
    [group([number, field('s', 'select')])],
    'fields.0.fields.1.options',
  ],
  ['a group without columns', [group([])], 'fields.0.fields'],
  ['51 columns', [group(many(51, (n) => field(`c${n}`, 'text')))], 'fields.0.fields'],
  ['a group in a group', [group([group([number], 'h')])], 'fields.0.fields.0.type'],
  ['a crew in a group', [group([field('c', 'crew')])], 'fields.0.fields.0.type'],
  ['a bad formula in a row', [group([number, calc('n +')])], 'fields.0.fields.1.formula'],
  ['a column outside sum()', [group([number]), calc('n + 1')], 'fields.1.formula'],
  ['a column in part of a term', [group([number]), calc('sum(n * 2)')], 'fields.1.formula'],
  ['a sum of a whole group', [group([number]), calc('sum(g)')], 'fields.1.formula'],
  [
    'a row that needs its own total',
    [group([calc('t')]), calc('sum(c)', 't')],
    'fields.0.fields.0.formula',
  ],
  [
    'a result that hides its own input',
    [calc('x'), when('c', 'above', 1, 'number')],
    'fields.0.formula',
  ],
  [
    'the same through a section',
    [calc('n'), when('c', 'above', 1, 'section'), number],
    'fields.0.formula',
  ],
  ['a condition on a missing field', [when('gone', 'answered')], 'fields.0.showIf'],
  ['a condition on a later field', [when('n', 'answered'), number], 'fields.0.showIf'],
  ['a condition on itself', [when('x', 'answered')], 'fields.0.showIf'],
  ['a condition on a missing option', [select, when('s', 'is', ['Roof'])], 'fields.1.showIf'],
  ['a condition on no option', [select, when('s', 'isNot', [])], 'fields.1.showIf'],
  ['a result that no check has', [field('k', 'check'), when('k', 'is', ['ok'])], 'fields.1.showIf'],
  ['a comparison with an option', [select, when('s', 'above', 1)], 'fields.1.showIf'],
  ['a comparison with nothing', [number, when('n', 'above')], 'fields.1.showIf'],
  [
    'a condition on a signature',
    [field('k', 'signature'), when('k', 'answered')],
    'fields.1.showIf',
  ],
  [
    'a condition on a column, from outside',
    [group([number]), when('n', 'answered')],
    'fields.1.showIf',
  ],
  ['a minimum above the maximum', [field('n', 'number', { min: 0, max: -1 })], 'fields.0.min'],
  [
    'the same in a row',
    [group([field('n', 'number', { min: 2, max: 1 })])],
    'fields.0.fields.0.min',
  ],
  [
    'more choices than options',
    [field('m', 'multiselect', { options: ['A'], min: 2 })],
    'fields.0.min',
  ],
  ['201 rows', [{ ...group([number]), max: 201 }], 'fields.0.max'],
  ['half a signer', [field('c', 'crew', { min: 1.5 })], 'fields.0.min'],
  [
    '1,001 fields, with the columns',
    [...many(998, (n) => field(`f${n}`, 'text')), group([number, select])],
    'fields',
  ],
  [
    'formulas that 200 rows would make slow',
    [group([number, calc(many(300, () => 'n').join('/'))])],
    'fields',
  ],
])('a template is refused for %s', ([, fields, path]) => {
  expect(Object.keys(compileForm(fields).problems ?? {})).toEqual([path]);
});

test.for([
  ["a row's share of a total", [calc('sum(n)', 't'), group([number, calc('n / t')])]],
  ["another group's total in a row", [group([number]), group([select, calc('sum(n)')], 'h')]],
  ['a column that depends on a field', [select, group([when('s', 'is', ['Yard'])])]],
  ['a minimum equal to the maximum', [field('n', 'number', { min: 0, max: 0 })]],
  [
    '1,000 fields, with the columns',
    [...many(998, (n) => field(`f${n}`, 'text')), group([number])],
  ],
])('a template may have %s', ([, fields]) => {
  expect(compileForm(fields).problems).toBeUndefined();
});
