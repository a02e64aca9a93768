import { saveAsset, takeOutOfService } from '@safety/testing/assets';
import { saveCertificate, saveType } from '@safety/testing/certificates';
import { saveRequirement } from '@safety/testing/requirements';
import { checkScreen } from './support/screens';
import { goTo, heading, item, link, text } from './support/steps';
import { expect, test } from './support/test';

test('a chart leads to its list, and a change shows in the history with its earlier value', async ({
  org,
  openAs,
}) => {
  const { admin, worker } = org;
  await saveRequirement(admin, 'certificate', await saveType(admin));
  const { id } = await saveCertificate(worker, { expiresOn: '2022-01-15' });
  await saveCertificate(worker, { id, expiresOn: '2023-03-20' });
  await saveAsset(admin, { name: 'Ladder' });
  await takeOutOfService(admin, await saveAsset(admin));
  await takeOutOfService(admin, await saveAsset(admin, { name: 'Old hoist', retired: true }));

  const page = await openAs(admin, { device: 'desk' });
  await goTo(page, 'Overview');
  await expect(link(page, 'Expired certificates: 1.')).toBeVisible();
  await expect(link(page, 'Assign a form')).toBeVisible();
  await checkScreen(page, 'overview');

  await link(page, 'Assets out of service: 1. Of 2 assets').click();
  await expect(heading(page, '1 asset')).toBeVisible();
  await expect(item(page, 'Forklift')).toBeVisible();
  await page.goBack();
  await link(page, 'North crew, Not ready: 1').press('Enter');
  await expect(text(page, '1 not ready')).toBeVisible();
  await expect(text(page, 'Wren Worker')).toBeVisible();

  await goTo(page, 'History');
  await expect(item(page, 'The operator created the organization')).toBeVisible();
  await link(page, 'Wren Worker added the certificate “First aid”').click();
  await link(page, 'Open the record').click();
  await expect(heading(page, 'First aid')).toBeVisible();
  await link(page, 'History of this record').click();
  await expect(item(page, 'Wren Worker')).toHaveCount(2);
  await link(page, 'Wren Worker changed the certificate “First aid”').click();
  await expect(page.getByRole('group', { name: 'Expires on' })).toHaveText(
    /Before15 Jan 2022After20 Mar 2023/,
  );
});
