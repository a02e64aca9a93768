import {
  discardTemplateDraft,
  fileTemplate,
  getTemplate,
  getTemplateDraft,
  getWorkbench,
  listEarlierWork,
  listTemplates,
  publishTemplateDraft,
  putTemplate,
  saveTemplateDraft,
  type TemplateWrite,
} from '@safety/contract';
import { compileForm } from '@safety/domain';
import { inTransaction } from '../../core/context';
import { invalid, notFound } from '../../core/http/refusals';
import { route } from '../../core/http/route';
import { discardDraft, publishDraft, saveDraft } from './drafts';
import { readTemplate, saveFiling, saveTemplate } from './queries';
import { readDraft, readEarlierWork, readSummaries, readWorkbench } from './workbench';

function checkFields({ fields }: TemplateWrite): void {
  const { problems } = compileForm(fields);
  if (problems) throw invalid(problems);
}

export const routes = [
  route(putTemplate, (context, { params, body }) => {
    checkFields(body);
    return inTransaction(context, (tx) => saveTemplate(tx, params.id, body));
  }),

  route(fileTemplate, (context, { params, body }) =>
    inTransaction(context, (tx) => saveFiling(tx, params.id, body)),
  ),

  route(getTemplate, async (context, { params, query }) => {
    const template = await readTemplate(context, params.id, query.version);
    if (!template) throw notFound();
    return template;
  }),

  route(listTemplates, (context, { query }) => readSummaries(context, query)),

  route(getWorkbench, (context, { params }) => readWorkbench(context, params.id)),

  route(listEarlierWork, (context, { params, query }) =>
    readEarlierWork(context, params.id, query.cursor),
  ),

  route(getTemplateDraft, async (context, { params }) => {
    const draft = await readDraft(context, { templateId: params.id, id: params.draftId });
    if (!draft) throw notFound();
    return draft;
  }),

  route(saveTemplateDraft, async (context, { params, body }) => {
    await inTransaction(context, (tx) => saveDraft(tx, params.id, body));
    return { ok: true as const };
  }),

  route(discardTemplateDraft, async (context, { params }) => {
    await inTransaction(context, (tx) => discardDraft(tx, params.id, params.draftId));
    return { ok: true as const };
  }),

  route(publishTemplateDraft, (context, { params, body }) => {
    checkFields(body);
    return inTransaction(context, (tx) => publishDraft(tx, params.id, body));
  }),
];
