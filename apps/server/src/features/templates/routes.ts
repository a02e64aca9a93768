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
import { route, writeRoute } from '../../core/http/route';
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

  writeRoute(fileTemplate, (tx, { params, body }) => saveFiling(tx, params.id, body)),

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

  writeRoute(saveTemplateDraft, (tx, { params, body }) => saveDraft(tx, params.id, body)),

  writeRoute(discardTemplateDraft, (tx, { params }) => discardDraft(tx, params.id, params.draftId)),

  route(publishTemplateDraft, (context, { params, body }) => {
    checkFields(body);
    return inTransaction(context, (tx) => publishDraft(tx, params.id, body));
  }),
];
