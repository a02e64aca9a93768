import { addField, pasteOptions, pick } from '../support/builder';
import { addToCrew, choose, group, signForCrew } from '../support/forms';
import { checkScreen } from '../support/screens';
import {
  answer,
  button,
  field,
  goOffline,
  goOnline,
  goTo,
  item,
  link,
  list,
  text,
  tick,
  wake,
} from '../support/steps';
import { expect, sync, test } from './story';

const FORM = 'Pre-job hazard assessment';
const CREW = ['Sam Okafor', 'Hélène Côté', 'José Núñez', 'Wren Walker', 'Kai Lam'];
const GUEST = 'Gus Visitor';

test('Anne rebuilds the paper hazard assessment, and assigns it daily', async ({ june, desk }) => {
  await june(8, '06:00');
  await goTo(desk, 'Folders');
  await link(desk, 'Yard safety').click();
  await button(desk, 'Add').click();
  await answer(desk, 'New form');
  await button(desk, 'Blank form').click();
  await field(desk, 'Title').fill(FORM);
  const toForm = button(desk, 'Add field');
  const toGroup = button(desk, 'Add field to group');

  await addField(toForm, 'Choose one', 'Kind of work');
  await pasteOptions(desk, ['On the ground', 'At height']);
  await addField(toForm, 'Text', 'Rescue plan');
  await button(desk, 'Show only if…').click();
  await pick(desk, 'Kind of work');
  await desk.getByRole('checkbox', { name: 'At height' }).click();
  await expect(text(desk, 'Only if “Kind of work” is At height')).toBeVisible();
  await addField(toForm, 'Repeating group', 'Task');
  await addField(toGroup, 'Text', 'Hazard');
  await addField(toGroup, 'Number', 'Risk');
  await addField(toForm, 'Calculation', 'Total risk');
  await field(desk, 'Formula').fill('risk');
  await addField(toForm, 'Crew sign-on', 'Crew');

  await button(desk, 'Publish').click();
  await expect(text(desk, 'Not published. “Total risk” needs fixing.')).toBeVisible();
  await expect(field(desk, 'Formula')).toBeFocused();
  await expect(text(desk, '“risk” has a value in each row.')).toBeInViewport();
  await field(desk, 'Formula').clear();
  await button(desk, 'Insert a field').click();
  await pick(desk, 'Total of Risk');
  const preview = desk.getByRole('tabpanel', { name: 'Preview' });
  await field(preview, 'Risk').fill('4');
  await expect(field(preview, 'Total risk')).toHaveText('4');
  await checkScreen(desk, 'builder');
  await button(desk, 'Publish').click();
  await answer(desk, 'Publish');
  await expect(text(desk, 'Published by Anne Tremblay')).toBeVisible();

  await link(desk, 'Assign to people').click();
  await tick(desk, 'Choose teams', 'Yard crew');
  await button(desk, 'Assign').click();
  await expect(button(desk, 'More actions')).toBeVisible();
  await goTo(desk, 'Assignments');
  await expect(item(desk, FORM)).toContainText('0 of 3 done');
});

test('the crew signs it on Sam’s tablet, with no signal', async ({ june, tablet, phone }) => {
  await june(8, '07:00');
  await sync(phone);
  await expect(list(phone, 'Assigned forms')).toContainText('Due today');
  await checkScreen(phone, 'home');

  await sync(tablet);
  await expect(link(tablet, FORM)).toBeVisible();
  await goOffline(tablet);
  await link(tablet, FORM).click();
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
  await addToCrew(tablet, 'Crew', CREW, [GUEST]);
  await expect(item(tablet, 'José Núñez')).toContainText('Not ready');
  await signForCrew(tablet, 'Crew', [...CREW, GUEST]);
  await checkScreen(tablet, 'crew-sign-on');
  await button(tablet, 'Submit').click();
  await expect(item(tablet, 'Queued')).toContainText(FORM);
});

test('it arrives a day later, and counts for all who signed', async ({ june, desk, tablet }) => {
  await june(9, '06:30');
  await link(desk, FORM).click();
  await desk.getByRole('tab', { name: 'By period' }).click();
  await expect(item(list(desk, 'All periods'), '8 Jun')).toContainText('3 missed');
  await goOnline(tablet);
  await expect(item(tablet, 'Synced')).toContainText(FORM);
  await wake(desk);
  await expect(item(list(desk, 'All periods'), '8 Jun')).toContainText('3 of 3 done');
  await checkScreen(desk, 'assignment');
  await button(desk, 'End assignment').click();
  await answer(desk, 'End assignment');
  await expect(text(desk, 'No forms are assigned')).toBeVisible();

  await goTo(desk, 'Form review');
  await link(desk, FORM).click();
  for (const words of ['Lower with the boom lift', 'Open roof edge', 'Falling tools', /^18$/])
    await expect(text(desk, words)).toBeVisible();
  for (const name of [...CREW, GUEST])
    await expect(desk.getByRole('img', { name: new RegExp(`${name}.*: signed`) })).toBeVisible();
  await checkScreen(desk, 'form-review');
});
