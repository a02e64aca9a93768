import { resolve } from 'node:path';
import { test as base, expect, type Page } from '@playwright/test';
import { builtWebApp } from '@safety/server';
import { startTestServer, type TestOrg, type TestServer } from '@safety/testing/test-server';
import { checkScreen, DEVICES } from './screens';
import { signIn } from './steps';

export { expect };

interface DeviceOptions {
  device?: keyof typeof DEVICES;
  [contextOption: string]: unknown;
}

interface Fixtures {
  server: TestServer;
  org: TestOrg;
  /** Lets pass the console errors of the course origin, and of no other. */
  courseMayLogErrors: boolean;
  /** A new device, with storage of its own, on no page yet. A phone unless it is told otherwise. */
  newDevice(options?: DeviceOptions): Promise<Page>;
  /** A new device on which this person has signed in and is on Home. */
  openAs(person, options?: DeviceOptions): Promise<Page>;
}

/** Fails a test on a console error, a request to an outside host, or an axe violation on its last screens. */
export const test = base.extend<Fixtures, { workerServer: TestServer }>({
  workerServer: [
    async ({}, use) => {
      const server = await startTestServer({ webApp: builtWebApp(resolve('apps/client/dist')) });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  server: async ({ workerServer }, use) => {
    await use(workerServer);
    workerServer.clock.reset();
  },

  // Node and the browser each carry zone data of their own, and some releases differ about Vancouver.
  org: async ({ server }, use) => use(await server.createOrg({ timeZone: 'America/Los_Angeles' })),

  courseMayLogErrors: [false, { option: true }],

  newDevice: async ({ browser, server, courseMayLogErrors }, use, testInfo) => {
    const contexts = [];
    const problems: string[] = [];
    await use(async ({ device = 'phone', ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        locale: 'en-GB',
        timezoneId: 'America/Los_Angeles',
        ...DEVICES[device],
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (error) =>
        problems.push(error.error().stack ?? error.error().message),
      );
      context.on('console', (message) => {
        // The browser itself logs each API call that is refused or made offline.
        const apiCall =
          message.text().startsWith('Failed to load resource') &&
          message.location().url.includes('/api/');
        const excused = courseMayLogErrors && !message.location().url.startsWith(`${server.url}/`);
        if (message.type() === 'error' && !apiCall && !excused)
          problems.push(`${message.text()} (${message.location().url})`);
      });
      context.on('request', (request) => {
        const { protocol, hostname } = new URL(request.url());
        if (protocol.startsWith('http') && hostname !== 'localhost')
          problems.push(`Request to ${request.url()}`);
      });
      return context.newPage();
    });
    try {
      if (testInfo.status === 'passed') {
        for (const page of contexts.flatMap((context) => context.pages())) await checkScreen(page);
      }
    } finally {
      for (const context of contexts) await context.close();
    }
    expect(problems).toEqual([]);
  },

  openAs: async ({ server, newDevice }, use) => {
    await use(async (person, options) => {
      person.password ??= await server.choosePassword(person);
      const page = await newDevice(options);
      await page.goto('/sign-in');
      await signIn(page, person);
      await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
      return page;
    });
  },
});
