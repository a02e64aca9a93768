import type { FolderItem, Page } from '@safety/contract';
import { sql, type Expression } from 'kysely';
import type { OrgContext } from '../../core/context';
import { readPage } from '../../core/database/paging';

// Each row has the columns of all three types. The answer's schema keeps those of its own.
export const allItems = sql<{ orgId: string; archived: boolean }>`(
  select 'folder' as type, org_id, id, archived, place, search_text,
    name, parent_id, null as title, null::uuid as folder_id,
    null as kind, null::uuid as file_key, null as language, null::integer as version
  from folders
  union all
  select 'document', org_id, id, archived, place, search_text,
    title, folder_id, title, folder_id, kind::text, file_key, null, null
  from documents
  union all
  select 'template', org_id, id, retired, place, search_text,
    title, folder_id, title, folder_id, null, null, language, version
  from templates
)`;

export function isIn(folderId: string | null): Expression<boolean> {
  return folderId ? sql`parent_id = ${folderId}` : sql`parent_id is null`;
}

export function hasEveryWord(search: string): Expression<boolean> {
  const tests = search.split(/\s+/).map((word) => sql`strpos(search_text, fold_name(${word})) > 0`);
  return sql`${sql.join(tests, sql` and `)}`;
}

export function readItems(
  { db, orgId }: OrgContext,
  filter: Expression<boolean>,
  cursor: string | undefined,
): Promise<Page<FolderItem>> {
  const query = db
    .selectFrom(allItems.as('items'))
    .selectAll()
    .where((eb) => eb.and({ orgId, archived: false }))
    .where(filter)
    .$castTo<FolderItem>();
  return readPage(query, { by: sql`place`, id: 'id' }, cursor);
}
