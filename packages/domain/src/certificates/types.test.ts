import { expect, test } from 'vitest';
import { suggestTypes, typeFinder } from './types';

const types = [
  { name: 'H2S Alive', spellings: [] },
  { name: 'First aid, level 1', spellings: ['Secourisme général'] },
  { name: '高所作業', spellings: [] },
];

test.each([
  ['h₂s-alive', 'H2S Alive'],
  [' FIRST AID (Level 1) ', 'First aid, level 1'],
  ['secourisme general', 'First aid, level 1'],
  ['高所 作業', '高所作業'],
  ['First aid, level 2', undefined],
  ['玉掛け', undefined],
  ['', undefined],
])('“%s” has the type %s', (name, type) => {
  expect(typeFinder(types)(name)?.name).toBe(type);
});

test.each([
  ['level first', ['First aid, level 1']],
  ['secour', ['First aid, level 1']],
  ['H2S alive 2024', ['H2S Alive']],
  ['Rigging', []],
])('“%s” suggests %j', (typed, names) => {
  expect(suggestTypes(types, typed).map(({ name }) => name)).toEqual(names);
});
