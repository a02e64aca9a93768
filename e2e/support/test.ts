import { resolve } from 'node:path';
import { test as base, expect, type Page } from '@playwright/test';
import { builtWebApp } from '@safety/server';
import { startTestServer, type TestOrg, type TestServer } from '@safety/testing/test-server';
import { TIME_ZONE, watchedDevices, type DeviceOptions } from './devices';
import { checkScreen } from './screens';
import { signIn } from './steps';

export { expect };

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

  org: async ({ server }, use) => use(await server.createOrg({ timeZone: TIME_ZONE })),

  courseMayLogErrors: [false, { option: true }],

  newDevice: async ({ browser, server, courseMayLogErrors }, use, testInfo) => {
    const devices = watchedDevices(browser, server.url, courseMayLogErrors);
    await use(devices.open);
    try {
      if (testInfo.status === 'passed') for (const page of devices.pages()) await checkScreen(page);
    } finally {
      await devices.close();
    }
    expect(devices.problems).toEqual([]);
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
