import { itemOrder, MAX_FOLDER_DEPTH, type Folder } from '@safety/contract';
import type { Option } from '../../ui/inputs/option-list';
import { pathFinder } from './data';

export const pathText = (path: readonly Folder[]): string =>
  path.map(({ name }) => name).join(' › ');

/** The folders in use, each by its path. Given a folder to move, only those that it can go in. */
export function placesIn(all: readonly Folder[], movingId?: string): Option<string>[] {
  const pathTo = pathFinder(all);
  const places = all.map((folder) => {
    const path = pathTo(folder.id);
    return { ...folder, path, movingAt: path.findIndex(({ id }) => id === movingId) };
  });
  // Archived folders count toward the height, since they move too and may be restored.
  const height = places.reduce(
    (most, { path, movingAt }) => (movingAt < 0 ? most : Math.max(most, path.length - movingAt)),
    0,
  );
  return places
    .filter(({ archived, movingAt }) => !archived && movingAt < 0)
    .filter(({ path }) => path.length + height <= MAX_FOLDER_DEPTH)
    .map(({ id, path }) => ({
      option: { value: id, label: pathText(path) },
      key: path.map(({ name }) => itemOrder('folder', name)).join('\n'),
    }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ option }) => option);
}
