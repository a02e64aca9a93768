import { makeImage, makePdf } from '@safety/testing/files';
import { askFor, saveDocument, saveFolder } from '@safety/testing/folders';
import { publishTemplate } from '@safety/testing/forms';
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
  list,
  text,
} from './support/steps';
import { expect, test } from './support/test';

const sheet = (page, name) => page.getByRole('group', { name }).locator('canvas');

async function open(page, name) {
  await link(page.getByRole('main'), name).click();
  await expect(heading(page, name)).toBeVisible();
}

test('acceptance 12: a folder of 60 items shows 25, and Load more adds 25 each time, offline too', async ({
  org: { admin, worker },
  openAs,
}) => {
  const top = await saveFolder(admin, { name: 'North yard' });
  const { id: folderId } = await saveFolder(admin, { name: 'Toolbox talks', parentId: top.id });
  const { fileKey } = await saveDocument(admin, { title: 'Sécurité des échelles' });
  await saveFolder(admin, { name: 'Winter', parentId: folderId });
  const form = await publishTemplate(admin, { title: 'Echelle check', folderId });
  await Promise.all(
    Array.from({ length: 58 }, (_, n) =>
      saveDocument(admin, { title: `Talk ${n + 1}`, kind: 'pdf', folderId, fileKey }),
    ),
  );

  const page = await openAs(worker);
  const rows = page.getByRole('listitem');
  async function loadAll() {
    for (const count of [25, 50]) {
      await expect(rows).toHaveCount(count);
      await button(page, 'Load more').click();
    }
    await expect(rows).toHaveCount(60);
    await expect(rows.nth(50).getByRole('link')).toBeFocused();
    await expect(rows.first()).toContainText('Winter');
    await expect(rows.last()).toContainText('Talk 58');
    await expect(button(page, 'Load more')).toBeHidden();
  }

  await goTo(page, 'Folders');
  await open(page, 'North yard');
  await open(page, 'Toolbox talks');
  await checkScreen(page, 'folder');
  await loadAll();
  await goOffline(page);
  await page.reload();
  await loadAll();

  await field(page, 'Search all folders').fill('ECHELLE');
  await expect(rows).toHaveText([
    /Echelle check.*In North yard › Toolbox talks/,
    /Sécurité.*In Procedures/,
  ]);
  await expect(link(page, 'Echelle check')).toHaveAttribute(
    'href',
    `/submissions/new?templateId=${form.id}`,
  );
  await checkScreen(page, 'folder-search');
  await field(page, 'Search all folders').fill('crane');
  await expect(text(page, 'Nothing has that name')).toBeVisible();

  await link(page.getByRole('navigation', { name: 'Where you are' }), 'North yard').click();
  await expect(item(page, 'Toolbox talks')).toContainText('60 items');
});

test('a document opened once, one marked to keep and a kept folder open offline after a reload', async ({
  org: { admin, worker },
  openAs,
}) => {
  const { id: folderId } = await saveFolder(admin, { name: 'Procedures' });
  const plans = await saveFolder(admin, { name: 'Plans', parentId: folderId });
  const chapters = Array.from({ length: 199 }, (_, n) => ({
    text: `Chapter ${n + 2}`,
    pageBreak: 'before',
  }));
  const manual = await admin.upload(await makePdf('Crane manual', chapters));
  const picture = await admin.upload(await makeImage());
  await saveDocument(admin, { title: 'Crane manual', folderId, fileKey: manual });
  await saveDocument(admin, {
    title: 'Site map',
    folderId: plans.id,
    kind: 'image',
    fileKey: picture,
  });
  await saveDocument(admin, { title: 'Lockout', folderId });
  await saveDocument(admin, { title: 'Hot work', folderId });

  const page = await openAs(worker, { device: 'desk' });
  await goTo(page, 'Folders');
  await open(page, 'Procedures');
  await open(page, 'Crane manual');
  await expect(sheet(page, 'Page 1 of 200')).toContainText('Crane manual');
  await button(page, 'Back').click();
  await button(page, 'Keep Lockout offline').click();
  await expect(item(page, 'Available offline')).toHaveText([/Crane manual/, /Lockout/]);
  await checkScreen(page, 'folder-kept');
  await open(page, 'Plans');
  await button(page, 'Keep folder offline').click();
  await answer(page, 'Keep offline');
  await expect(item(page, 'Site map')).toContainText('Available offline');

  await goOffline(page);
  await page.reload();
  await open(page, 'Site map');
  await expect(page.getByRole('img', { name: 'Site map' })).toHaveJSProperty('naturalWidth', 320);
  await page.goto(`/folders/${folderId}`);
  await open(page, 'Lockout');
  await expect(sheet(page, 'Page 1 of 1')).toContainText('Lockout');
  await button(page, 'Back').click();

  await open(page, 'Crane manual');
  await button(page, 'Page 1 of 200').click();
  await field(page, 'Page number').fill('201');
  await answer(page, 'Go');
  await expect(text(page, 'Enter a number from 1 to 200.')).toBeVisible();
  await field(page, 'Page number').fill('150');
  await answer(page, 'Go');
  await expect(button(page, 'Page 150 of 200')).toBeVisible();
  await button(page, 'Zoom in').click();
  await expect(sheet(page, 'Page 150 of 200')).toContainText('Chapter 150');
  await expect(sheet(page, 'Page 150 of 200')).toBeInViewport();
  expect(await page.locator('canvas').count()).toBeLessThan(10);
  await button(page, 'Back').click();

  await button(page, 'Remove the offline copy of Lockout').click();
  await answer(page, 'Remove');
  await expect(item(page, 'Available offline')).toHaveText([/Crane manual/]);
  await open(page, 'Lockout');
  await expect(text(page, 'This document is not on this device')).toBeVisible();
  await checkScreen(page, 'document-missing');
  await goOnline(page);
  await expect(sheet(page, 'Page 1 of 1')).toContainText('Lockout');
});

test("a Wi-Fi portal's page is not kept as a document, nor as its next version", async ({
  org: { admin, worker },
  openAs,
}) => {
  const lockout = await saveDocument(admin, { title: 'Lockout' });
  const page = await openAs(worker);
  // The portal cuts in at the worst moment: after the server has described the file.
  const raisePortal = () =>
    page.route('**/api/files/*', (route) =>
      route.fulfill({ contentType: 'text/html', body: '<h1>Sign in to Wi-Fi</h1>' }),
    );

  await raisePortal();
  await page.goto(`/folders/documents/${lockout.id}`);
  await expect(text(page, 'This document is not on this device')).toBeVisible();
  await button(page, 'Back').click();
  await expect(item(page, 'Lockout')).toContainText('Not downloaded yet');
  await page.unrouteAll();
  await open(page, 'Lockout');
  await expect(sheet(page, 'Page 1 of 1')).toContainText('Lockout');

  await raisePortal();
  await saveDocument(admin, {
    ...lockout,
    fileKey: await admin.upload(await makePdf('Second edition')),
  });
  await page.reload();
  await expect(text(page, 'This is an older version.')).toBeVisible();
  await expect(sheet(page, 'Page 1 of 1')).toContainText('Lockout');
  await checkScreen(page, 'document-older');
  await page.goto(`/folders/${lockout.folderId}`);
  await expect(item(page, 'Lockout')).toContainText('Older version offline');

  await page.unrouteAll();
  await page.reload();
  await expect(item(page, 'Lockout')).toContainText('Available offline');
  await open(page, 'Lockout');
  await expect(sheet(page, 'Page 1 of 1')).toContainText('Second edition');
});

test('Home asks for a signature that no requirement calls for', async ({ org, openAs }) => {
  await askFor(org.admin, await saveDocument(org.admin), { userIds: [org.worker.id] });
  const page = await openAs(org.worker);
  await expect(list(page, 'To read and sign')).toContainText(/Lockout.*Available offline/);
});
