import { itemOrder, type Folder, type FolderItem } from '@safety/contract';
import { foldText, matcherFor } from '@safety/domain';
import { pathFinder } from './data';

/** What another feature keeps in a folder. */
export interface Filed {
  type: Exclude<FolderItem['type'], 'folder'>;
  row: { id: string; folderId: string; title: string };
  archived: boolean;
}

export interface Entry<Item extends Filed> {
  /** With the type, since a document and a template may have been given the same id. */
  id: string;
  name: string;
  parentId: string | null;
  archived: boolean;
  item: Item | { type: 'folder'; row: Folder };
}

export interface FolderTree<Item extends Filed> {
  pathTo(folderId: string | null): Folder[];
  countIn(folderId: string): number;
  /** What is in use, unless the folder is itself archived. */
  entriesIn(folderId: string | null): Entry<Item>[];
  /** What is archived, without what lies inside an archived folder. */
  archive(): Entry<Item>[];
  /** Looks in every folder, at what is in use or at what is archived. */
  search(text: string, archived: boolean): Entry<Item>[];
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
    const { archived } = item.type === 'folder' ? item.row : item;
    siblings.push({ id: `${item.row.id} ${item.type}`, name, parentId, archived, item });
    children.set(parentId, siblings);
  }
  for (const row of folders) add({ type: 'folder', row }, row.name, row.parentId);
  for (const item of items) add(item, item.row.title, item.row.folderId);

  const archivedIds = new Set<string | null>(
    folders.filter(({ archived }) => archived).map(({ id }) => id),
  );
  const isLikeItsFolder = (entry: Entry<Item>): boolean =>
    entry.archived === archivedIds.has(entry.parentId);
  const shownIn = (folderId: string | null): Entry<Item>[] =>
    children.get(folderId)?.filter(isLikeItsFolder) ?? [];
  const everything = (): Entry<Item>[] => [...children.values()].flat();

  // Sorted and folded at the first search, so that each later keystroke is one pass over it.
  let index: { entry: Entry<Item>; folded: string }[] | undefined;

  return {
    pathTo: pathFinder(folders),
    countIn: (folderId) => shownIn(folderId).length,
    entriesIn: (folderId) => inOrder(shownIn(folderId)),
    archive: () => inOrder(everything().filter((one) => one.archived && !isLikeItsFolder(one))),
    search(text, archived) {
      index ??= inOrder(everything()).map((entry) => ({ entry, folded: foldText(entry.name) }));
      const matches = matcherFor(text);
      return index
        .filter(({ entry, folded }) => entry.archived === archived && matches(folded))
        .map(({ entry }) => entry);
    },
  };
}
