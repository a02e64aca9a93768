import { expect, type Page } from '@playwright/test';
import { button } from './steps';

/** The course's own page, inside the host page. */
export const inCourse = (page: Page) =>
  page.frameLocator('iframe[title="Course content"]:visible').frameLocator('iframe');

export const openCourse = (page: Page, { enrollment }) =>
  page.goto(`/training?id=${enrollment.id}`);

export async function download(page: Page) {
  await button(page, 'Download for offline').click();
  await expect(button(page, 'Remove download')).toBeVisible();
}
