import { sitesFeed, type Site } from '@safety/contract';
import { feedSource } from '../../core/changes/feed-source';
import type { OrgContext } from '../../core/context';
import { takeLock } from '../../core/database/locks';
import { violates } from '../../core/database/sql';
import { recordHistory } from '../../core/history';
import { invalid } from '../../core/http/refusals';

export const siteSource = feedSource(sitesFeed, ({ db, orgId }) =>
  db.selectFrom('sites').selectAll().where('orgId', '=', orgId),
);

export async function saveSite(context: OrgContext, site: Site): Promise<Site> {
  const { id, ...data } = site;
  await takeLock(context, id);
  const { rowVersion } = await context.db
    .insertInto('sites')
    .values({ ...site, orgId: context.orgId })
    .onConflict((row) => row.columns(['orgId', 'id']).doUpdateSet(data))
    .returning('rowVersion')
    .executeTakeFirstOrThrow()
    .catch((error: unknown) => {
      if (!violates(error, 'sites_name_key')) throw error;
      throw invalid({ name: 'Another site has this name.' });
    });
  const action = rowVersion === 1 ? 'created' : 'changed';
  await recordHistory(context, { kind: 'site', recordId: id, action, data });
  return site;
}
