import { listCertificates } from '@safety/contract';
import { addDays, dateIn } from '@safety/domain';
import { saveCertificate } from '@safety/testing/certificates';
import { makePdf } from '@safety/testing/files';
import { attach, pdf, photo } from './support/files';
import { checkScreen } from './support/screens';
import {
  answer,
  button,
  field,
  goOffline,
  goOnline,
  goTo,
  heading,
  item,
  link,
  setDiskFull,
  text,
  wake,
} from './support/steps';
import { expect, test } from './support/test';

const onServer = async (person) => (await person.call(listCertificates, { query: {} })).items;
const inDays = (org, days) => addDays(dateIn(org.timeZone, new Date().toISOString()), days);

async function startAdding(page, name) {
  await goTo(page, /Certific/);
  await expect(heading(page, 'My Certifications')).toBeVisible();
  await link(page, 'Add certificate').click();
  await field(page, 'Name').fill(name);
  await field(page, 'Issuer').fill('Harbour School');
  await field(page, 'Issue date').fill('2024-05-01');
}

test('acceptance 1: a certificate that expires in 10 days is Expiring, and shows on Home', async ({
  server,
  org,
  openAs,
}) => {
  // The app takes the date from the server, so no midnight falls inside the test.
  server.clock.set('2025-06-10T12:00:00-07:00');
  const page = await openAs(org.worker);
  await checkScreen(page, 'home-empty');
  await startAdding(page, 'Fall protection');
  await field(page, 'Expiry date').fill('2025-06-20');
  await checkScreen(page, 'certificate-editor');
  await button(page, 'Save').click();

  await expect(item(page, 'Fall protection')).toContainText('Expiring');
  await expect(item(page, 'Fall protection')).toContainText('Self-reported');
  await goTo(page, 'Home');
  await expect(heading(page, 'Home')).toBeVisible();
  await expect(item(page, 'Fall protection')).toContainText('10 days left');
  await expect.poll(() => onServer(org.worker)).toMatchObject([{ expiresOn: '2025-06-20' }]);
});

test('acceptance 2: a certificate stays unless its deletion is confirmed', async ({
  org,
  openAs,
}) => {
  await saveCertificate(org.worker, { name: 'First aid' });
  const page = await openAs(org.worker);
  await goTo(page, /Certific/);
  await link(page, 'First aid').click();
  await button(page, 'Delete').click();
  await checkScreen(page, 'certificate-delete');
  await answer(page, 'Cancel');
  await button(page, 'Back').click();
  await link(page, 'First aid').click();
  expect(await onServer(org.worker)).toHaveLength(1);

  await button(page, 'Delete').click();
  await answer(page, 'Delete');
  await expect(text(page, 'No certificates yet')).toBeVisible();
  await expect.poll(() => onServer(org.worker)).toEqual([]);
});

test('a certificate says that its renewal waits, and offers no second one', async ({
  org,
  openAs,
}) => {
  await saveCertificate(org.worker, { name: 'Rigging', expiresOn: inDays(org, 10) });
  const page = await openAs(org.worker);
  await link(page, 'Rigging').click();
  await expect(link(page, 'Add renewal')).toBeInViewport();
  await link(page, 'Add renewal').click();
  await field(page, 'Issue date').fill(inDays(org, 0));
  await field(page, 'Expiry date').fill(inDays(org, 365));
  await button(page, 'Save').click();
  await expect(link(page, 'Open the renewal')).toBeVisible();
  await expect(link(page, 'Add renewal')).toBeHidden();
});

test('adding with a photo, editing and deleting work offline, across a reload', async ({
  org,
  openAs,
}) => {
  await saveCertificate(org.worker, { name: 'Old ticket' });
  const page = await openAs(org.worker);
  await goOffline(page);
  await startAdding(page, 'Forklift');
  await attach(button(page, 'Choose file'), await photo());
  await expect(button(page, 'Remove Photo')).toBeVisible();
  await button(page, 'Save').click();
  await link(page, 'Old ticket').click();
  await button(page, 'Delete').click();
  await answer(page, 'Delete');
  await expect(item(page, 'Forklift')).toContainText('Queued');

  // An edit must still win over the creation when the clock has jumped back.
  await page.clock.setFixedTime(0);
  await page.reload();
  await link(page, 'Forklift').click();
  await link(page, 'Edit').click();
  await field(page, 'Name').fill('Forklift, class 5');
  await button(page, 'Save').click();
  await link(page, 'View').click();
  await expect(page.getByRole('img', { name: 'Forklift, class 5' })).toBeAttached();
  await goTo(page, 'Home');
  await expect(text(page, '3 unsynced items')).toBeVisible();
  await checkScreen(page, 'home-offline');

  await goOnline(page);
  await expect(text(page, 'Nothing waiting to sync')).toBeVisible();
  expect(await onServer(org.worker)).toMatchObject([
    { name: 'Forklift, class 5', fileKey: expect.any(String) },
  ]);
});

test('a PDF added on another device opens offline, and dates are the same in every zone', async ({
  org,
  openAs,
}) => {
  const fileKey = await org.worker.upload(await makePdf('Confined space entry'));
  await saveCertificate(org.worker, { name: 'Confined space', expiresOn: '2027-03-01', fileKey });
  await saveCertificate(org.worker, { name: 'Fall protection', expiresOn: inDays(org, 12) });
  await saveCertificate(org.worker, { name: 'Forklift operator', expiresOn: inDays(org, -1) });
  const page = await openAs(org.worker, { device: 'desk' });
  await goTo(page, /Certific/);
  await expect(page.getByRole('row', { name: 'Forklift operator' })).toContainText('Expired');
  await checkScreen(page, 'certificates');
  await link(page, 'Confined space').click();
  await expect(text(page, /^1 Mar 2027$/)).toBeVisible();
  await expect(text(page, 'PDF document')).toBeVisible();
  await checkScreen(page, 'certificate');

  await goOffline(page);
  await page.reload();
  await link(page, 'View').click();
  await expect(page.getByRole('group', { name: 'Page 1 of 1' })).toContainText(
    'Confined space entry',
  );
  await checkScreen(page, 'certificate-pdf');
});

test('bad input is pointed out on its field, and nothing typed is lost', async ({
  org,
  openAs,
}) => {
  const page = await openAs(org.worker);
  await startAdding(page, '');
  await field(page, 'Expiry date').pressSequentially('11');
  await button(page, 'Save').click();
  await expect(field(page, 'Name')).toBeFocused();
  await expect(field(page, 'Name')).toHaveAccessibleDescription('This is required.');
  await expect(field(page, 'Expiry date')).toHaveAccessibleDescription(/Enter a date that exists/);
  await checkScreen(page, 'certificate-errors');

  await field(page, 'Name').fill('Rigging');
  await field(page, 'Expiry date').fill('2023-01-01');
  await expect(text(page, 'The expiry date cannot be before the issue date.')).toBeVisible();
  await field(page, 'Expiry date').fill('2033-01-01');
  await attach(button(page, 'Choose file'), pdf(Buffer.alloc(21 * 1024 * 1024, '%PDF')));
  await expect(text(page, 'This file is over the limit of 20 MB.')).toBeVisible();
  await button(page, 'Back').click();
  await answer(page, 'Keep editing');

  await setDiskFull(page, true);
  await button(page, 'Save').click();
  await expect(text(page, /^Not saved/)).toBeVisible();
  await setDiskFull(page, false);
  await button(page, 'Save').click();
  await expect(item(page, 'Rigging')).toContainText('Valid');
});

test('a certificate that the server refuses says why, and can be mended', async ({
  org,
  openAs,
}) => {
  const page = await openAs(org.worker);
  await startAdding(page, 'Rigging');
  const choose = (buffer) => attach(button(page, 'Choose file'), pdf(buffer));
  await choose(Buffer.from('not a PDF'));
  await expect(text(page, 'This PDF is empty or damaged.')).toBeInViewport();
  await choose(await makePdf('Rigging'));
  await expect(text(page, 'PDF document')).toBeVisible();
  // The upload is garbled on its way, which only the server can notice.
  await page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function () {
      send.call(this, 'not a PDF');
    };
  });
  await button(page, 'Save').click();
  await expect(item(page, 'Rigging')).toContainText('Failed');
  await link(page, 'Rigging').click();
  await expect(text(page, 'The file must be a JPEG, PNG, WEBP or PDF.')).toBeVisible();
  await checkScreen(page, 'certificate-refused');

  await link(page, 'Edit').click();
  await button(page, 'Remove File').click();
  await answer(page, 'Remove');
  await button(page, 'Save').click();
  await expect.poll(() => onServer(org.worker)).toMatchObject([{ name: 'Rigging', fileKey: null }]);
});

test("when two people work on one certificate, neither's change is lost or vouched for unseen", async ({
  org: { worker, supervisor },
  openAs,
}) => {
  const { id } = await saveCertificate(worker, { expiresOn: '2097-06-01' });
  const elsewhere = (changes) =>
    saveCertificate(worker, { id, expiresOn: '2087-06-01', ...changes });
  const page = await openAs(worker);
  async function editIssuer(issuer) {
    await link(page, 'Edit').click();
    await field(page, 'Issuer').fill(issuer);
  }
  await page.goto(`/certificates/${id}`);
  await editIssuer('Mine');
  await elsewhere();
  await wake(page);
  await expect(page.getByText('1 Jun 2087').first()).toBeAttached();
  await button(page, 'Save').click();
  await expect
    .poll(() => onServer(worker))
    .toMatchObject([{ issuer: 'Mine', expiresOn: '2087-06-01' }]);

  await goOffline(page);
  await editIssuer('Mine again');
  await button(page, 'Save').click();
  await expect(text(page, 'Queued')).toBeVisible();
  await elsewhere({ issuer: 'Later' });
  await goOnline(page);
  await expect(text(page, 'Your change to “First aid” was replaced')).toBeVisible();
  await checkScreen(page, 'certificate-lost-change');

  const tablet = await openAs(supervisor);
  await goTo(tablet, 'To verify');
  await expect(text(tablet, 'Later')).toBeVisible();
  await button(page, 'Apply mine again').click();
  await expect.poll(() => onServer(worker)).toMatchObject([{ issuer: 'Mine again' }]);
  await wake(tablet);
  await expect(button(tablet, 'Verify')).toBeHidden();
  await checkScreen(tablet, 'verify-changed');
  await button(tablet, 'It has just changed. Check it again').click();
  await button(tablet, 'Verify').click();
  await expect(text(tablet, 'Nothing to verify')).toBeVisible();
});
