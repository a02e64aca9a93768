import { putTeam } from '@safety/contract';
import { makePdf } from '@safety/testing/files';
import { checkScreen } from './support/screens';
import {
  answer,
  attach,
  button,
  field,
  goOffline,
  goOnline,
  goTo,
  heading,
  item,
  link,
  text,
} from './support/steps';
import { expect, test } from './support/test';

async function choosePdf(page, words) {
  const file = { name: 'Lockout.pdf', mimeType: 'application/pdf', buffer: await makePdf(words) };
  await attach(button(page, 'Choose file'), file);
}

async function drawSignature(page) {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.dragTo(pad, { sourcePosition: { x: 40, y: 140 }, targetPosition: { x: 220, y: 60 } });
  await answer(page, 'Done');
}

test('a procedure is signed offline, and its second revision shows who has yet to sign', async ({
  org,
  openAs,
}) => {
  const { admin, worker, team } = org;
  const noMail = await org.addPerson('worker', 'Noor Nomail', null);
  const body = { ...team, memberIds: [worker.id, noMail.id] };
  await admin.call(putTeam, { params: { id: team.id }, body });

  const office = await openAs(admin, { device: 'desk' });
  const show = (name) => office.getByRole('tab', { name, exact: true }).click();
  await goTo(office, 'Folders');
  await button(office, 'New folder').click();
  await field(office, 'Name').fill('Procedures');
  await answer(office, 'Save');
  await link(office, 'Procedures').click();
  await button(office, 'Add').click();
  await answer(office, 'Upload document');
  await choosePdf(office, 'Isolate, then lock');
  await checkScreen(office, 'document-upload');
  await button(office, 'Publish').click();
  await link(office, 'Ask to sign').click();
  await button(office, 'Choose teams').click();
  await office.getByRole('checkbox', { name: 'North crew' }).click();
  await answer(office, 'Done');
  await button(office, 'Ask to sign').click();
  await expect(text(office, '0 of 2 have signed revision 1')).toBeVisible();

  const phone = await openAs(worker);
  const sheet = phone.getByRole('group', { name: 'Page 1 of 1' });
  await expect(item(phone, 'Lockout')).toContainText('Available offline');
  await goOffline(phone);
  await link(phone, 'Lockout').click();
  await expect(sheet).toContainText('Isolate, then lock');
  await button(phone, 'Sign').click();
  await drawSignature(phone);
  await expect(text(phone, /^Queued$/)).toBeVisible();
  await checkScreen(phone, 'document-signed');
  await phone.goto('/');
  await expect(text(phone, /^1 .*unsynced/)).toBeVisible();
  await expect(heading(phone, 'To read and sign')).toBeHidden();

  await link(office, 'New revision').click();
  await choosePdf(office, 'Isolate, lock, then test');
  await field(office, 'What changed').fill('Test before you touch.');
  await button(office, 'Publish').click();
  await expect(text(office, '0 of 2 have signed revision 2')).toBeVisible();

  // The signature arrives after revision 2, whose file does not reach the phone at first.
  await phone.route('**/api/files/*/info', (route) => route.fulfill({ status: 503 }));
  await goOnline(phone);
  await expect(item(phone, 'Lockout')).toContainText('What changed: Test before you touch.');
  await expect(text(phone, /unsynced/)).toBeHidden();
  await checkScreen(phone, 'home-to-sign');
  await link(phone, 'Lockout').click();
  await expect(sheet).toContainText('Isolate, then lock');
  await expect(button(phone, 'Sign')).toBeDisabled();
  await button(phone, 'Back').click();
  await phone.unrouteAll();
  await button(phone, 'Sync now').click();
  await expect(item(phone, 'Lockout')).toContainText('Available offline');
  await link(phone, 'Lockout').click();
  await expect(sheet).toContainText('Isolate, lock, then test');
  await expect(button(phone, 'Sign')).toBeEnabled();

  await office.reload();
  await expect(item(office, 'Wren Worker')).toContainText('Signed revision 1');
  await expect(item(office, 'Noor Nomail')).toContainText('No e-mail');
  await checkScreen(office, 'yet-to-sign');
  await link(item(office, 'Noor Nomail'), 'Collect').click();
  await button(office, 'Sign').click();
  await drawSignature(office);
  await expect(text(office, '1 of 2 have signed revision 2')).toBeVisible();
  await expect(office.getByRole('rowheader')).toHaveText(['Wren Worker']);

  await show('Signed');
  await expect(item(office, 'Noor Nomail')).toContainText('Ada Admin');
  await button(office, 'Revision: Revision 2').click();
  await answer(office, 'Revision 1');
  await button(office, 'Wren Worker').click();
  await expect(office.getByRole('img', { name: 'Signature of Wren Worker' })).toBeVisible();
});
