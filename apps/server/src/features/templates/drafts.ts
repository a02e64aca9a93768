import type { DraftPublication, DraftSave, FormTemplate } from '@safety/contract';
import type { CallerContext, OrgContext } from '../../core/context';
import { takeLock } from '../../core/database/locks';
import { jsonb } from '../../core/database/sql';
import { recordHistory } from '../../core/history';
import { conflict, notFound } from '../../core/http/refusals';
import { lockFolders } from '../folders';
import { readTemplate, saveTemplate } from './queries';

const DRAFT_CHANGED = 'This draft was changed somewhere else meanwhile.';

interface Mark {
  id: string;
  state: string;
  savedBy: string;
}

/** Takes the template's turn, and finds its open draft and the draft with this id. */
async function lockDrafts(
  context: OrgContext,
  templateId: string,
  id: string,
): Promise<{ open?: Mark; named?: Mark }> {
  await takeLock(context, templateId);
  const rows = await context.db
    .selectFrom('templateDrafts')
    .select(['id', 'state', 'savedBy', 'templateId'])
    .where('orgId', '=', context.orgId)
    .where((eb) => eb('id', '=', id).or(eb.and({ templateId, state: 'open' })))
    .execute();
  if (rows.some((row) => row.templateId !== templateId)) {
    throw conflict('A draft of another template has this id.');
  }
  return {
    open: rows.find((row) => row.state === 'open'),
    named: rows.find((row) => row.id === id),
  };
}

async function close(
  context: OrgContext,
  id: string,
  state: 'replaced' | 'discarded' | 'published',
): Promise<void> {
  const { templateId, title } = await context.db
    .updateTable('templateDrafts')
    .set({ state })
    .where((eb) => eb.and({ orgId: context.orgId, id }))
    .returning(['templateId', 'title'])
    .executeTakeFirstOrThrow();
  const entry = { kind: 'template-draft', recordId: templateId, data: { title } };
  await recordHistory(context, { ...entry, action: state });
}

/** A save overwrites only its author's own previous one. Anything else is set aside first. */
export async function saveDraft(
  context: CallerContext,
  templateId: string,
  { draftId: id, after, mode, baseVersion, content }: DraftSave,
): Promise<void> {
  const { db, orgId, caller, now } = context;
  const { open, named } = await lockDrafts(context, templateId, id);
  if (named) return;
  if (mode === 'continue' && open && open.id !== after) throw conflict(DRAFT_CHANGED);

  const row = { id, baseVersion, content: jsonb(content), savedBy: caller.id, savedAt: now };
  if (mode === 'continue' && open?.savedBy === caller.id) {
    await db
      .updateTable('templateDrafts')
      .set(row)
      .where((eb) => eb.and({ orgId, id: open.id }))
      .execute();
    return;
  }
  if (open && mode !== 'aside') await close(context, open.id, 'replaced');
  await db
    .insertInto('templateDrafts')
    .values({ ...row, orgId, templateId, state: mode === 'aside' ? 'replaced' : 'open' })
    .execute();
  const entry = { kind: 'template-draft', recordId: templateId, data: { title: content.title } };
  await recordHistory(context, { ...entry, action: mode === 'aside' ? 'replaced' : 'created' });
}

export async function discardDraft(
  context: OrgContext,
  templateId: string,
  draftId: string,
): Promise<void> {
  const { open, named } = await lockDrafts(context, templateId, draftId);
  if (named?.state === 'discarded') return;
  if (named?.state !== 'open') throw open || named ? conflict(DRAFT_CHANGED) : notFound();
  await close(context, draftId, 'discarded');
}

export async function publishDraft(
  context: OrgContext,
  templateId: string,
  { draftId, ...write }: DraftPublication,
): Promise<FormTemplate> {
  await lockFolders(context);
  const { named } = await lockDrafts(context, templateId, draftId);
  const current = await readTemplate(context, templateId);
  if (current && named?.state === 'published') return current;
  if (named?.state !== 'open') throw conflict(DRAFT_CHANGED);
  await close(context, draftId, 'published');
  return saveTemplate(context, templateId, write);
}
