import { assetTitle, dateIn, type CalendarDate, type Instant } from '@safety/domain';
import type { CallerContext, OrgContext } from '../../../core/context';
import { isAnyOf } from '../../../core/database/sql';
import type { Fact } from './layout';

/** What every document of one request shares. Days and times are the organization's. */
export interface Printing extends CallerContext {
  organization: string;
  maker: string;
  day: (at: Instant) => CalendarDate;
  /** Short, but with the month in letters, so that no reader can take it for the day. */
  date: (day: CalendarDate) => string;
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
  const { language, locale } = context.t;
  const dates = new Intl.DateTimeFormat(locale, { dateStyle: 'medium', timeZone: 'UTC' });
  const clock = new Intl.DateTimeFormat(language, {
    timeZone,
    hourCycle: 'h23',
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
    timeZoneName: 'short',
  });
  const day = (at: Instant): CalendarDate => dateIn(timeZone, at);
  const date = (on: CalendarDate): string => dates.format(new Date(on));
  const time = (at: Instant): string => `${date(day(at))} ${clock.format(new Date(at))}`;
  return { ...context, ...names, day, date, time };
}

type Id = string | null | undefined;
export type NameOf = (id: Id) => string;

export async function namesOf(
  { db, orgId, t }: CallerContext,
  ids: readonly Id[],
): Promise<NameOf> {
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
  return (id) => names.get(id) ?? t('Not recorded');
}

export async function siteName({ db, orgId }: OrgContext, id: Id): Promise<string | undefined> {
  if (!id) return undefined;
  const sites = db.selectFrom('sites').select('name');
  return (await sites.where((eb) => eb.and({ orgId, id })).executeTakeFirst())?.name;
}

async function assetName({ db, orgId, t }: CallerContext, id: Id): Promise<string | undefined> {
  if (!id) return undefined;
  const assets = db.selectFrom('assets').select(['name', 'tag']);
  const asset = await assets.where((eb) => eb.and({ orgId, id })).executeTakeFirst();
  return asset ? assetTitle(asset) : t('One that has not reached the server');
}

export async function placeOf(
  context: CallerContext,
  { siteId, assetId }: { siteId: Id; assetId?: Id },
): Promise<Fact[]> {
  return [
    ['Site', await siteName(context, siteId)],
    ['Asset', await assetName(context, assetId)],
  ];
}
