import { expect, test } from 'vitest';
import { buildTree } from './folder-tree';

const folder = (name, parentId = null) => ({ id: name, name, parentId });
const filed = (type, title, folderId) => ({ type, row: { id: title, title, folderId } });
const names = (entries) => entries.map(({ name }) => name);

const tree = buildTree(
  [folder('Yard'), folder('Zone échelles', 'Yard')],
  [
    filed('document', 'Bay 10', 'Yard'),
    filed('template', 'bay 9', 'Yard'),
    filed('document', 'Échelle fixe', 'Zone échelles'),
  ],
);

test('folders come first, and numbers count as numbers', () => {
  expect(names(tree.entriesIn(null))).toEqual(['Yard']);
  expect(names(tree.entriesIn('Yard'))).toEqual(['Zone échelles', 'bay 9', 'Bay 10']);
});

test('a search looks in every folder, whatever the case, accents and order of words', () => {
  expect(names(tree.search('ECHEL'))).toEqual(['Zone échelles', 'Échelle fixe']);
  expect(names(tree.search('fixe échelle'))).toEqual(['Échelle fixe']);
});

test('a path ends even while the device holds half of a rearrangement', () => {
  expect(names(buildTree([folder('A', 'B'), folder('B', 'A')], []).pathTo('A'))).toEqual([
    'B',
    'A',
  ]);
});
