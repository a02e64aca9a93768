import { expect, type Page } from '@playwright/test';
import { button, field, link, text } from './steps';

/** From Home, offline: leaves one item in the outbox. */
export async function queueCertificate(page: Page) {
  await link(page, 'Add certificate').click();
  await field(page, 'Name').fill('Unsent ticket');
  await field(page, 'Issuer').fill('School');
  await field(page, 'Issue date').fill('2024-05-01');
  await button(page, 'Save').click();
  await expect(text(page, '1 unsynced item')).toBeVisible();
}
