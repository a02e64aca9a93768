import type {
  EarlierWork,
  Page,
  TemplateDraft,
  TemplateFilter,
  TemplateSummary,
  Workbench,
} from '@safety/contract';
import { sql, type RawBuilder } from 'kysely';
import type { OrgContext } from '../../core/context';
import { readPage } from '../../core/database/paging';
import { hasEveryWord } from '../folders';
import { readTemplate } from './queries';

export function readDraft(
  { db, orgId }: OrgContext,
  which: { templateId: string } & ({ id: string } | { state: 'open' }),
): Promise<TemplateDraft | undefined> {
  return db
    .selectFrom('templateDrafts')
    .select(['id', 'baseVersion', 'savedAt as at'])
    .select(sql<TemplateDraft['content']>`content`.as('content'))
    .select(sql<string>`(select name from users where users.id = saved_by)`.as('by'))
    .where((eb) => eb.and({ ...which, orgId }))
    .executeTakeFirst();
}

/** A template's versions, and its drafts that were set aside. */
function earlierWork(orgId: string, templateId: string): RawBuilder<EarlierWork> {
  return sql`(
    select work.*, (select name from users where users.id = author_id) as by from (
      select version::text as id, 'published' as state, version, title, published_at as at,
        jsonb_array_length(fields) as field_count,
        (select actor_id from history h
          where h.org_id = v.org_id and record_id = template_id and kind = 'template'
            and action = 'published' and data -> 'version' = to_jsonb(version)) as author_id
      from template_versions v where org_id = ${orgId} and template_id = ${templateId}
      union all
      select id::text, state, null, title, saved_at, field_count, saved_by
      from template_drafts where org_id = ${orgId} and template_id = ${templateId}
        and state in ('replaced', 'discarded')
    ) work
  )`;
}

export function readEarlierWork(
  { db, orgId }: OrgContext,
  templateId: string,
  cursor: string | undefined,
): Promise<Page<EarlierWork>> {
  const query = db.selectFrom(earlierWork(orgId, templateId).as('work')).selectAll();
  return readPage(query, { by: sql.ref('at'), id: 'id', direction: 'desc' }, cursor);
}

async function readPublishedKeys({ db, orgId }: OrgContext, id: string): Promise<string[]> {
  const { rows } = await sql<{ key: string }>`
    select distinct jsonb_path_query(fields, path) as key
    from template_versions, unnest(array['$.key', '$.fields.key']::jsonpath[]) path
    where org_id = ${orgId} and template_id = ${id}`.execute(db);
  return rows.map(({ key }) => key);
}

export async function readWorkbench(context: OrgContext, id: string): Promise<Workbench> {
  // The draft is read first: one that is published in between is then seen twice, not missed.
  const draft = (await readDraft(context, { templateId: id, state: 'open' })) ?? null;
  const template = await readTemplate(context, id);
  if (!template) return { draft, published: null, publishedKeys: [] };
  const authorship = await context.db
    .selectFrom(earlierWork(context.orgId, id).as('work'))
    .select(['at', 'by'])
    .where('version', '=', template.version)
    .executeTakeFirstOrThrow();
  const publishedKeys = await readPublishedKeys(context, id);
  return { draft, published: { ...template, ...authorship }, publishedKeys };
}

const FILTERS: Record<TemplateFilter, RawBuilder<boolean>> = {
  current: sql`state in ('published', 'unpublished')`,
  drafts: sql`has_draft`,
  retired: sql`state in ('retired', 'discarded')`,
};

export function readSummaries(
  { db, orgId }: OrgContext,
  { show, search, cursor }: { show: TemplateFilter; search: string; cursor?: string },
): Promise<Page<TemplateSummary>> {
  const summaries = sql<TemplateSummary>`(
    select coalesce(t.id, d.template_id) as id, coalesce(t.title, d.title) as title, t.version,
      coalesce(t.folder_id, (d.content ->> 'folderId')::uuid) as folder_id,
      coalesce(t.place, item_order('template', d.title)) as place,
      coalesce(t.search_text, fold_name(d.title)) as search_text,
      d.state is not distinct from 'open' as has_draft,
      case when t.retired then 'retired' when t.id is not null then 'published'
        when d.state = 'open' then 'unpublished' else 'discarded' end as state
    from (select * from templates where org_id = ${orgId}) t
    full join (
      select distinct on (template_id) * from template_drafts
      where org_id = ${orgId} and state in ('open', 'discarded')
      order by template_id, state = 'open' desc, saved_at desc
    ) d on d.template_id = t.id
  )`;
  const query = db
    .selectFrom(summaries.as('summaries'))
    .selectAll()
    .where(FILTERS[show])
    .where(hasEveryWord(search));
  return readPage(query, { by: sql.ref('place'), id: 'id' }, cursor);
}
