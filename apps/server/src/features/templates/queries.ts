import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { templatesFeed, type FormTemplate, type TemplateWrite } from '@safety/contract';
import type { FieldDef } from '@safety/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import { feedSource } from '../../core/changes/feed-source';
import type { OrgContext } from '../../core/context';
import { jsonb } from '../../core/database/sql';
import type { DB } from '../../core/database/tables';
import { recordHistory } from '../../core/history';
import { conflict, notFound } from '../../core/http/refusals';
import { checkFolderId, lockFolders } from '../folders';

/** Each template at `version`, or else at its current one. */
function selectTemplates(
  { db, orgId }: OrgContext,
  version?: number,
): SelectQueryBuilder<DB, 'templates' | 'templateVersions', FormTemplate> {
  return db
    .selectFrom('templates')
    .innerJoin('templateVersions', (join) =>
      join.onRef('templateVersions.orgId', '=', 'templates.orgId').onRef('templateId', '=', 'id'),
    )
    .select(['id', 'folderId', 'retired', sql<FieldDef[]>`fields`.as('fields')])
    .select(['templateVersions.title', 'templateVersions.language', 'templateVersions.version'])
    .where('templates.orgId', '=', orgId)
    .where((eb) => eb('templateVersions.version', '=', version ?? eb.ref('templates.version')));
}

export const templateSource = feedSource(templatesFeed, (context) =>
  selectTemplates(context).select('xid'),
);

export function readTemplate(
  context: OrgContext,
  id: string,
  version?: number,
): Promise<FormTemplate | undefined> {
  return selectTemplates(context, version).where('id', '=', id).executeTakeFirst();
}

/** What a version consists of. A property that is null is the same as one that is left out. */
function contentOf({ title, language, fields }: TemplateWrite): unknown {
  const withoutNulls = (_: string, value: unknown): unknown => value ?? undefined;
  return JSON.parse(JSON.stringify({ title, language, fields }, withoutNulls));
}

/** An open draft that kept the old title takes the new one, and so is not behind the new version. */
async function renameDraft(
  { db, orgId }: OrgContext,
  { id: templateId, version, title: was }: FormTemplate,
  title: string,
): Promise<void> {
  const content = sql<string>`content || ${jsonb({ title })}`;
  await db
    .updateTable('templateDrafts')
    .set({ id: randomUUID(), baseVersion: version + 1, content })
    .where((eb) => eb.and({ orgId, templateId, state: 'open', baseVersion: version, title: was }))
    .execute();
}

export async function saveTemplate(
  context: OrgContext,
  id: string,
  write: TemplateWrite & { baseVersion?: number },
): Promise<FormTemplate> {
  const { db, orgId, now } = context;
  const { folderId, title, language, fields, baseVersion } = write;
  await lockFolders(context);
  const current = await readTemplate(context, id);
  if (folderId !== current?.folderId) await checkFolderId(context, folderId);
  const unchanged = current && isDeepStrictEqual(contentOf(current), contentOf(write));
  if (unchanged && current.folderId === folderId) return current;
  if (baseVersion !== undefined && baseVersion !== (current?.version ?? 0)) {
    throw conflict('A newer version of this form was published meanwhile.');
  }

  const version = unchanged ? current.version : (current?.version ?? 0) + 1;
  const heading = { title, language, version };
  const row = { ...heading, folderId };
  await db
    .insertInto('templates')
    .values({ ...row, orgId, id })
    .onConflict((existing) => existing.columns(['orgId', 'id']).doUpdateSet(row))
    .execute();
  if (!unchanged) {
    await db
      .insertInto('templateVersions')
      .values({ ...heading, orgId, templateId: id, fields: jsonb(fields), publishedAt: now })
      .execute();
    const isRename =
      current && isDeepStrictEqual(contentOf({ ...current, title }), contentOf(write));
    if (isRename) await renameDraft(context, current, title);
  }
  const action = unchanged ? 'moved' : 'published';
  await recordHistory(context, { kind: 'template', recordId: id, action, data: row });
  return { ...row, fields, id, retired: current?.retired ?? false };
}

export async function saveFiling(
  context: OrgContext,
  id: string,
  filing: Partial<Pick<FormTemplate, 'folderId' | 'retired'>>,
): Promise<FormTemplate> {
  await lockFolders(context);
  const current = await readTemplate(context, id);
  if (!current) throw notFound();
  const { folderId = current.folderId, retired = current.retired } = filing;
  if (folderId === current.folderId && retired === current.retired) return current;
  if (folderId !== current.folderId || !retired) await checkFolderId(context, folderId);

  const data = { folderId, retired };
  await context.db
    .updateTable('templates')
    .set(data)
    .where((eb) => eb.and({ orgId: context.orgId, id }))
    .execute();
  const action = retired === current.retired ? 'moved' : retired ? 'retired' : 'restored';
  await recordHistory(context, { kind: 'template', recordId: id, action, data });
  if (action !== 'moved') {
    for (const { onRetirementChanged } of context.features)
      await onRetirementChanged?.(context, id);
  }
  return { ...current, ...data };
}
