import { getSubmission, listSubmissions, MB } from '@safety/contract';
import { makePdf } from '@safety/testing/files';
import { field as define, publishTemplate, submit } from '@safety/testing/forms';
import sharp from 'sharp';
import { attach, pdf, photo } from './support/files';
import { addToCrew, choose, group, sign, signForCrew } from './support/forms';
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
} from './support/steps';
import { expect, test } from './support/test';

const TITLE = 'Sling inspection';
const FIELDS = [
  define('tag', 'text', { label: 'Tag number', required: true }),
  define('site', 'select', { label: 'Location', options: ['Yard', 'Shop'] }),
  define('outdoors', 'checkbox', { label: 'Stored outdoors' }),
  define('a', 'number', { label: 'Load (t)' }),
  define('b', 'number', { label: 'Legs' }),
  define('c', 'calc', { label: 'Load per leg (t)', formula: 'a ÷ b' }),
  define('due', 'date', { label: 'Next inspection' }),
  define('photo', 'photo', { label: 'Photo of the tag' }),
  define('signed', 'signature', { label: 'Inspector' }),
];

const publish = (org, changes = {}) =>
  publishTemplate(org.admin, { title: TITLE, fields: FIELDS, ...changes });
const sent = (page) => item(page, TITLE).filter({ hasText: /Queued|Syncing|Synced|Failed/ });

async function onServer(person) {
  const { items } = await person.call(listSubmissions, { query: {} });
  return Promise.all(items.map((params) => person.call(getSubmission, { params })));
}

test('acceptance 3: a form with every type of field is queued offline, survives reloads, and syncs', async ({
  server,
  org,
  openAs,
}) => {
  const more = [
    define('part', 'section', { label: 'Condition' }),
    define('wear', 'multiselect', { label: 'Wear', options: ['Cuts', 'Burns'] }),
    define('hooks', 'group', {
      label: 'Hook',
      required: true,
      fields: [define('latch', 'check', { label: 'Latch' })],
    }),
    define('crew', 'crew', { label: 'Riggers' }),
  ];
  await publish(org, { fields: [...FIELDS, ...more] });
  const page = await openAs(org.worker);
  await goOffline(page);
  await link(page, TITLE).click();
  await field(page, 'Tag number').fill('S-104');
  await choose(page, 'Location', 'Yard');
  await page.getByRole('checkbox', { name: 'Burns' }).click();
  await choose(group(page, 'Hook 1'), 'Latch', 'Pass');
  await field(page, 'Stored outdoors').click();
  await field(page, 'Load (t)').fill('10');
  await field(page, 'Legs').fill('4');
  await field(page, 'Next inspection').fill('2027-03-01');
  await attach(button(group(page, 'Photo of the tag'), 'Choose file'), await photo());
  await attach(button(group(page, 'Attachments'), 'Choose file'), await photo());
  await expect(text(page, '2 of 10 photos and files')).toBeVisible();
  await sign(page, 'Inspector', 'form-signature');
  await addToCrew(page, 'Riggers', ['Cole Colleague'], ['Gus Guest']);
  await signForCrew(page, 'Riggers', ['Cole Colleague', 'Gus Guest']);
  await checkScreen(page, 'form-files');
  await button(page, 'Save draft').click();
  await expect(text(page, 'Draft saved')).toBeVisible();

  await page.reload();
  await expect(field(page, 'Tag number')).toHaveValue('S-104');
  await button(page, 'Submit').click();
  await expect(sent(page)).toContainText('Queued');
  await page.reload();
  await expect(sent(page)).toContainText('Queued');
  await expect(heading(page, 'Drafts to continue')).toBeHidden();
  await goOnline(page);
  await expect(sent(page)).toContainText('Synced', { timeout: 60_000 });

  const stored = await onServer(org.supervisor);
  const values = {
    tag: 'S-104',
    site: 'Yard',
    outdoors: true,
    a: 10,
    b: 4,
    c: 2.5,
    due: '2027-03-01',
    wear: ['Burns'],
    hooks: [{ latch: { result: 'pass' } }],
    crew: [{ userId: org.colleague.id }, { name: 'Gus Guest', collectedBy: org.worker.id }],
  };
  expect(stored).toMatchObject([{ values }]);
  const headers = { authorization: `Bearer ${org.supervisor.token}` };
  const [tagPhoto, attachment, signature] = await Promise.all(
    [stored[0].values.photo, stored[0].attachments[0], stored[0].values.signed].map(async (key) =>
      sharp(await (await fetch(`${server.url}/api/files/${key}`, { headers })).arrayBuffer()),
    ),
  );
  expect((await tagPhoto.stats()).channels).not.toEqual((await attachment.stats()).channels);
  expect((await signature.metadata()).format).toBe('png');
  const [red] = (await signature.stats()).channels;
  expect([red.min < 50, red.mean > 200], 'dark ink on white').toEqual([true, true]);

  await link(page, TITLE).click();
  await expect(text(page, '1 Mar 2027')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Inspector: signed' })).toBeVisible();
  await checkScreen(page, 'submission');
  await link(page, 'View').first().click();
  await expect(page.getByRole('img', { name: 'Attachment' })).toBeVisible();
});

test('acceptance 3: two tabs share one draft, and it arrives once', async ({ org, openAs }) => {
  await publish(org);
  const page = await openAs(org.worker, { device: 'desk' });
  await goOffline(page);
  await link(page, TITLE).click();
  await field(page, 'Tag number').pressSequentially('S-7 north');
  await expect(page).toHaveURL(/draft=/);
  const other = await page.context().newPage();
  await other.goto(page.url());
  await field(other, 'Legs').fill('2');
  await expect(field(page, 'Legs')).toHaveValue('2');

  await button(page, 'Submit').click();
  await expect(text(other, 'This is no longer a draft')).toBeVisible();
  await link(other, 'Go to Submissions').click();
  for (const tab of [page, other]) await expect(sent(tab)).toContainText('Queued');
  await goOnline(page);
  for (const tab of [page, other])
    await expect(sent(tab)).toContainText('Synced', { timeout: 60_000 });
  expect(await onServer(org.worker)).toMatchObject([{ values: { tag: 'S-7 north', b: 2 } }]);
});

test('acceptance 4: an empty required field is highlighted, and nothing is submitted', async ({
  org,
  openAs,
}) => {
  const fields = FIELDS.map((each) => ({
    ...each,
    required: ['tag', 'a', 'signed'].includes(each.key),
  }));
  await publish(org, { fields });
  const page = await openAs(org.worker);
  await link(page, TITLE).click();
  await field(page, 'Load (t)').fill('0');
  await sign(page, 'Inspector');
  await button(page, 'Clear signature').click();
  await answer(page, 'Clear');
  await button(page, 'Submit').click();
  await expect(field(page, 'Tag number')).toHaveAttribute('aria-invalid', 'true');
  await expect(field(page, 'Tag number')).toBeInViewport();
  await expect(text(page, 'This is required.')).toHaveCount(2);
  await checkScreen(page, 'form-required');

  await field(page, 'Tag number').fill('S-1');
  await button(page, 'Submit').click();
  await expect(text(page, 'This is required.')).toBeInViewport();
  await goTo(page, 'Submissions');
  await expect(text(page, 'Nothing submitted yet')).toBeVisible();
  expect(await onServer(org.worker)).toEqual([]);

  await link(page, TITLE).click();
  await button(page, 'Delete draft').click();
  await answer(page, 'Delete');
  await expect(heading(page, 'Submissions')).toBeVisible();
  await expect(item(page, TITLE)).toHaveCount(0);
});

test('acceptance 5: a ÷ b shows 2.5, and is blank with a warning when b is 0', async ({
  org,
  openAs,
}) => {
  await submit(org.worker, await publish(org), { tag: 'S-1', site: 'Shop' });
  const page = await openAs(org.worker);
  await button(page, 'Start a form').click();
  await answer(page, TITLE);
  await field(page, 'Load (t)').fill('10');
  await field(page, 'Legs').fill('4');
  await expect(field(page, 'Load per leg (t)')).toHaveText('2.5');
  await field(page, 'Legs').fill('0');
  await expect(field(page, 'Load per leg (t)')).toHaveText('');
  await expect(text(page, 'Cannot divide by zero.')).toBeVisible();
  await checkScreen(page, 'form');
  await field(page, 'Legs').fill('1,234');
  await expect(text(page, 'Enter a number, such as 1234.5.')).toBeVisible();

  await expect(page.getByRole('radio', { name: 'Shop' })).toBeChecked();
  await expect(text(page, 'From last time')).toBeVisible();
  await page.getByRole('radio', { name: 'Yard' }).click();
  await expect(text(page, 'From last time')).toBeHidden();

  await button(page, 'Back').click();
  await button(page, 'Start a form').click();
  await answer(page, TITLE);
  await expect(text(page, /^You also have a draft of this form/)).toBeVisible();
  await checkScreen(page, 'form-with-draft');
  await button(page, 'Open the draft').click();
  await expect(field(page, 'Load (t)')).toHaveValue('10');
});

test('acceptance 6: a file is removed only when that is confirmed', async ({ org, openAs }) => {
  await publish(org);
  const page = await openAs(org.worker);
  await link(page, TITLE).click();
  const choose = button(group(page, 'Attachments'), 'Choose file');
  await attach(choose, pdf(Buffer.alloc(20 * MB + 1, '%PDF')));
  await expect(text(page, 'over the limit of 20 MB')).toBeVisible();
  const permit = pdf(await makePdf('Permit'));
  const remove = button(page, 'Remove PDF document');
  for (let count = 1; count <= 10; count++) {
    await attach(choose, permit);
    await expect(remove).toHaveCount(count);
  }
  await button(group(page, 'Photo of the tag'), 'Choose file').click();
  await expect(text(page, 'A form takes at most 10 photos and files.')).toBeVisible();

  await remove.first().click();
  await expect(heading(page, 'Remove this file?')).toBeVisible();
  await answer(page, 'Cancel');
  await expect(remove).toHaveCount(10);
  await remove.first().click();
  await answer(page, 'Remove');
  await expect(remove).toHaveCount(9);
});

test('a German draft outlasts a full disk, a new version and a lost photo', async ({
  org,
  openAs,
}) => {
  const template = await publish(org);
  const page = await openAs(org.worker, { locale: 'de-DE' });
  await link(page, TITLE).click();
  await attach(button(group(page, 'Photo of the tag'), 'Choose file'), await photo());
  await expect(page).toHaveURL(/draft=/);
  await setDiskFull(page, true);
  await field(page, 'Tag number').fill('S-9');
  await field(page, 'Load (t)').fill('2,5');
  await button(page, 'Submit').click();
  await expect(button(page, 'Submit')).not.toHaveAttribute('aria-busy', 'true');
  await expect(text(page, 'Not saved')).toBeVisible();
  await checkScreen(page, 'form-not-saved');
  await setDiskFull(page, false);
  await button(page, 'Save draft').click();
  await expect(text(page, 'Draft saved')).toBeVisible();

  await publish(org, { ...template, fields: [define('why', 'text', { required: true })] });
  await page.evaluate(async (name) => {
    const opening = indexedDB.open(name);
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const transaction = opening.result.transaction('values', 'readwrite');
    transaction.objectStore('values').clear();
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }, `files-${org.worker.id}`);
  await page.reload();
  await expect(field(page, 'Load (t)')).toHaveValue('2,5');
  await button(page, 'Submit').click();
  await expect(sent(page)).toContainText('Failed');
  await expect(sent(page)).toContainText('no longer on this device');
  await checkScreen(page, 'submissions');

  await goTo(page, 'Home');
  await expect(heading(page, 'Forms that were not accepted')).toBeVisible();
  await checkScreen(page, 'home-forms');
  await sent(page).click();
  await button(page, 'Retry').click();
  await expect(text(page, 'This form was not accepted')).toBeVisible();
  await checkScreen(page, 'submission-failed');
  await button(page, 'Reopen as a new draft').click();
  await expect(field(page, 'Load (t)')).toHaveValue('2,5');
  await button(page, 'Remove File').click();
  await answer(page, 'Remove');
  await button(page, 'Submit').click();
  await expect(sent(page)).toContainText('Synced');
  expect(await onServer(org.worker)).toMatchObject([{ templateVersion: 1, values: { a: 2.5 } }]);

  const elsewhere = await openAs(org.worker);
  await goTo(elsewhere, 'Submissions');
  await sent(elsewhere).click();
  await expect(text(elsewhere, 'Tag number')).toBeVisible();
});
