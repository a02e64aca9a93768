import { exportAssets, type Asset } from '@safety/contract';
import {
  assetListing,
  assetMatcherFor,
  byAssetPlace,
  isInAssetView,
  spellingKey,
  type AssetView,
} from '@safety/domain';
import { sql } from 'kysely';
import {
  ASSIGNED_TO,
  FIELD_HEADINGS,
  NOT_IMPORTED,
  OWN_FIELD,
  type Cell,
} from '../../../../core/cells';
import type { CallerContext } from '../../../../core/context';
import { isAnyOf } from '../../../../core/database/sql';
import { inEveryLanguage } from '../../../../core/language';
import { selectAssets } from '../../../assets';
import { selectDirectory } from '../../../people';
import { BATCH, inPages } from '../batches';
import { nameOf, notImported, translated, type Column } from '../columns';
import { exportRoute, table } from '../export-route';

type Row = Asset & { parent: string | null; holder: string | null };

const SERVICE_WORDS = {
  retired: 'Retired',
  stopped: 'Out of service',
  parentStopped: 'Parent out of service',
  partStopped: 'Sub-asset out of service',
  inService: 'In service',
} as const;

const parent = sql<string | null>`(select coalesce(nullif(p.tag, ''), p.name) from assets p
  where (p.org_id, p.id) = (assets.org_id, assets.parent_id))`;

type Stop = 'stopped' | 'parentStopped' | 'partStopped';

/** The assets that are out of service, and those above and below them. The worst status stands. */
async function readStopped({ db, orgId }: CallerContext): Promise<Map<string, Stop>> {
  const { rows } = await sql<{ id: string; stop: Stop }>`
    with recursive own as (
      select id, parent_id from assets
      where org_id = ${orgId} and not retired
        and id in (select asset_id from asset_stops where org_id = ${orgId} and returned_at is null)
    ), above as (
      table own union
      select a.id, a.parent_id from above s join assets a on a.org_id = ${orgId} and a.id = s.parent_id
    ), below as (
      select id from own union
      select a.id from below s join assets a on a.org_id = ${orgId} and a.parent_id = s.id
    )
    select id, 'partStopped' as stop, 1 as rank from above
    union all select id, 'parentStopped', 2 from below
    union all select id, 'stopped', 3 from own
    order by rank`.execute(db);
  return new Map(rows.map(({ id, stop }) => [id, stop]));
}

/** The screen searches and sorts on the device, so the same rules run here rather than in SQL. */
async function survey(
  context: CallerContext,
  { show, search = '' }: { show?: AssetView; search?: string },
  stops: Map<string, Stop>,
): Promise<{ ids: string[]; fieldNames: string[] }> {
  const matches = assetMatcherFor(search, search ? await selectDirectory(context).execute() : []);
  const found = [];
  const names = new Set<string>();
  for await (const batch of inPages(selectAssets(context), { by: sql`id`, id: 'id' })) {
    for (const asset of batch) {
      const { text, place } = assetListing(asset);
      const standing = { stopped: stops.get(asset.id) === 'stopped', myId: context.caller.id };
      if (!matches(text, asset) || (show && !isInAssetView(show, asset, standing))) continue;
      found.push({ id: asset.id, place });
      for (const name of Object.keys(asset.fields)) names.add(name);
    }
  }
  return { ids: found.sort(byAssetPlace).map(({ id }) => id), fieldNames: [...names].sort() };
}

async function* batchesOf(context: CallerContext, ids: string[]): AsyncIterable<Row[]> {
  for (let at = 0; at < ids.length; at += BATCH) {
    const some = ids.slice(at, at + BATCH);
    yield await selectAssets(context)
      .select([parent.as('parent'), nameOf(context, 'users', 'assignedUserId').as('holder')])
      .where(isAnyOf('id', some))
      .orderBy(sql`array_position(${some}::uuid[], id)`)
      .execute();
  }
}

function fieldOf({ fields }: Row, name: string): Cell {
  const value = Object.hasOwn(fields, name) ? fields[name] : null;
  // A spreadsheet keeps 15 digits of a number.
  const fits = typeof value === 'number' && Number(value.toPrecision(15)) === value;
  return fits ? value : value?.toString();
}

const { assetId, parentId, personId } = FIELD_HEADINGS;
const RECORD_IDS = [assetId, parentId, personId].flatMap(inEveryLanguage).map(spellingKey);
const MARKS = [...inEveryLanguage(NOT_IMPORTED), ...inEveryLanguage(OWN_FIELD)];

/** An import acts on these in any language, wherever their column stands. */
const isReserved = (name: string): boolean =>
  MARKS.some((mark) => name.toLowerCase().endsWith(mark)) ||
  RECORD_IDS.some((key) => spellingKey(name).startsWith(key));

export const assets = exportRoute(exportAssets, 'Assets', async (context, filters) => {
  const { t } = context;
  const words = translated(t, SERVICE_WORDS);
  const stops = await readStopped(context);
  const { ids, fieldNames } = await survey(context, filters, stops);
  const statusOf = ({ id, retired }: Row): string =>
    words[retired ? 'retired' : (stops.get(id) ?? 'inService')];
  const details: Column<Row>[] = [
    [t(FIELD_HEADINGS.asset), (row) => row.name],
    [t(FIELD_HEADINGS.tag), (row) => row.tag],
    [t(FIELD_HEADINGS.serial), (row) => row.serial],
    [t(FIELD_HEADINGS.parent), (row) => row.parent],
    [t(ASSIGNED_TO), (row) => row.holder],
    [notImported(t, 'Status'), statusOf],
  ];
  const recordIds: Column<Row>[] = [
    [t(FIELD_HEADINGS.assetId), (row) => row.id],
    [t(FIELD_HEADINGS.parentId), (row) => row.parentId],
    [t(FIELD_HEADINGS.personId), (row) => row.assignedUserId],
  ];
  const fields = fieldNames.map((name): Column<Row> => {
    const mistakable =
      details.some(([heading]) => heading.toLowerCase() === name.toLowerCase()) || isReserved(name);
    return [mistakable ? `${name} ${t(OWN_FIELD)}` : name, (row) => fieldOf(row, name)];
  });
  return table(batchesOf(context, ids), [...details, ...fields, ...recordIds]);
});
