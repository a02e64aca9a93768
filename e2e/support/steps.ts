import { expect, type Locator, type Page } from '@playwright/test';

export const button = (within: Page | Locator, name: string) =>
  within.getByRole('button', { name, exact: true });
export const link = (within: Page | Locator, name: string) => within.getByRole('link', { name });
export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });
export const radio = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name, exact: true });
export const list = (within: Page | Locator, name: string) =>
  within.getByRole('list', { name, exact: true });
/** The item of a list, or row of a table, that holds this text. */
export const item = (within: Page | Locator, hasText: string) =>
  within.getByRole('listitem').or(within.getByRole('row')).filter({ hasText });

// Screens that Back would return to stay in the page, hidden, and only lookups by role skip them.
export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).filter({ visible: true });
export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const announced = (page: Page, words: string) =>
  page.locator('[aria-live]').getByText(words, { exact: true });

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

/** Opens a destination of the main navigation, through More if it is there. */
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

/** Chooses one of many options, in the dialog that the control with this label opens. */
export async function select(page: Page, label: string, name: string) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await list(page.getByRole('dialog'), label).getByRole('button', { name }).click();
}

/** Ticks one of many options, in the dialog that this button opens. */
export async function tick(page: Page, opener: string, name: string) {
  await button(page, opener).click();
  await page.getByRole('dialog').getByRole('checkbox', { name }).check();
  await answer(page, 'Done');
}

/** As on returning to the tab, so that the test need not sit out every poll. */
export const wake = (page: Page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

/** Lets the app install itself for offline use, then cuts the network. */
export async function goOffline(page: Page, banner = /^Offline\./) {
  await page.evaluate(() => window.installApp());
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
  await page.context().setOffline(true);
  await expect(text(page, banner)).toBeVisible();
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
