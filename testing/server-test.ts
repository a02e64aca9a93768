import { test as base } from 'vitest';
import { startTestServer, type TestOrg, type TestServer } from './test-server';

/** Vitest's `test`, with one server for the file and a new organization for each test. */
export const test = base.extend<{ fileServer: TestServer; server: TestServer; org: TestOrg }>({
  fileServer: [
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.close();
    },
    { scope: 'file' },
  ],
  server: async ({ fileServer }, use) => {
    await use(fileServer);
    fileServer.clock.reset();
  },
  org: async ({ server }, use) => use(await server.createOrg()),
});

/** The error that a call is refused with. Fails if the call succeeds. */
export function refusal(call: Promise<unknown>) {
  return call.then(
    (answer) => Promise.reject(new Error(`Expected a refusal, got ${JSON.stringify(answer)}`)),
    (error) => error,
  );
}
