import { getAssistant, suggestAnswers } from '@safety/contract';
import { checkSuggestions, MINUTE, type FieldDef } from '@safety/domain';
import { phrase } from '@safety/language';
import { todayOf, type CallerContext } from '../../core/context';
import { notFound, Refusal } from '../../core/http/refusals';
import { route } from '../../core/http/route';
import { countAttempt } from '../auth';
import { consult } from './consult';

const QUESTIONS = 20;
const REST_MIN = 5;

/** Counted in the database, since each question costs money whichever server takes it. */
async function countQuestion(context: CallerContext): Promise<void> {
  const key = `assistant ${context.caller.id}`;
  if (await countAttempt(context, { key, limit: QUESTIONS, restMs: REST_MIN * MINUTE })) return;
  const message = 'The limit is {{max}} questions in a row. Try again in {{minutes}} minutes.';
  throw new Refusal(429, 'rate_limited', phrase(message, { max: QUESTIONS, minutes: REST_MIN }));
}

export const routes = [
  route(getAssistant, ({ assistant }) => Promise.resolve({ setUp: assistant !== undefined })),

  // No transaction: a connection must not be held while the assistant thinks.
  route(suggestAnswers, async (context, { body }) => {
    const { db, orgId, assistant, log } = context;
    const { templateId, templateVersion: version, description } = body;
    if (!assistant) {
      throw new Refusal(503, 'assistant_not_set_up', 'This server has no form assistant.');
    }
    const { language, fields } = await db
      .selectFrom('templateVersions')
      .select(['language', 'fields'])
      .where((eb) => eb.and({ orgId, templateId, version }))
      .$castTo<{ language: string; fields: FieldDef[] }>()
      .executeTakeFirstOrThrow(notFound);
    await countQuestion(context);
    const today = todayOf(context);
    // A copy, so that the assistant cannot alter what its answer is checked against.
    const request = { fields: structuredClone(fields), language, description, today };
    return { values: checkSuggestions(fields, await consult(assistant, request, log)) };
  }),
];
