import { expect, test } from 'vitest';
import { buildTree } from './folder-tree';
import { placesIn } from './places';

const folder = (name, parentId = null, archived = false) => ({
  id: name,
  name,
  parentId,
  archived,
});
const filed = (type, title, folderId, archived = false) => ({
  type,
  archived,
  row: { id: title, title, folderId },
});
const names = (entries) => entries.map(({ name }) => name);

const tree = buildTree(
  [folder('Yard'), folder('Zone échelles', 'Yard'), folder('Old', 'Yard', true)],
  [
    filed('template', 'Bay 1', 'Yard', true),
    filed('document', 'Échelle en bois', 'Old', true),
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
  expect(names(tree.search('ECHEL', false))).toEqual(['Zone échelles', 'Échelle fixe']);
  expect(names(tree.search('fixe échelle', false))).toEqual(['Échelle fixe']);
});

test('a path ends even while the device holds half of a rearrangement', () => {
  expect(names(buildTree([folder('A', 'B'), folder('B', 'A')], []).pathTo('A'))).toEqual([
    'B',
    'A',
  ]);
});

test('what is archived shows only in the archive, under the folder that it left with', () => {
  expect(tree.countIn('Yard')).toBe(3);
  expect(names(tree.archive())).toEqual(['Old', 'Bay 1']);
  expect(names(tree.entriesIn('Old'))).toEqual(['Échelle en bois']);
  expect(names(tree.search('echel', true))).toEqual(['Échelle en bois']);
});

test('a folder is offered no place inside itself, in the archive or too deep for what it holds', () => {
  const chain = Array.from({ length: 20 }, (_, n) => folder(`${n + 1}`, n ? `${n}` : null));
  const all = [
    ...chain,
    folder('A'),
    folder('B', 'A'),
    folder('C', 'B', true),
    folder('D', null, true),
  ];
  const places = (movingId) => placesIn(all, movingId).map(({ value }) => value);
  expect(places('A')).toEqual(names(chain.slice(0, 17)));
  expect(places()).toEqual([...names(chain), 'A', 'B']);
});
