import { expect, type Page } from '@playwright/test';
import { button, field, goTo, item, link, text } from './steps';

/** Offline: leaves one item in the outbox, and ends on Home. */
export async function queueCertificate(page: Page) {
  await goTo(page, /Certific/);
  await link(page, 'Add certificate').click();
  await field(page, 'Name').fill('Unsent ticket');
  await field(page, 'Issuer').fill('School');
  await field(page, 'Issue date').fill('2024-05-01');
  await button(page, 'Save').click();
  await expect(item(page, 'Unsent ticket')).toBeVisible();
  await goTo(page, 'Home');
  await expect(text(page, '1 unsynced item')).toBeVisible();
}
