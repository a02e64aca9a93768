import type { Locator, Page } from '@playwright/test';
import { button, field } from './steps';

/** Chooses the option of the open picker that has this title. */
export const pick = (page: Page, title: string) =>
  page.getByRole('dialog').getByRole('listitem').getByText(title, { exact: true }).click();

/** Adds a field through `opener`, and leaves its settings open. */
export async function addField(opener: Locator, type: string, label: string) {
  await opener.click();
  await pick(opener.page(), type);
  await field(opener.page(), 'Label').fill(label);
}

export async function pasteOptions(page: Page, options: string[]) {
  await button(page, 'Paste a list').click();
  await field(page, 'One option on each line').fill(options.join('\n'));
  await button(page, 'Add options').click();
}
