import { itemOrder, type Folder, type FolderItem } from '@safety/contract';
import { foldText, matcherFor } from '@safety/domain';
import { pathFinder } from './data';

/** What another feature keeps in a folder. */
export interface Filed {
  type: Exclude<FolderItem['type'], 'folder'>;
  row: { id: string; folderId: string; title: string };
}

export interface Entry<Item extends Filed> {
  /** With the type, since a document and a template may have been given the same id. */
  id: string;
  name: string;
  parentId: string | null;
  item: Item | { type: 'folder'; row: Folder };
}

export interface FolderTree<Item extends Filed> {
  pathTo(folderId: string | null): Folder[];
  countIn(folderId: string): number;
  entriesIn(folderId: string | null): Entry<Item>[];
  /** Looks in every folder. */
  search(text: string): Entry<Item>[];
}

function inOrder<Item extends Filed>(entries: readonly Entry<Item>[]): Entry<Item>[] {
  return entries
    .map((entry) => ({ entry, key: itemOrder(entry.item.type, entry.name) }))
    .sort((a, b) => ((a.key === b.key ? a.entry.id < b.entry.id : a.key < b.key) ? -1 : 1))
    .map(({ entry }) => entry);
}

export function buildTree<Item extends Filed>(
  folders: readonly Folder[],
  items: readonly Item[],
): FolderTree<Item> {
  const children = new Map<string | null, Entry<Item>[]>();
  function add(item: Entry<Item>['item'], name: string, parentId: string | null): void {
    const siblings = children.get(parentId) ?? [];
    siblings.push({ id: `${item.row.id} ${item.type}`, name, parentId, item });
    children.set(parentId, siblings);
  }
  for (const row of folders) add({ type: 'folder', row }, row.name, row.parentId);
  for (const item of items) add(item, item.row.title, item.row.folderId);

  // Sorted and folded at the first search, so that each later keystroke is one pass over it.
  let index: { entry: Entry<Item>; folded: string }[] | undefined;

  return {
    pathTo: pathFinder(folders),
    countIn: (folderId) => children.get(folderId)?.length ?? 0,
    entriesIn: (folderId) => inOrder(children.get(folderId) ?? []),
    search(text) {
      index ??= inOrder([...children.values()].flat()).map((entry) => ({
        entry,
        folded: foldText(entry.name),
      }));
      const matches = matcherFor(text);
      return index.filter(({ folded }) => matches(folded)).map(({ entry }) => entry);
    },
  };
}
