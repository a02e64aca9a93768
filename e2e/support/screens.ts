import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export const DEVICES = {
  phone: { viewport: { width: 375, height: 760 }, hasTouch: true },
  tablet: { viewport: { width: 820, height: 1100 }, hasTouch: true },
  desk: { viewport: { width: 1360, height: 760 } },
};

async function photograph(page: Page, path: string) {
  const original = page.viewportSize();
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
}

/** Checks the screen with axe. With SCREENSHOTS set to a folder, a named screen is also saved there in each size. */
export async function checkScreen(page: Page, name?: string) {
  if (name && process.env.SCREENSHOTS) await photograph(page, `${process.env.SCREENSHOTS}/${name}`);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ preload: false, iframes: false })
    .analyze();
  expect(
    violations.map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`),
  ).toEqual([]);
}
