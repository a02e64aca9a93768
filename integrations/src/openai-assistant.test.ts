import { field } from '@safety/testing/forms';
import { chatError, completion, startChatServer } from '@safety/testing/providers/openai';
import { expect, test } from 'vitest';
import { failureOf, loadWith } from './load.test-support';

const request = {
  fields: [
    field('height', 'number', { max: 10 }),
    field('crew_list', 'crew'),
    field('tasks', 'group', { fields: [field('task', 'text'), field('snapshot', 'photo')] }),
  ],
  language: 'fr-CA',
  description: 'À trois mètres',
  today: '2027-03-01',
};

async function load(changes = {}) {
  const chat = await startChatServer({ height: 3 });
  const { assistant } = await loadWith(chat, changes, () => import('./openai-assistant'));
  return { chat, ask: (signal) => assistant.suggest(request, signal) };
}

test('the model gets the fields that it may answer, the language, the date and the description', async () => {
  const { chat, ask } = await load();
  expect(await ask()).toEqual({ height: 3 });
  expect(chat.requests).toHaveLength(1);
  const [{ content: instructions }, ...rest] = chat.requests[0].body.messages;
  expect(rest).toEqual([{ role: 'user', content: 'À trois mètres' }]);
  expect(instructions).toMatch(/fr-CA.*2027-03-01/);
  expect(JSON.parse(instructions.split('\n').at(-1))).toEqual([
    { key: 'height', label: 'height', type: 'number', max: 10 },
    {
      key: 'tasks',
      label: 'tasks',
      type: 'group',
      columns: [{ key: 'task', label: 'task', type: 'text' }],
    },
  ]);
});

test.each([
  ['has no JSON mode', [400, { error: "'response_format.type' must be 'json_schema' or 'text'" }]],
  ['uses a code fence', completion('Here it is:\n```json\n{"height": 3}\n```')],
  ['thinks aloud', completion('<think>Is it {"height": 30}? No.</think>\n{"height": 3}')],
])('a server that %s is understood', async (_, answer) => {
  const { chat, ask } = await load();
  chat.faults.push(answer);
  expect(await ask()).toEqual({ height: 3 });
});

test.each([
  ['NotJson', completion('I cannot help with that.')],
  ['NotJson', completion('{"tasks": [{"task": "a"}, {"ta', 'length')],
  ['NotJson', completion(null, 'content_filter')],
  ['NotJson', [200, '<h1>Sign in to the proxy</h1>']],
  ['rate_limit_exceeded', chatError(429, 'rate_limit_exceeded')],
  ['503', [503, 'Loading model']],
  ['UND_ERR_SOCKET', 'cut'],
])('the failure %s, case %#', async (failure, fault) => {
  const { chat, ask } = await load();
  chat.faults.push(fault);
  expect([await failureOf(ask()), chat.requests.length]).toEqual([failure, 1]);
});

test('the request ends when the server stops waiting', async () => {
  const { chat, ask } = await load();
  chat.faults.push('hang');
  const patience = new AbortController();
  const asked = ask(patience.signal);
  await expect.poll(() => chat.requests).toHaveLength(1);
  patience.abort();
  await expect(asked).rejects.toThrow('aborted');
  await chat.requests[0].closed;
});

test.each([
  [{ OPENAI_BASE_URL: '' }, 'OPENAI_BASE_URL is missing'],
  [{ OPENAI_BASE_URL: 'llm/v1' }, 'OPENAI_BASE_URL is not valid'],
  [{ OPENAI_MODEL: '' }, 'OPENAI_MODEL is missing'],
])('%j stops the start by name', async (changes, message) => {
  await expect(load(changes)).rejects.toThrow(message);
});
