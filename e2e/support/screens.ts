import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

export const DEVICES = {
  phone: { viewport: { width: 375, height: 760 }, hasTouch: true },
  tablet: { viewport: { width: 820, height: 1100 }, hasTouch: true },
  desk: { viewport: { width: 1360, height: 760 } },
};

async function photograph(page: Page, path: string) {
  const original = page.viewportSize();
  const wasDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  for (const [device, colorScheme] of [
    ['phone', 'light'],
    ['phone', 'dark'],
    ['tablet', 'light'],
    ['desk', 'light'],
  ]) {
    await page.setViewportSize(DEVICES[device].viewport);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(200);
    await page.screenshot({ path: `${path}-${device}-${colorScheme}.png` });
  }
  await page.setViewportSize(original);
  await page.emulateMedia({ colorScheme: wasDark ? 'dark' : 'light' });
}

/** Checks the screen with axe. With SCREENSHOTS set to a folder, a named screen is also saved there in each size. */
export async function checkScreen(page: Page, name?: string) {
  if (name && process.env.SCREENSHOTS) await photograph(page, `${process.env.SCREENSHOTS}/${name}`);
  // Loading axe costs as much as running it, so a page loads it once.
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const violations = await page.evaluate(async () => {
    const options = { preload: false, iframes: false, resultTypes: ['violations'] };
    const { violations } = await window.axe.run(options);
    return violations.map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);
  });
  expect(violations).toEqual([]);
}
