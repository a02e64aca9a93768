import { randomUUID } from 'node:crypto';
import { compileForm } from '@safety/domain';
import { field } from '@safety/testing/forms';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { STARTERS } from '../../starters';
import { definitionsOf, draftOf } from './convert';
import { Editor } from './editor';
import { optionsIn } from './edits';
import { keyFor } from './keys';
import { conditionSources, formulaInputs } from './outline';
import { selfContained } from './pages';
import { judge, placesOfFaults } from './verdict';

const folderId = randomUUID();

function open(fields, publishedKeys = []) {
  const content = { ...draftOf({ title: 'Lift plan', language: 'en', fields }, '.'), folderId };
  const state = { content, bench: { publishedKeys } };
  const editor = new Editor({ state, change: (next) => (state.content = next) });
  return {
    editor,
    published: () => definitionsOf(editor.fields, '.'),
    faults: () => placesOfFaults(judge(state.content, '.')),
    /** A letter at a time, as a person would. */
    typeLabel(id, label) {
      for (let end = 0; end <= label.length; end++)
        editor.change(id, { label: label.slice(0, end) }, 'label');
    },
  };
}

const LOADS = field('loads', 'group', {
  fields: [
    field('weight', 'number'),
    field('double', 'calc', { formula: 'weight × 2' }),
    field('why', 'text', { showIf: { key: 'double', test: 'above', value: 2.5 } }),
  ],
});

test.each(STARTERS)('$title compiles, and comes through the builder unchanged', (starter) => {
  expect(compileForm(starter.fields).problems).toBeUndefined();
  expect(judge({ ...draftOf(starter, ','), folderId }, ',').write.fields).toEqual(starter.fields);
});

test.each([
  ['Hauteur de l’échelle (m)', 'hauteur_de_lechelle_m'],
  ['Größe / Løft', 'grosse_loft'],
  ['3.1 Brakes', 'brakes'],
  ['H₂S in ppm', 'h2s_in_ppm'],
  ['高度', 'number'],
  ['Высота 2', 'number'],
  ['Name', 'name_3'],
  ['Constructor', 'constructor_2'],
  ['__proto__', 'proto'],
  ['True', 'true_2'],
  ['Sum', 'sum_2'],
  ['Has everyone been told where the muster point is?', 'has_everyone_been_told_where_the'],
])('the label %s gets the key %s', (label, key) => {
  expect(keyFor({ label, type: 'number' }, new Set(['name', 'name_2']))).toBe(key);
});

test('any labels get keys that can be published', () => {
  const labels = fc.array(fc.string({ unit: 'grapheme', maxLength: 90, size: 'max' }));
  const property = fc.property(labels, (all) => {
    const { editor, published } = open([]);
    for (const label of [...all, ...all, 'x'.repeat(99)]) {
      editor.add('text', {});
      editor.change(editor.state.openId, { label });
    }
    expect(compileForm(published()).problems).toBeUndefined();
  });
  fc.assert(property, { seed: 6, numRuns: 50 });
});

test('formulas and conditions follow a key, and a published key stays and is not given again', () => {
  const total = field('total', 'calc', { formula: 'sum(weight) + tare' });
  const { editor, typeLabel, published } = open(
    [field('tare', 'number'), LOADS, total],
    ['tare', 'mass'],
  );
  typeLabel('weight', 'Mass');
  typeLabel('double', 'Twice');
  typeLabel('tare', 'Rigging');
  expect(published()).toMatchObject([
    { key: 'tare', label: 'Rigging' },
    { fields: [{ key: 'mass_2' }, { formula: 'mass_2 × 2' }, { showIf: { key: 'twice' } }] },
    { formula: 'sum(mass_2) + tare' },
  ]);
  expect(editor.state.past).toHaveLength(3);
});

test('a label that passes through a deleted field’s key does not take over its formula', () => {
  const { editor, typeLabel, published } = open([
    field('load', 'number'),
    field('x', 'number'),
    field('half', 'calc', { formula: 'load / 2' }),
  ]);
  editor.remove(editor.fields[0]);
  typeLabel('x', 'Load limit');
  expect(published()).toMatchObject([{ key: 'load_limit' }, { formula: 'load / 2' }]);
});

test('a condition follows a reworded option, also through another option’s words', () => {
  const { editor, published } = open([
    field('safe', 'select', { options: ['No', 'Not sure'] }),
    field('why', 'text', { showIf: { key: 'safe', test: 'is', value: ['Not sure'] } }),
  ]);
  const [no, unsure] = editor.fields[0].options;
  for (const text of ['No', '', 'Unknown'])
    editor.change('safe', { options: [no, { ...unsure, text }] });
  expect(published()[1].showIf.value).toEqual(['Unknown']);
});

test('a duplicated group refers to its own columns', () => {
  const { editor, published, faults } = open([LOADS]);
  editor.duplicate(editor.fields[0], 'More loads');
  expect(published()).toMatchObject([
    LOADS,
    {
      key: 'more_loads',
      fields: [{}, { formula: 'weight_2 × 2' }, { showIf: { key: 'double_2' } }],
    },
  ]);
  expect(faults()).toEqual([]);
});

test('a section moves with its fields, and takes in none from above the first heading', () => {
  const { editor } = open(
    [...'xAabBc'].map((key) => field(key, /[A-Z]/.test(key) ? 'section' : 'text')),
  );
  const order = () => editor.fields.map(({ key }) => key).join('');
  editor.move(editor.fields[4], -1);
  expect(order()).toBe('xBcAab');
  editor.move(editor.fields[1], -1);
  expect(order()).toBe('xBcAab');
  editor.move(editor.fields[2], 1);
  expect(order()).toBe('xBAcab');
  editor.moveAlone('A', 2);
  expect(order()).toBe('xBcaAb');
});

test('a move or a deletion that breaks a field points at it, and can be undone and redone', () => {
  const { editor, faults, published } = open([LOADS]);
  editor.moveAlone('why', -1);
  expect(faults()).toEqual([{ id: 'why', property: 'showIf' }]);
  editor.undo();
  editor.remove(editor.fields[0].fields[0]);
  expect(faults()).toEqual([{ id: 'double', property: 'formula' }]);
  editor.remove(editor.fields[0].fields[0]);
  expect(faults()).toEqual([{ id: 'why', property: 'showIf' }]);
  for (const step of [editor.undo, editor.undo, editor.redo, editor.undo]) step();
  expect(published()).toEqual([LOADS]);
});

test.each([
  [{ type: 'select' }, 'options'],
  [{ type: 'select', options: [{ id: 'a', text: 'x'.repeat(201) }] }, 'options'],
  [{ type: 'calc', formula: '2 +' }, 'formula'],
  [{ min: '1,5' }, 'min'],
  [{ min: '5', max: '1' }, 'min'],
  [{ label: ' ' }, 'label'],
  [{ key: 'a' }, 'label'],
])('%j is refused at its %s', (changes, property) => {
  const { editor, faults } = open([field('a', 'text'), field('b', 'number')]);
  editor.change('b', changes);
  expect(faults()).toEqual([{ id: 'b', property }]);
});

test('the editors offer only what the engine takes', () => {
  const { fields } = open([field('tare', 'number'), LOADS, field('total', 'calc')]).editor;
  const terms = (id) => formulaInputs(fields, id).map(({ term }) => term);
  const sources = (id) => conditionSources(fields, id).map(({ key }) => key);
  expect(terms('total')).toEqual(['tare', 'sum(weight)', 'sum(double)']);
  expect(terms('double')).toEqual(['tare', 'weight', 'total']);
  expect([sources('double'), sources('total')]).toEqual([['tare', 'weight'], ['tare']]);
  expect(sources('loads')).toEqual(['tare']);
});

test('a long form turns to the field in hand, and previews it with all that it depends on', () => {
  const fillers = Array.from({ length: 46 }, (_, index) => field(`q${index}`, 'text'));
  const lifting = field('lifting', 'section', { showIf: { key: 'lift', test: 'answered' } });
  const total = field('total', 'calc', { formula: 'sum(weight)' });
  const { editor } = open([
    field('lift', 'checkbox'),
    lifting,
    LOADS,
    ...fillers,
    total,
    field('z', 'text'),
  ]);
  editor.moveAlone('total', 1);
  expect(editor.state).toMatchObject({ page: 1, openId: 'total' });
  expect(selfContained(editor.fields, 1).map(({ key }) => key)).toEqual([
    'lift',
    'lifting',
    'loads',
    'total',
  ]);
});

test('a pasted list loses its bullets, blanks and repeats, and keeps its minus signs', () => {
  const options = optionsIn('• Yard\r\n\n- Shop\t-5 °C\nYard\nBay', [{ id: 'a', text: 'Bay' }]);
  expect(options.map(({ text }) => text)).toEqual(['Yard', 'Shop', '-5 °C']);
});
