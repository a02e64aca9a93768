import { randomUUID } from 'node:crypto';
import { listSubmissions, putFolder } from '@safety/contract';
import { addField, pasteOptions, pick } from './support/builder';
import { addToCrew, choose, group, signForCrew } from './support/forms';
import { checkScreen } from './support/screens';
import {
  answer,
  button,
  field,
  goOffline,
  goOnline,
  goTo,
  item,
  link,
  text,
} from './support/steps';
import { expect, test } from './support/test';

const TITLE = 'Pre-job hazard assessment';

async function build(page) {
  await link(page, 'Toolbox talk').click();
  await expect(field(page, 'Topic')).toBeVisible();
  await button(page, 'Blank form').click();
  await field(page, 'Title').fill(TITLE);
  const toForm = button(page, 'Add field');
  const toGroup = button(page, 'Add field to group');

  await addField(toForm, 'Choose one', 'Kind of work');
  await pasteOptions(page, ['On the ground', 'At height']);
  await addField(toForm, 'Text', 'Rescue plan');
  await button(page, 'Show only if…').click();
  await pick(page, 'Kind of work');
  await page.getByRole('checkbox', { name: 'At height' }).click();
  await expect(text(page, 'Only if “Kind of work” is At height')).toBeVisible();

  await addField(toForm, 'Repeating group', 'Task');
  await addField(toGroup, 'Text', 'Hazard');
  await addField(toGroup, 'Number', 'Risk');
  await addField(toForm, 'Calculation', 'Total risk');
  await field(page, 'Formula').fill('risk');
  const complaint = text(page, '“risk” has a value in each row.');
  await expect(complaint).toBeVisible();
  await addField(toForm, 'Crew sign-on', 'Crew');

  await button(page, 'Publish').click();
  await expect(text(page, 'Not published. “Total risk” needs fixing.')).toBeVisible();
  await expect(field(page, 'Formula')).toBeFocused();
  await expect(complaint).toBeInViewport();
  await checkScreen(page, 'builder');
  await field(page, 'Formula').clear();
  await button(page, 'Insert a field').click();
  await pick(page, 'Total of Risk');

  const preview = page.getByRole('tabpanel', { name: 'Preview' });
  await field(preview, 'Risk').fill('4');
  await expect(field(preview, 'Total risk')).toHaveText('4');
  await button(page, 'Publish').click();
  await answer(page, 'Publish');
  await expect(text(page, 'Published by Ada Admin')).toBeVisible();
}

test('a hazard assessment is built and assigned, signed by six offline, and read by the supervisor', async ({
  org,
  openAs,
}) => {
  const { admin, supervisor, worker, colleague } = org;
  const folder = await admin.call(putFolder, {
    params: { id: randomUUID() },
    body: { name: 'Daily' },
  });
  const others = await Promise.all(
    ['Ana Díaz', 'Kai Lam', 'Noor Aziz'].map((name) => org.addPerson('worker', name)),
  );
  const crew = [worker, colleague, ...others].map(({ name }) => name);
  const signers = [...crew, 'Gus Visitor'];

  const office = await openAs(admin, { device: 'desk' });
  await office.goto(`/templates/new?folderId=${folder.id}`);
  await build(office);
  await button(office, 'More actions').click();
  await pick(office, 'Assign to people');
  await button(office, 'Choose teams').click();
  await pick(office, 'North crew');
  await answer(office, 'Done');
  await button(office, 'Assign').click();
  await expect(button(office, 'More actions')).toBeVisible();
  await goTo(office, 'Assignments');
  await expect(item(office, TITLE)).toContainText('0 of 1 done');

  const tablet = await openAs(worker, { device: 'tablet' });
  await goOffline(tablet);
  await link(tablet.getByRole('list', { name: 'Assigned forms' }), TITLE).click();
  await choose(tablet, 'Kind of work', 'On the ground');
  await expect(field(tablet, 'Rescue plan')).toBeHidden();
  await choose(tablet, 'Kind of work', 'At height');
  await field(tablet, 'Rescue plan').fill('Lower with the boom lift');
  await button(tablet, 'Add one').click();
  await field(tablet, 'Hazard').fill('Open roof edge');
  await field(tablet, 'Risk').fill('12');
  await button(tablet, 'Add another').click();
  await field(group(tablet, 'Task 2'), 'Hazard').fill('Falling tools');
  await field(group(tablet, 'Task 2'), 'Risk').fill('6');
  await addToCrew(tablet, 'Crew', crew, ['Gus Visitor']);
  await signForCrew(tablet, 'Crew', signers);
  await button(tablet, 'Submit').click();
  await expect(item(tablet, 'Queued')).toContainText(TITLE);
  const arrived = async () => (await supervisor.call(listSubmissions, { query: {} })).items;
  expect(await arrived()).toEqual([]);
  await goOnline(tablet);
  await expect.poll(arrived).toHaveLength(1);

  const desk = await openAs(supervisor, { device: 'desk' });
  await goTo(desk, 'Form review');
  await link(desk, TITLE).click();
  for (const words of ['Lower with the boom lift', 'Open roof edge', 'Falling tools', /^18$/]) {
    await expect(text(desk, words)).toBeVisible();
  }
  for (const name of signers) {
    await expect(desk.getByRole('img', { name: new RegExp(`${name}.*: signed`) })).toBeVisible();
  }
});
