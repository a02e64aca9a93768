import { foldersFeed } from '@safety/contract';
import { feedSource } from '../../core/changes/feed-source';
import type { Feature } from '../../core/feature';
import { routes } from './routes';

export { checkFolderId } from './tree';

export const folders: Feature = {
  routes,
  feeds: [
    feedSource(foldersFeed, ({ db, orgId }) =>
      db.selectFrom('folders').selectAll().where('orgId', '=', orgId),
    ),
  ],
};
