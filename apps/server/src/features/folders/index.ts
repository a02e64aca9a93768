import { foldersFeed } from '@safety/contract';
import { feedSource } from '../../core/changes/feed-source';
import type { Feature } from '../../core/feature';
import { routes } from './routes';

export { markArchived } from './archive';
export { hasEveryWord } from './items';
export { checkFolderId, lockFolders } from './tree';

export const folders: Feature = {
  routes,
  feeds: [
    feedSource(foldersFeed, ({ db, orgId, caller }) =>
      db
        .selectFrom('folders')
        .selectAll()
        .$if(caller.role !== 'admin', (all) => all.select('archived as gone'))
        .where('orgId', '=', orgId),
    ),
  ],
};
