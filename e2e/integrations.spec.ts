// It opens no browser. It is here because it needs what `npm run build` makes.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { getAssistant, putPushToken, suggestAnswers, updateProfile } from '@safety/contract';
import { publishTemplate } from '@safety/testing/forms';
import { loneSession } from '@safety/testing/lone-worker';
import { startExpo } from '@safety/testing/providers/expo';
import { chatError, startChatServer } from '@safety/testing/providers/openai';
import { startTwilio } from '@safety/testing/providers/twilio';
import { startTestServer } from '@safety/testing/test-server';

const BUILT = 'apps/server/dist/main.js';
const INTEGRATIONS = ['expo-push', 'twilio-sms', 'openai-assistant']
  .map((name) => `integrations/dist/${name}.js`)
  .join();

function startBuilt(env) {
  const child = spawn(process.execPath, [BUILT], { env: { ...process.env, ...env } });
  const built = { output: '', exited: once(child, 'close'), kill: () => child.kill() };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (text) => (built.output += text));
  return built;
}

test('the built server has no provider in it, and uses those that INTEGRATIONS names', async () => {
  expect(await readFile(BUILT, 'utf8')).not.toMatch(/twilio|openai|expo-server-sdk/i);
  const providers = await Promise.all([
    startExpo(),
    startTwilio(),
    startChatServer({ notes: 'Bent' }),
  ]);
  const [expo, twilio, chat] = providers;
  const server = await startTestServer();
  const { admin, supervisor, worker } = await server.createOrg();
  const { id: templateId } = await publishTemplate(admin);
  await supervisor.call(putPushToken, { body: { token: 'ExponentPushToken[sam]' } });
  await supervisor.call(updateProfile, { body: { phone: '(604) 555-0100' } });
  await server.stop();
  const env = {
    ...server.env,
    INTEGRATIONS,
    ...expo.settings,
    ...twilio.settings,
    ...chat.settings,
  };

  const keyless = startBuilt({ ...env, EXPO_ACCESS_TOKEN: '' });
  const built = startBuilt(env);
  try {
    expect(await keyless.exited).toEqual([1, null]);
    expect(keyless.output).toContain('EXPO_ACCESS_TOKEN is missing');
    await expect(() => worker.call(getAssistant, {})).toPass({ intervals: [100] });

    // Each provider first refuses in words that hold its key.
    expo.faults.push([401, { errors: [{ code: 'UNAUTHORIZED', message: expo.key }] }]);
    twilio.faults.push([401, { code: 20003, message: twilio.key }]);
    chat.faults.push(chatError(401, 'invalid_api_key', chat.key));
    await loneSession(server, worker).help();
    const body = { templateId, templateVersion: 1, description: 'A rung is bent' };
    await expect(worker.call(suggestAnswers, { body })).rejects.toThrow('could not answer');
    expect(await worker.call(suggestAnswers, { body })).toEqual({ values: { notes: 'Bent' } });
    await expect(() => expect([expo.taken.length, twilio.requests.length]).toEqual([1, 2])).toPass({
      intervals: [100],
    });
    expect(twilio.requests[1].body.To).toBe('+16045550100');
  } finally {
    for (const { kill } of [keyless, built]) kill();
    await built.exited;
    await server.close();
    for (const { close } of providers) close();
  }
  for (const code of ['UNAUTHORIZED', '20003', 'invalid_api_key'])
    expect(built.output).toContain(`"code":"${code}"`);
  for (const { key } of providers) expect(built.output).not.toContain(key);
});
