import { assetTitle, dateIn, type CalendarDate, type Instant } from '@safety/domain';
import type { CallerContext, OrgContext } from '../../../core/context';
import { isAnyOf } from '../../../core/database/sql';

/** What every document of one request shares. Days and times are the organization's. */
export interface Printing extends CallerContext {
  organization: string;
  maker: string;
  day: (at: Instant) => CalendarDate;
  /** It names the zone, so that the hour in which clocks go back is not in doubt. */
  time: (at: Instant) => string;
}

export async function startPrinting(context: CallerContext): Promise<Printing> {
  const { id, timeZone } = context.caller;
  const names = await context.db
    .selectFrom('users')
    .innerJoin('organizations', 'organizations.id', 'users.orgId')
    .select(['users.name as maker', 'organizations.name as organization'])
    .where('users.id', '=', id)
    .executeTakeFirstOrThrow();
  const clock = new Intl.DateTimeFormat('en-US', { timeZone, timeStyle: 'long', hourCycle: 'h23' });
  const day = (at: Instant): CalendarDate => dateIn(timeZone, at);
  return { ...context, ...names, day, time: (at) => `${day(at)} ${clock.format(new Date(at))}` };
}

type Id = string | null | undefined;
export type NameOf = (id: Id) => string;

export async function namesOf({ db, orgId }: OrgContext, ids: readonly Id[]): Promise<NameOf> {
  const people = await db
    .selectFrom('users')
    .select(['id', 'name'])
    .where('orgId', '=', orgId)
    .where(
      isAnyOf(
        'id',
        [...new Set(ids)].filter((id) => typeof id === 'string'),
      ),
    )
    .execute();
  const names = new Map<Id, string>(people.map(({ id, name }) => [id, name]));
  return (id) => names.get(id) ?? 'Not recorded';
}

/** A record's site and asset, as facts. */
export async function placeOf(
  { db, orgId }: OrgContext,
  { siteId, assetId }: { siteId: Id; assetId?: Id },
): Promise<{ Site?: string; Asset?: string }> {
  const place: { Site?: string; Asset?: string } = {};
  if (siteId) {
    const sites = db.selectFrom('sites').select('name');
    place.Site = (await sites.where((eb) => eb.and({ orgId, id: siteId })).executeTakeFirst())
      ?.name;
  }
  if (assetId) {
    const assets = db.selectFrom('assets').select(['name', 'tag']);
    const asset = await assets.where((eb) => eb.and({ orgId, id: assetId })).executeTakeFirst();
    place.Asset = asset ? assetTitle(asset) : 'One that has not reached the server';
  }
  return place;
}
