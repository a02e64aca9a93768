import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { watchedDevices, type DeviceOptions } from '../support/devices';
import { button, field, goTo, heading, wake } from '../support/steps';
import { test as base, expect } from '../support/test';

export { expect };

interface Cast {
  devices: ReturnType<typeof watchedDevices>;
  /** Anne Tremblay's. She is the admin. */
  desk: Page;
  /** Sam Okafor's. He supervises the yard crew. */
  tablet: Page;
  /** Wren Walker's. She is hired to drive the forklift. */
  phone: Page;
}

interface Fixtures {
  /** Moves every clock on to this local time in June 2026, whose first day is a Monday. */
  june(day: number, time: string): Promise<void>;
  noProblems: undefined;
}

const keptAllMonth = (options: DeviceOptions) => [
  async ({ devices }, use) => use(await devices.open({ permissions: [], ...options })),
  { scope: 'worker' },
];

export const test = base.extend<Fixtures, Cast>({
  devices: [
    async ({ browser, workerServer }, use) => {
      const devices = watchedDevices(browser, workerServer.url);
      await use(devices);
      await devices.close();
    },
    { scope: 'worker' },
  ],
  desk: keptAllMonth({ device: 'desk' }),
  tablet: keptAllMonth({ device: 'tablet' }),
  phone: keptAllMonth({ viewport: { width: 360, height: 720 }, colorScheme: 'dark' }),

  // The clock is not put back between chapters.
  server: ({ workerServer }, use) => use(workerServer),

  june: ({ server, desk, tablet, phone }, use) =>
    use(async (day, time) => {
      const instant = Date.parse(`2026-06-${String(day).padStart(2, '0')}T${time}-07:00`);
      server.clock.advance(instant - Date.parse(server.clock.now()));
      for (const page of [desk, tablet, phone]) {
        await page.clock.setSystemTime(instant);
        await wake(page);
      }
    }),

  noProblems: [
    async ({ devices }, use) => {
      await use();
      expect(devices.problems).toEqual([]);
    },
    { auto: true },
  ],
});

export async function acceptInvitation(page: Page, mail: { link: string }) {
  await page.goto(mail.link);
  await field(page, 'New password').fill(randomUUID());
  await button(page, 'Save and sign in').click();
  await expect(heading(page, 'Home')).toBeVisible();
}

/** Goes to Home and syncs, as the device would by itself within half a minute. */
export async function sync(page: Page) {
  await goTo(page, 'Home');
  await button(page, 'Sync now').click();
}
