import { readFile } from 'node:fs/promises';
import { saveCertificate } from '@safety/testing/certificates';
import { recordsIn } from '@safety/testing/exports';
import { checkScreen } from './support/screens';
import { answer, button, field, goTo, item, link } from './support/steps';
import { expect, test } from './support/test';

async function exportAs(page, format) {
  await button(page, 'Export').click();
  await page.getByRole('radio', { name: format }).click();
  const [download] = await Promise.all([page.waitForEvent('download'), answer(page, 'Export')]);
  await expect(page.getByRole('dialog')).toBeHidden();
  return {
    name: download.suggestedFilename(),
    rows: await recordsIn(await readFile(await download.path())),
  };
}

test('an admin filters a list and exports what it shows', async ({ org, openAs }) => {
  await saveCertificate(org.worker, { name: 'Échelle', expiresOn: '2099-03-01' });
  await saveCertificate(org.colleague, { name: 'Rigging', expiresOn: '2099-04-01' });
  const page = await openAs(org.admin, { device: 'desk' });
  await goTo(page, 'Reports');
  await link(page, 'Who holds what').click();
  await expect(item(page, 'Rigging')).toBeVisible();
  await field(page, 'Expires to').fill('2099-03-31');
  await expect(item(page, 'Rigging')).toBeHidden();
  await expect(item(page, 'Échelle')).toContainText('1 Mar 2099');
  await expect(page).toHaveURL(/\/reports\/certificates\?expiresTo=2099-03-31/);
  await checkScreen(page, 'certificate-report');
  expect(await exportAs(page, 'Excel')).toMatchObject({
    name: expect.stringMatching(/^Certificates [\d-]+\.xlsx$/),
    rows: [{ Name: 'Wren Worker', Certificate: 'Échelle', Expires: new Date('2099-03-01') }],
  });
});
