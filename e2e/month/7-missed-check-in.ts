import { alarmBanner, loneBar } from '../support/lone-worker';
import { checkScreen } from '../support/screens';
import {
  answer,
  button,
  field,
  goTo,
  heading,
  item,
  link,
  radio,
  text,
  wake,
} from '../support/steps';
import { expect, sync, test } from './story';

test('Wren works alone, and misses her second check-in', async ({ june, tablet, phone }) => {
  await june(23, '15:00');
  await sync(phone);
  await link(phone, 'Working alone?').click();
  await radio(phone, '30 min').click();
  await field(phone, 'Task and place').fill('Valve pit 7, north fence');
  await checkScreen(phone, 'lone-start');
  await button(phone, 'Start session').click();
  await expect(heading(phone, 'Monitored')).toBeVisible();

  await june(23, '15:30');
  await button(phone, 'Check in').click();
  await expect(text(phone, /Sam Okafor will be alerted at 16:2\d/)).toBeVisible();
  await checkScreen(phone, 'lone-running');

  await june(23, '16:15');
  await expect(heading(phone, 'Check-in overdue')).toBeVisible();
  await goTo(tablet, 'Lone Worker');
  await link(tablet, 'Who is working alone').click();
  await expect(item(tablet, 'Wren Walker')).toContainText('Overdue');
  await expect(alarmBanner(tablet)).toBeHidden();
});

test('Sam is alerted, and then Anne, since he does not answer', async ({
  june,
  server,
  desk,
  tablet,
}) => {
  await june(23, '16:23');
  const mail = await server.mailbox.next('sam@example.com', /Wren Walker: Missed check-in/);
  expect(mail.text).toContain('Valve pit 7, north fence');
  await wake(tablet);
  await expect(alarmBanner(tablet)).toContainText('Wren Walker: Missed check-in');

  await june(23, '16:30');
  await server.mailbox.next('anne@example.com', /Wren Walker: Missed check-in/);
  await wake(desk);
  await expect(alarmBanner(desk)).toContainText('Wren Walker: Missed check-in');
  await checkScreen(desk, 'alert-banner');
});

test('Sam reaches her, and closes the alert', async ({ desk, tablet, phone }) => {
  await link(alarmBanner(tablet), 'Open').click();
  await expect(link(tablet, 'Call Wren Walker')).toHaveAttribute('href', 'tel:6045550199');
  await expect(text(tablet, 'No answer: admins alerted too')).toBeVisible();
  await checkScreen(tablet, 'alert');
  await button(tablet, 'Acknowledge').click();
  await expect(button(tablet, 'Acknowledge')).toBeHidden();
  await sync(phone);
  await wake(phone);
  await expect(loneBar(phone)).toContainText('Sam Okafor has acknowledged');

  await button(tablet, 'Close alert').click();
  await radio(tablet, 'Reached them, and they are safe').click();
  await radio(tablet, 'End the session').click();
  await field(tablet, 'Note').fill('Her phone was in the truck');
  await checkScreen(tablet, 'alert-close');
  await answer(tablet, 'Close alert');
  await expect(item(tablet, 'closed the alert and ended the session')).toBeVisible();
  await Promise.all([wake(desk), wake(phone)]);
  await expect(alarmBanner(desk)).toBeHidden();
  await expect(loneBar(phone)).toContainText('No longer monitored');
});
