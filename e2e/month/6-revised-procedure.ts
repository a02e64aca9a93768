import { makePdf } from '@safety/testing/files';
import { attach, pdf } from '../support/files';
import { group, signDocument } from '../support/forms';
import { checkScreen } from '../support/screens';
import { button, field, goTo, item, link, list, select, text, tick } from '../support/steps';
import { expect, sync, test } from './story';

const NEW_TEXT = 'Isolate, lock, then test';

test('Anne revises the lockout procedure, and Wren must sign again', async ({
  june,
  desk,
  phone,
}) => {
  await june(17, '11:00');
  // The new file does not reach her phone at first.
  await phone.route('**/api/files/*/info', (route) => route.fulfill({ status: 503 }));
  await goTo(desk, 'Folders');
  await link(desk, 'Yard safety').click();
  await link(desk, 'Lockout').click();
  await link(desk, 'Details').click();
  await expect(text(desk, '1 of 4 have signed revision 1')).toBeVisible();
  await link(desk, 'New revision').click();
  await attach(button(desk, 'Choose file'), pdf(await makePdf(NEW_TEXT)));
  await field(desk, 'What changed').fill('Test before you touch.');
  await button(desk, 'Publish').click();
  await expect(text(desk, '0 of 4 have signed revision 2')).toBeVisible();
  await expect(item(desk, 'Wren Walker')).toContainText('Signed revision 1');
  await link(desk, 'Ask to sign').click();
  await tick(desk, 'Choose people', 'Kai Lam');
  await button(desk, 'Ask to sign').click();
  await expect(text(desk, '0 of 5 have signed revision 2')).toBeVisible();

  const toSign = list(phone, 'Reasons');
  await sync(phone);
  await expect(toSign).toContainText('New revision not signed');
  await expect(toSign).toContainText('What changed: Test before you touch.');
  await link(toSign, 'Lockout').click();
  await expect(group(phone, 'Page 1 of 1')).toContainText('Isolate, then lock');
  await expect(button(phone, 'Sign')).toBeDisabled();

  await phone.unrouteAll();
  await sync(phone);
  await expect(toSign).toContainText('Available offline');
  await checkScreen(phone, 'home-to-sign');
  await link(toSign, 'Lockout').click();
  await signDocument(phone, NEW_TEXT);
  await goTo(phone, 'Home');
  await expect(text(phone, /^Ready$/)).toBeVisible();
});

test('José, who has no e-mail, signs on Sam’s tablet', async ({ june, desk, tablet }) => {
  await june(18, '07:05');
  await sync(tablet);
  await expect(list(tablet, 'Reasons')).toContainText(/Available offline.*Revision 2/);
  await link(list(tablet, 'Signatures to collect'), 'Lockout').click();
  await link(tablet, 'Details').click();
  await link(item(tablet, 'José Núñez'), 'Collect').click();
  await signDocument(tablet, NEW_TEXT);
  await expect(text(tablet, '2 of 4 have signed revision 2')).toBeVisible();

  await desk.reload();
  await expect(desk.getByRole('rowheader')).toHaveText([/Hélène Côté/, /Kai Lam/, /Sam Okafor/]);
  await checkScreen(desk, 'yet-to-sign');
  await desk.getByRole('tab', { name: 'Signed', exact: true }).click();
  await expect(item(desk, 'José Núñez')).toContainText('Sam Okafor');
  await select(desk, 'Revision', 'Revision 1');
  await button(desk, 'Wren Walker').click();
  await expect(desk.getByRole('img', { name: 'Signature of Wren Walker' })).toBeVisible();
  await desk.keyboard.press('Escape');
});
