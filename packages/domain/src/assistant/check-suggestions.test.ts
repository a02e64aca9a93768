import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compilePublished, Sheet } from '../forms';
import { checkSuggestions } from '.';

const KEY = '6f1c2a34-0000-4000-8000-000000000001';
const columns = (prefix = '') =>
  [
    ['text'],
    ['number', { min: 1, max: 5 }],
    ['date'],
    ['select', { options: ['A', 'B'] }],
    ['multiselect', { options: ['A', 'B', 'C'], max: 2 }],
    ['checkbox'],
    ['check'],
    ['signature'],
    ['photo'],
    ['calc', { formula: `${prefix}number * 2` }],
  ].map(([type, more]) => ({ key: prefix + type, label: type, type, required: false, ...more }));
const fields = [
  ...columns(),
  { key: 'section', label: 'section', type: 'section' },
  { key: 'crew', label: 'crew', type: 'crew' },
  { key: 'group', label: 'group', type: 'group', max: 3, fields: columns('in_') },
];

test.each([
  ['text', 'Bay 2', 'Bay 2'],
  ['text', 7],
  ['text', ' '],
  ['text', 'a\0b'],
  ['number', 5, 5],
  ['number', '2.5', 2.5],
  ['number', 6],
  ['number', NaN],
  ['number', true],
  ['date', '2027-02-28', '2027-02-28'],
  ['date', '2027-02-30'],
  ['select', 'B', 'B'],
  ['select', 'Z'],
  ['multiselect', ['B', 'Z', 'A', 'A'], ['A', 'B']],
  ['multiselect', ['A', 'B', 'C']],
  ['multiselect', 'A'],
  ['checkbox', true, true],
  ['checkbox', 'yes'],
  ['check', { result: 'fail', note: 'Bent', photo: KEY }, { result: 'fail', note: 'Bent' }],
  ['check', { result: 'fail', note: 3 }, { result: 'fail' }],
  ['check', { result: 'pass' }],
  ['check', { result: 'na' }],
  ['signature', KEY],
  ['photo', KEY],
  ['calc', 4],
  ['section', 'Text'],
  ['crew', [{ userId: null, name: 'Gus', signature: KEY }]],
  ['unknown', 'Text'],
])('%s given %j, alone and in a row', (key, given, kept = undefined) => {
  const answer = { [key]: given, group: [{ [`in_${key}`]: given }] };
  expect(checkSuggestions(fields, answer)).toEqual(
    kept === undefined ? {} : { [key]: kept, group: [{ [`in_${key}`]: kept }] },
  );
});

test('no more rows are suggested than the group takes', () => {
  const group = Array.from({ length: 1000 }, (_, n) => ({ in_text: `Row ${n}` }));
  expect(checkSuggestions(fields, { group })).toEqual({ group: group.slice(0, 3) });
});

test('whatever an assistant answers, the form can take what is kept', () => {
  const junk = (of) => fc.dictionary(fc.constantFrom(...of.map(({ key }) => key)), fc.anything());
  const rows = fc.record({ group: fc.array(fc.oneof(junk(columns('in_')), fc.anything())) });
  const form = compilePublished(fields);
  fc.assert(
    fc.property(fc.oneof(fc.anything(), junk(fields), rows), (answer) => {
      expect([...new Sheet(form, checkSuggestions(fields, answer)).problems()]).toEqual([]);
    }),
    { seed: 6, numRuns: 500 },
  );
});
