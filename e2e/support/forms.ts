import { expect, type Locator, type Page } from '@playwright/test';
import { attach, photo } from './files';
import { checkScreen } from './screens';
import { answer, button, field, link } from './steps';

/** A field that has several controls, or one row of a repeating group, as "Tasks 2". */
export const group = (within: Page | Locator, name: string) =>
  within.getByRole('group', { name, exact: true });

/** Chooses an option of a short select, or a check's Pass, Fail or N/A. */
export const choose = (within: Page | Locator, label: string, option: string) =>
  within
    .getByRole('radiogroup', { name: label, exact: true })
    .getByRole('radio', { name: option, exact: true })
    .click();

export async function addPhoto(page: Page, label: string) {
  await attach(button(group(page, label), 'Choose file'), await photo());
  await expect(link(group(page, label), 'View')).toBeVisible();
}

/** Draws on the pad of the dialog with this title. */
async function draw(page: Page, title: string | RegExp) {
  const dialog = page.getByRole('dialog', { name: title, exact: true });
  const { x, y } = await dialog.getByRole('img', { name: 'Signature pad' }).boundingBox();
  await page.mouse.move(x + 40, y + 140);
  await page.mouse.down();
  for (const step of [1, 2, 3, 4])
    await page.mouse.move(x + 40 + step * 50, y + (step % 2 ? 60 : 150));
  await page.mouse.up();
}

export async function sign(page: Page, label: string, screenshot?: string) {
  await button(group(page, label), 'Sign').click();
  await draw(page, label);
  if (screenshot) await checkScreen(page, screenshot);
  await answer(page, 'Done');
  await expect(page.getByRole('img', { name: `${label}: signed` })).toBeVisible();
}

/** Signs the open document, once its page shows these words. */
export async function signDocument(page: Page, words: string) {
  await expect(group(page, 'Page 1 of 1')).toContainText(words);
  await button(page, 'Sign').click();
  await draw(page, /^Signature of/);
  await answer(page, 'Done');
}

/** Puts people from the directory, and then guests, on the crew sign-on with this label. */
export async function addToCrew(
  page: Page,
  label: string,
  people: string[],
  guests: string[] = [],
) {
  await button(group(page, label), 'Add people').click();
  const picker = page.getByRole('dialog');
  await expect(picker.getByRole('list')).toBeVisible();
  for (const name of people) {
    if (await picker.getByRole('searchbox').count()) await picker.getByRole('searchbox').fill(name);
    await picker.getByRole('checkbox', { name }).check();
  }
  await answer(page, 'Done');
  for (const name of guests) {
    await button(group(page, label), 'Add a guest').click();
    await field(page, 'Guest’s name').fill(name);
    await answer(page, 'Add');
  }
}

/** Passes the pad round. `names` are the two or more who have yet to sign, in the order of the list. */
export async function signForCrew(page: Page, label: string, names: string[]) {
  await button(group(page, label), `Collect ${names.length} signatures`).click();
  for (const name of names) {
    await draw(page, name);
    await answer(page, 'Done');
  }
  for (const name of names)
    await expect(group(page, label).getByRole('img', { name: `${name}: signed` })).toBeVisible();
}
