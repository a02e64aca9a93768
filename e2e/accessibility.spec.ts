import type { Locator } from '@playwright/test';
import { getSubmission, listSubmissions } from '@safety/contract';
import { field as define, publishTemplate } from '@safety/testing/forms';
import { spoiltWords } from './support/layout';
import { announced, button, field, heading, item, link, radio, text } from './support/steps';
import { expect, test } from './support/test';

const FORM = {
  title: 'Sling inspection',
  fields: [
    define('tag', 'text', { label: 'Tag number', required: true }),
    define('place', 'select', { label: 'Place', options: ['Yard', 'Shop'], required: true }),
    define('outdoors', 'checkbox', { label: 'Stored outdoors' }),
    define('signed', 'signature', { label: 'Inspector', required: true }),
  ],
};

test('a form is filled in, signed and submitted by keyboard alone', async ({
  server,
  org,
  newDevice,
}) => {
  await publishTemplate(org.admin, FORM);
  const page = await newDevice({ device: 'desk' });
  const { keyboard } = page;
  async function tabTo(control: Locator, key = 'Tab') {
    await expect(control).toBeVisible();
    for (let left = 30; left > 0 && !(await control.and(page.locator(':focus')).count()); left--)
      await keyboard.press(key);
    await expect(control).toBeFocused();
  }
  async function press(control: Locator, thenFocused: Locator, key?: string) {
    await tabTo(control, key);
    await keyboard.press('Enter');
    await expect(thenFocused).toBeFocused();
  }

  await page.goto('/sign-in');
  await tabTo(field(page, 'E-mail'));
  await keyboard.type(org.worker.email);
  await tabTo(field(page, 'Password'));
  await keyboard.type(`${await server.choosePassword(org.worker)}\n`);
  await expect(heading(page, 'Home')).toBeFocused();
  await press(button(page, 'Skip to content'), heading(page, 'Home'), 'Shift+Tab');

  const dialog = page.getByRole('dialog');
  await press(button(page, 'Start a form'), dialog);
  await keyboard.press('Escape');
  await expect(button(page, 'Start a form')).toBeFocused();
  await press(button(page, 'Start a form'), dialog);
  await press(dialog.getByRole('button', { name: FORM.title }), heading(page, FORM.title));

  await tabTo(field(page, 'Tag number'));
  await keyboard.type('S-14');
  await press(button(page, 'Submit'), radio(page, 'Yard'));
  await expect(page.getByRole('radiogroup')).toHaveAccessibleDescription(/This is required/);
  for (const key of ['ArrowDown', 'Tab', 'Space']) await keyboard.press(key);

  await press(button(page, 'Sign'), dialog);
  await press(button(page, 'Type my name instead'), field(page, 'Your full name'));
  await keyboard.type('Wren Wørker');
  await expect(dialog.locator('svg text')).toHaveText(['Wren Wørker', 'Signed by typing']);
  await keyboard.press('Enter');
  // The button that opened the pad has gone, so the focus is on what took its place.
  await expect(page.locator(':focus')).toHaveText('Clear signature');
  await press(button(page, 'Submit'), heading(page, 'Submissions'));
  await expect(item(page, FORM.title)).toContainText('Synced');
  const { items } = await org.worker.call(listSubmissions, { query: {} });
  const { values } = await org.worker.call(getSubmission, { params: items[0] });
  expect(values).toEqual({
    tag: 'S-14',
    place: 'Shop',
    outdoors: true,
    signed: expect.any(String),
  });

  await press(link(page, FORM.title), heading(page, FORM.title));
  await press(button(page, 'Close'), link(page, FORM.title));
});

test('the builder says where a field has moved to', async ({ org, openAs }) => {
  const { id } = await publishTemplate(org.admin, FORM);
  const page = await openAs(org.admin, { device: 'desk' });
  await page.goto(`/templates/${id}`);
  await button(page, 'Move Place down').press('Enter');
  await expect(announced(page, 'Place is now number 3 of 4.')).toBeAttached();
});

test('every destination holds at 360 px with the browser’s font size doubled', async ({
  org,
  openAs,
}) => {
  const { id } = await publishTemplate(org.admin, FORM);
  const page = await openAs(org.admin, { viewport: { width: 360, height: 640 } });
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  async function expectToHold() {
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    expect.soft(await spoiltWords(page), page.url()).toEqual([]);
    const { height } = await page.getByRole('group', { name: 'Scrolling area' }).boundingBox();
    expect.soft(height, page.url()).toBeGreaterThan(320);
  }

  await page.goto(`/submissions/new?templateId=${id}`);
  await expect(text(page, 'Tag number')).toHaveCSS('font-size', '34px');
  await expect(field(page, 'Tag number')).toHaveCSS('font-size', '34px');
  await expectToHold();

  const tabs = page.getByRole('navigation', { name: 'Main' });
  for (const tab of await tabs.getByRole('link').all()) {
    await tab.click();
    await expect(tab).toHaveAttribute('aria-current');
    await expectToHold();
  }
  const others = await page.getByRole('main').getByRole('link').all();
  expect(others.length).toBeGreaterThan(10);
  for (const destination of others) {
    await destination.click();
    await expect(heading(page, 'More')).toBeHidden();
    await expectToHold();
    await page.goBack();
  }
});
