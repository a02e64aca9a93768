import { writeFile } from 'node:fs/promises';
import { expect, test, type Locator, type Page } from '@playwright/test';

export const button = (within: Page | Locator, name: string) =>
  within.getByRole('button', { name, exact: true });
export const link = (within: Page | Locator, name: string) => within.getByRole('link', { name });
export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });
/** The item of a list, or row of a table, that holds this text. */
export const item = (page: Page, hasText: string) =>
  page.getByRole('listitem').or(page.getByRole('row')).filter({ hasText });

// Screens that Back would return to stay in the page, hidden, and only lookups by role skip them.
export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).filter({ visible: true });
export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export async function signIn(page: Page, { email, password }) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

export async function signOut(page: Page) {
  await goTo(page, 'Profile');
  await button(page, 'Sign out').click();
  await answer(page, 'Sign out');
  await expect(heading(page, 'Sign in')).toBeVisible();
}

/** Opens a destination of the main navigation, through More if a phone has it there. */
export async function goTo(page: Page, name: string | RegExp) {
  const navigation = page.getByRole('navigation', { name: 'Main' });
  await expect(navigation).toBeVisible();
  const named = (within: Locator) => within.getByRole('link', { name, exact: true });
  if (await named(navigation).count()) return named(navigation).click();
  await link(navigation, 'More').click();
  await named(page.getByRole('main')).click();
}

/** Presses a button of the open dialog. */
export const answer = (page: Page, name: string) => button(page.getByRole('dialog'), name).click();

export async function attach(
  opener: Locator,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const [chooser] = await Promise.all([opener.page().waitForEvent('filechooser'), opener.click()]);
  // A buffer travels as base64 through the page, which takes many seconds for a large one.
  if (file.buffer.length < 5_000_000) return chooser.setFiles(file);
  const path = test.info().outputPath(file.name);
  await writeFile(path, file.buffer);
  await chooser.setFiles(path);
}

/** Waits until the app is installed for offline use, then cuts the network. */
export async function goOffline(page: Page) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
  await page.context().setOffline(true);
  await expect(text(page, /^Offline\./)).toBeVisible();
}

export const goOnline = (page: Page) => page.context().setOffline(false);

/** Makes every write to the browser's database fail, as on a full disk, or work again. */
export function setDiskFull(page: Page, full: boolean) {
  return page.evaluate((full) => {
    window.realPut ??= IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = function (...args) {
      if (full)
        queueMicrotask(
          () =>
            this.transaction.aborted ||
            ((this.transaction.aborted = true), this.transaction.abort()),
        );
      return window.realPut.apply(this, args);
    };
  }, full);
}
