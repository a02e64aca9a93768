import { setMaxListeners } from 'node:events';
import { ASSISTANT_TIMEOUT_MS, getAssistant, suggestAnswers } from '@safety/contract';
import { MINUTE } from '@safety/domain';
import { field, publishTemplate } from '@safety/testing/forms';
import { refusal, test as base } from '@safety/testing/server-test';
import { afterEach, expect, onTestFinished, vi } from 'vitest';

const fields = [field('height', 'number', { max: 10 }), field('brakes', 'check')];

const test = base.extend({
  suggest: ({ server }, use) => use(vi.spyOn(server.services.assistant, 'suggest')),
  template: async ({ org }, use) =>
    use(await publishTemplate(org.admin, { fields, language: 'fr-CA' })),
  ask: ({ org, template }, use) =>
    use((changes = {}, person = org.worker) => {
      const body = { templateId: template.id, templateVersion: 1, description: 'height 3' };
      return person.call(suggestAnswers, { body: { ...body, ...changes } });
    }),
});
afterEach(() => vi.restoreAllMocks());

test('the assistant gets the version that is being filled in, its language, the description and the local date', async ({
  server,
  org,
  template,
  suggest,
  ask,
}) => {
  await publishTemplate(org.admin, { id: template.id, folderId: template.folderId });
  const date = server.clock.now().slice(0, 10);
  server.clock.set(`${date}T23:00:00-07:00`);
  expect(await ask()).toEqual({ values: { height: 3 } });
  expect(suggest.mock.calls).toEqual([
    [{ fields, language: 'fr-CA', description: 'height 3', today: date }, expect.any(AbortSignal)],
  ]);
});

test('nonsense is dropped, even if the assistant alters the fields to suit it', async ({
  suggest,
  ask,
}) => {
  suggest.mockImplementation(async (request) => {
    request.fields[0].max = 100;
    return { height: 50, brakes: { result: 'pass' }, other: 1 };
  });
  expect(await ask()).toEqual({ values: {} });
  suggest.mockResolvedValue('Certainly! Here is your form.');
  expect(await ask()).toEqual({ values: {} });
});

test('a slow assistant holds no database connection, and is told to stop and left behind', async ({
  server,
  suggest,
  ask,
}) => {
  const patience = new AbortController();
  setMaxListeners(0, patience.signal);
  const timeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(patience.signal);
  suggest.mockReturnValue(new Promise(() => undefined));
  const { pool } = server.services;
  const waiting = Array.from({ length: pool.options.max + 2 }, () => refusal(ask()));
  await expect.poll(() => suggest.mock.calls.length).toBe(waiting.length);
  expect(await server.sql('select 1 as free')).toEqual([{ free: 1 }]);

  patience.abort();
  for (const error of await Promise.all(waiting)) expect(error.code).toBe('assistant_slow');
  expect(timeout).toHaveBeenCalledWith(ASSISTANT_TIMEOUT_MS);
  expect(suggest.mock.calls[0][1].aborted).toBe(true);
});

test("a failure is reported without the provider's words or the person's", async ({
  server,
  suggest,
  ask,
}) => {
  suggest.mockRejectedValue(Object.assign(new Error('Bad key sk-secret'), { status: 401 }));
  const { status, code, message } = await refusal(ask({ description: 'Dana fainted' }));
  expect([status, code]).toEqual([503, 'assistant_failed']);
  expect(server.logLines.join()).toContain('"code":"401"');
  expect(message + server.logLines.join()).not.toMatch(/sk-secret|fainted/);
});

test('one person may ask twenty times in a row, and again after a rest', async ({
  server,
  org,
  suggest,
  ask,
}) => {
  const answers = await Promise.allSettled(Array.from({ length: 22 }, () => ask()));
  expect(answers.flatMap(({ reason }) => reason?.status ?? [])).toEqual([429, 429]);
  expect(suggest).toHaveBeenCalledTimes(20);
  expect(await ask({}, org.colleague)).toEqual({ values: { height: 3 } });
  server.clock.advance(5 * MINUTE);
  expect(await ask()).toEqual({ values: { height: 3 } });
});

test('a bad question never reaches the assistant', async ({ suggest, ask }) => {
  expect((await refusal(ask({ description: ' ' }))).status).toBe(422);
  expect((await refusal(ask({ description: 'x'.repeat(4001) }))).status).toBe(422);
  expect((await refusal(ask({ templateVersion: 2 }))).status).toBe(404);
  expect(suggest).not.toHaveBeenCalled();
});

test('a server without an assistant says so', async ({ server: { services }, org, ask }) => {
  expect(await org.worker.call(getAssistant, {})).toEqual({ setUp: true });
  const { assistant } = services;
  onTestFinished(() => void (services.assistant = assistant));
  services.assistant = undefined;
  expect(await org.worker.call(getAssistant, {})).toEqual({ setUp: false });
  expect((await refusal(ask())).code).toBe('assistant_not_set_up');
});
