import { organizationFeed } from '@safety/contract';
import { feedSource } from '../../core/changes/feed-source';
import type { Feature } from '../../core/feature';
import { routes } from './routes';
import { siteSource } from './sites';

export { createOrganization, endFirstSteps, timeZoneOf } from './queries';
export { saveSite } from './sites';

export const organization: Feature = {
  routes,
  feeds: [
    feedSource(organizationFeed, ({ db, orgId }) =>
      db.selectFrom('organizations').selectAll().where('id', '=', orgId),
    ),
    siteSource,
  ],
};
