import type { FolderItem } from '@safety/contract';
import { sql } from 'kysely';
import type { OrgContext } from '../../core/context';
import { allItems } from './items';

type Item = Pick<FolderItem, 'type' | 'id'>;

/** Archives or restores rows in one statement with their history, since a folder may hold thousands. */
export async function markArchived(
  { db, orgId, actorId, now }: OrgContext,
  kind: 'folder' | 'document',
  ids: readonly string[],
  archived: boolean,
): Promise<void> {
  await sql`
    with changed as (
      update ${sql.table(`${kind}s`)} set archived = ${archived}
      where org_id = ${orgId} and id = any(${ids}::uuid[]) and archived <> ${archived}
      returning org_id, id
    )
    insert into history (org_id, kind, record_id, action, actor_id, at)
    select org_id, ${kind}, id, ${archived ? 'archived' : 'restored'}, ${actorId}, ${now} from changed
  `.execute(db);
}

/** Everything in use in and below a folder, noted as having left with the folder that it is in. */
async function takeContents({ db, orgId }: OrgContext, folderId: string): Promise<Item[]> {
  const { rows } = await sql<Item>`
    with recursive below as (
      select ${folderId}::uuid as id
      union all
      select f.id from folders f join below on f.org_id = ${orgId} and f.parent_id = below.id
    )
    insert into archived_with
    select org_id, parent_id, type, id from ${allItems} items
    where org_id = ${orgId} and parent_id = any(array(select id from below)) and not archived
    returning type, item_id as id
  `.execute(db);
  return rows;
}

/** What left with a folder and is still in it. What had been archived before it stays archived. */
async function releaseContents({ db, orgId }: OrgContext, folderId: string): Promise<Item[]> {
  const { rows } = await sql<Item>`
    with recursive below as (
      select ${folderId}::uuid as id
      union all
      select f.id from below
      join archived_with w on (w.org_id, w.folder_id, w.type) = (${orgId}, below.id, 'folder')
      join folders f on (f.org_id, f.id, f.parent_id) = (w.org_id, w.item_id, w.folder_id)
    ), released as (
      delete from archived_with where org_id = ${orgId} and folder_id in (select id from below)
      returning folder_id, type, item_id as id
    )
    select * from released
    intersect
    select parent_id, type, id from ${allItems} items
    where org_id = ${orgId} and parent_id = any(array(select id from below))
  `.execute(db);
  return rows;
}

/** A folder takes its contents with it, so that nothing in use is ever inside an archived folder. */
export async function setFolderArchived(
  context: OrgContext,
  folderId: string,
  archived: boolean,
): Promise<void> {
  const contents = await (archived ? takeContents : releaseContents)(context, folderId);
  const idsOf = (wanted: string): string[] =>
    contents.filter(({ type }) => type === wanted).map(({ id }) => id);
  await markArchived(context, 'folder', [folderId, ...idsOf('folder')], archived);
  for (const { setArchived = {} } of context.features) {
    for (const [type, set] of Object.entries(setArchived))
      await set(context, idsOf(type), archived);
  }
}
