import { putPlan } from '@safety/contract';
import { publishTemplate } from '@safety/testing/forms';
import { VEHICLE_CHECK } from '../dev/sample/french-form';
import { group } from './support/forms';
import { checkScreen } from './support/screens';
import { answer, button, field, goOnline } from './support/steps';
import { expect, test } from './support/test';

const fields = [
  { key: 'location', label: 'Where exactly', type: 'text' },
  {
    key: 'work',
    label: 'High-risk work today',
    type: 'multiselect',
    options: ['Hot work', 'Digging'],
  },
  {
    key: 'permit',
    label: 'Permit number',
    type: 'text',
    showIf: { key: 'work', test: 'answered' },
  },
  {
    key: 'tasks',
    label: 'Tasks',
    type: 'group',
    required: true,
    fields: [
      { key: 'task', label: 'Task', type: 'text' },
      { key: 'hazard', label: 'Hazard', type: 'text' },
      { key: 'severity', label: 'Severity', type: 'number' },
    ],
  },
];
const STORY =
  'Hot work on the roof, permit number HW-4471. Location: tank farm. Task: weld the rail, hazard: sparks, severity 3.';

test('the assistant fills in only what is accepted, and speaks the language of the form', async ({
  org,
  openAs,
}) => {
  const english = await publishTemplate(org.admin, { title: 'Hazard assessment', fields });
  const french = await publishTemplate(org.admin, VEHICLE_CHECK);
  const page = await openAs(org.worker);
  const panel = page.getByRole('dialog');
  await page.goto(`/submissions/new?templateId=${english.id}`);
  await field(page, 'Where exactly').fill('Roof of shop 2');

  await test.step('closing the panel and losing the connection keep the text', async () => {
    await button(page, 'Assistant').click();
    await field(page, 'Describe the situation').fill(STORY);
    await page.context().setOffline(true);
    await answer(page, 'Back to the form');
    await button(page, 'Assistant').click();
    await expect(panel).toContainText('Assistant needs a connection');
    await goOnline(page);
    await expect(field(page, 'Describe the situation')).toHaveValue(STORY);
  });

  await test.step('each suggestion is decided on its own', async () => {
    await answer(page, 'Suggest answers');
    await expect(group(panel, 'Where exactly')).toContainText(/Roof of shop 2.*tank farm/);
    await checkScreen(page, 'assistant');
    await expect(group(panel, 'Permit number')).toHaveCount(0);
    await button(group(panel, 'Where exactly'), 'Dismiss').click();
    for (const label of ['High-risk work today', 'Tasks'])
      await button(group(panel, label), 'Accept').click();
    await expect(group(panel, 'Permit number')).toContainText('HW-4471');
    await answer(page, 'Back to the form');

    await expect(field(page, 'Where exactly')).toHaveValue('Roof of shop 2');
    await expect(page.getByRole('checkbox', { name: 'Hot work' })).toBeChecked();
    await expect(field(page, 'Permit number')).toHaveValue('');
    await expect(field(page, 'Task')).toHaveValue('weld the rail');
  });

  await test.step('a French form on the free plan', async () => {
    await org.admin.call(putPlan, { body: { plan: 'free', planActive: true } });
    await page.goto(`/submissions/new?templateId=${french.id}`);
    await button(page, 'Assistant').click();
    await expect(panel).toContainText('Votre organisation a le forfait gratuit');
    await expect(panel).toHaveAttribute('lang', 'fr');
    await expect(panel.getByRole('textbox')).toHaveCount(0);
  });
});
