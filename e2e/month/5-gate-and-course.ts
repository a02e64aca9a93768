import sharp from 'sharp';
import { download, inCourse } from '../support/courses';
import { myCode, scanPicture } from '../support/qr';
import { checkScreen } from '../support/screens';
import {
  button,
  goOffline,
  goOnline,
  goTo,
  heading,
  item,
  link,
  list,
  select,
  text,
  tick,
} from '../support/steps';
import { expect, sync, test } from './story';

async function scanAtGate(tablet, phone) {
  await goTo(phone, 'My QR');
  await goTo(tablet, 'Scan QR');
  await scanPicture(tablet, await myCode(phone).screenshot());
  await expect(heading(tablet, 'Wren Walker')).toBeVisible();
}

test('at the gate, Wren may work in the yard but not at the tank farm', async ({
  june,
  tablet,
  phone,
}) => {
  await june(15, '06:45');
  await sync(phone);
  await scanAtGate(tablet, phone);
  await checkScreen(phone, 'my-qr');
  await expect(text(tablet, /^Ready$/)).toBeVisible();
  await expect(item(tablet, 'Forklift licence')).toContainText(/Valid.*Verified/);

  await select(tablet, 'Check for site', 'Tank farm');
  await expect(text(tablet, /^Not ready$/)).toBeVisible();
  await expect(text(tablet, 'Course not passed')).toBeVisible();
  await checkScreen(tablet, 'scan-not-ready');
});

test('Sam assigns the course, and she passes it with no signal', async ({ tablet, phone }) => {
  await goTo(tablet, 'Training');
  await link(tablet, 'All courses').click();
  await link(tablet, 'Confined spaces').click();
  await link(tablet.getByRole('main'), 'Assign').click();
  await tick(tablet, 'Choose people', 'Wren Walker');
  await checkScreen(tablet, 'course-assign');
  await button(tablet, 'Assign').click();
  await expect(item(tablet, 'Wren Walker')).toContainText('Not started');

  await sync(phone);
  await link(list(phone, 'Courses to take'), 'Confined spaces').click();
  await download(phone);
  await goOffline(phone);
  await link(phone, 'Start course').click();
  await button(inCourse(phone), 'Answer well').click();
  await button(phone, 'Done').click();
  await expect(item(phone, 'Attempt 1')).toContainText(/90%.*Passed/);
  await expect(text(phone, /^Queued$/)).toBeVisible();
  await checkScreen(phone, 'course-passed');
  await goOnline(phone);
  await goTo(phone, 'Home');
  await expect(text(phone, 'Nothing waiting to sync')).toBeVisible();
});

test('the next morning the gate lets her in', async ({ june, tablet, phone }) => {
  await june(16, '07:00');
  await sync(phone);
  await scanAtGate(tablet, phone);
  await expect(text(tablet, '3 of 3 requirements met for Tank farm')).toBeVisible();
  await checkScreen(tablet, 'scan-ready');
});

test('a blurred code verifies nobody, nor does a worker’s own scan', async ({ phone }) => {
  const picture = await myCode(phone).screenshot();
  await goTo(phone, 'Scan QR');
  await expect(text(phone, /Scanning needs the camera.*set Camera to Allow/)).toBeVisible();
  await scanPicture(phone, await sharp(picture).blur(20).toBuffer());
  await expect(text(phone, /^No QR code was found/)).toBeVisible();
  await checkScreen(phone, 'scan-denied');
  await scanPicture(phone, picture);
  await expect(heading(phone, 'Only supervisors and admins can verify people')).toBeVisible();
});
