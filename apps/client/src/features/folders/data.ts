import { foldersFeed, type Folder } from '@safety/contract';
import { feedCollection } from '@safety/sync';

export const folders = feedCollection(foldersFeed);

/** Returns a function that gives the folders from the top level down to the one named. */
export function pathFinder(all: readonly Folder[]): (folderId: string | null) => Folder[] {
  const byId = new Map<string | null, Folder>(all.map((folder) => [folder.id, folder]));
  return (folderId) => {
    const path: Folder[] = [];
    // Between two pages of a pull, the device may hold half of a rearrangement, and so a cycle.
    for (let at = byId.get(folderId); at && !path.includes(at); at = byId.get(at.parentId)) {
      path.unshift(at);
    }
    return path;
  };
}
