import { fileTemplate, getTemplate, putTemplate } from '@safety/contract';
import { compileForm } from '@safety/domain';
import { inTransaction } from '../../core/context';
import { invalid, notFound } from '../../core/http/refusals';
import { route } from '../../core/http/route';
import { readTemplate, saveFiling, saveTemplate } from './queries';

export const routes = [
  route(putTemplate, (context, { params, body }) => {
    const { problems } = compileForm(body.fields);
    if (problems) throw invalid(problems);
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
];
