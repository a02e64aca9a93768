import { readFile } from 'node:fs/promises';
import { checkScreen } from './support/screens';
import { answer, button, goTo, item, link, text } from './support/steps';
import { expect, test } from './support/test';

async function choose(page, name, lines) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a file|another)$/ }).click();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) });
}

test('an admin imports people, invites them, and imports their training matrix', async ({
  server,
  org,
  openAs,
}) => {
  const page = await openAs(org.admin, { device: 'desk' });
  const email = `helene-${org.id}@example.com`;
  await goTo(page, 'Import');
  await link(page, 'Import people').click();
  await choose(page, 'headings.csv', ['Name;E-mail']);
  await expect(page.getByRole('alert')).toContainText('no rows under its headings');
  await choose(page, 'crew.csv', [
    'Crew list',
    'Name;E-mail;Does;Site',
    `Côté, Hélène;${email};Welder;Yard`,
    'Núñez, José;;Rigger;Yard',
    'Bell, Al;al@;;',
  ]);
  await expect(item(page, 'cell B5')).toContainText('Enter an e-mail address');
  await expect(text(page, 'Left out: Does.')).toBeVisible();
  await checkScreen(page, 'import-preview');
  const download = page.waitForEvent('download');
  await button(page, 'Download rejected rows').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('"Bell, Al",al@');

  await button(page, 'Change columns').click();
  await item(page, 'Does').click();
  await page.getByRole('dialog').getByText('Job title').click();
  await expect(item(page, 'Does')).toContainText('Job title');
  await page.getByRole('radio', { name: '2 New' }).click();
  await expect(item(page, 'Hélène Côté')).toContainText('Job title: Welder');
  await checkScreen(page, 'import-columns');
  await button(page, 'Import 2 records').click();
  await expect(text(page, '2 created, 0 updated, 0 unchanged')).toBeVisible();
  await checkScreen(page, 'import-done');
  await button(page, 'Invite them').click();
  await answer(page, 'Send');
  await server.mailbox.next(email, /invitation/);
  await button(page, 'Done').click();

  await link(page, 'Import certificates').click();
  await choose(page, 'matrix.csv', [
    'Employee,First aid,WHMIS',
    'Hélène Côté,03/04/2099,',
    'José Núñez,n/a,05/06/2099',
  ]);
  await page.getByRole('radio', { name: 'Expiry dates' }).click();
  await page.getByRole('radio', { name: 'Day first: 3 April 2099' }).click();
  await page.getByRole('checkbox', { name: 'These certificates have been checked' }).click();
  await expect(item(page, 'Hélène Côté: First aid')).toContainText(
    'Expires: 3 Apr 2099 · Verification: Verified',
  );
  await checkScreen(page, 'import-questions');
  await button(page, 'Import 2 records').click();
  await button(page, 'Done').click();
  await expect(item(page, 'matrix.csv')).toContainText('2 created');
  await expect(item(page, 'crew.csv')).toContainText('1 rejected');
  await checkScreen(page, 'import-list');
});
