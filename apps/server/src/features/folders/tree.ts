import { MAX_FOLDER_DEPTH, type Folder } from '@safety/contract';
import { sql } from 'kysely';
import type { OrgContext } from '../../core/context';
import { takeTurn } from '../../core/database/sql';
import { recordHistory } from '../../core/history';
import { invalid } from '../../core/http/refusals';

const NO_SUCH_FOLDER = 'Choose a folder of this organization.';

export function findFolder({ db, orgId }: OrgContext, id: string): Promise<Folder | undefined> {
  return db
    .selectFrom('folders')
    .selectAll()
    .where((eb) => eb.and({ orgId, id }))
    .executeTakeFirst();
}

/** Refuses a write whose `folderId` names no folder of the organization. */
export async function checkFolderId(context: OrgContext, folderId: string): Promise<void> {
  if (!(await findFolder(context, folderId))) throw invalid({ folderId: NO_SUCH_FOLDER });
}

async function checkPlace({ db, orgId }: OrgContext, id: string, parentId: string): Promise<void> {
  const { rows } = await sql<{ above: string[]; height: number }>`
    with recursive above as (
      select id, parent_id from folders where org_id = ${orgId} and id = ${parentId}
      union all
      select f.id, f.parent_id from folders f join above on f.org_id = ${orgId} and f.id = above.parent_id
    ), below as (
      select ${id}::uuid as id, 1 as level
      union all
      select f.id, level + 1 from folders f join below on f.org_id = ${orgId} and f.parent_id = below.id
    )
    select array(select id from above) as above, (select max(level) from below) as height
  `.execute(db);
  for (const { above, height } of rows) {
    if (above.length === 0) throw invalid({ parentId: NO_SUCH_FOLDER });
    if (above.includes(id)) throw invalid({ parentId: 'A folder cannot be inside itself.' });
    if (above.length + height > MAX_FOLDER_DEPTH) {
      throw invalid({ parentId: `Folders can be at most ${MAX_FOLDER_DEPTH} deep.` });
    }
  }
}

export async function saveFolder(context: OrgContext, folder: Folder): Promise<Folder> {
  const { id, name, parentId } = folder;
  // One turn for the whole tree: two moves that are each sound can make a cycle together.
  await takeTurn(context, 'folders');
  const before = await findFolder(context, id);
  if (before?.name === name && before.parentId === parentId) return before;
  if (parentId) await checkPlace(context, id, parentId);

  await context.db
    .insertInto('folders')
    .values(folder)
    .onConflict((row) => row.columns(['orgId', 'id']).doUpdateSet({ name, parentId }))
    .execute();
  await recordHistory(context, {
    kind: 'folder',
    recordId: id,
    action: before ? 'changed' : 'created',
    data: { name, parentId },
  });
  return folder;
}
