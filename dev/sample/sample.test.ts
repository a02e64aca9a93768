import { startTestServer } from '@safety/testing/test-server';
import { expect, onTestFinished, test } from 'vitest';
import { prepareSample } from '.';
import { INVITED } from './people';

test('the sample organization is made, and its three people are invited', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  await prepareSample(server.services);
  for (const { email } of Object.values(INVITED)) {
    expect((await server.mailbox.next(email, /invitation/)).link).toContain('#token=');
  }
  expect(await server.sql('select from sessions union all select from credentials')).toEqual([]);
});
