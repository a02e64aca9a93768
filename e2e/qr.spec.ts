import { randomUUID } from 'node:crypto';
import { putSite, updateUser } from '@safety/contract';
import { addDays, dateIn, HOUR, MINUTE } from '@safety/domain';
import { saveCertificate, saveType, verify } from '@safety/testing/certificates';
import { saveRequirement } from '@safety/testing/requirements';
import { CAMERA_ALLOWED, test, watchCameras } from './support/camera';
import { myCode } from './support/qr';
import { checkScreen } from './support/screens';
import {
  answer,
  button,
  goOffline,
  goOnline,
  goTo,
  heading,
  item,
  link,
  select,
  text,
} from './support/steps';
import { expect } from './support/test';

/** The worker is ready anywhere but at the bridge, where their rigging ticket is not verified. */
async function arrange({ admin, supervisor, worker, timeZone }, { clock }) {
  const bridge = await admin.call(putSite, {
    params: { id: randomUUID() },
    body: { name: 'Cedar Creek bridge' },
  });
  for (const [name, siteId] of Object.entries({ 'First aid': null, Rigging: bridge.id })) {
    await saveRequirement(admin, 'certificate', await saveType(admin, { name }), { siteId });
  }
  await admin.call(updateUser, { params: { id: worker.id }, body: { jobTitle: 'Rigger' } });
  await verify(supervisor, await saveCertificate(worker));
  const expiresOn = addDays(dateIn(timeZone, clock.now()), 10);
  await saveCertificate(worker, { name: 'Rigging', expiresOn });
  await saveCertificate(worker, { name: 'Welding', expiresOn: '2021-01-01' });
}

test("acceptance 7: a supervisor's camera reads the code on a worker's screen, until it expires", async ({
  server,
  org,
  openAs,
  camera,
}) => {
  await arrange(org, server);
  const [worker, page] = await Promise.all([
    openAs(org.worker, { colorScheme: 'dark' }),
    openAs(org.supervisor, CAMERA_ALLOWED),
  ]);
  const camerasOn = await watchCameras(page);

  await test.step('the code shows offline, never having been opened', async () => {
    await goOffline(worker);
    await goTo(worker, 'My QR');
    await camera.show(await myCode(worker).screenshot());
  });

  await test.step("a scan shows readiness, and each certificate's status", async () => {
    await goTo(page, 'Scan QR');
    await expect(heading(page, 'Wren Worker')).toBeVisible();
    await expect(text(page, /^Ready$/)).toBeVisible();
    await expect(item(page, 'First aid')).toContainText(/Valid.*Verified/);
    await expect(item(page, 'Rigging')).toContainText(/Expiring.*Self-reported/);
    await expect(item(page, 'Welding')).toContainText('Expired');
    expect(await camerasOn()).toBe(0);

    await select(page, 'Check for site', 'Cedar Creek bridge');
    await expect(text(page, /^Not ready$/)).toBeVisible();
  });

  await test.step('a result that is left on the screen is withdrawn', async () => {
    server.clock.advance(4 * MINUTE);
    await page.clock.setSystemTime(server.clock.now());
    await expect(text(page, 'This result is out of date')).toBeVisible();
    await expect(text(page, /^Not ready$/)).toBeHidden();
  });

  await test.step('offline, the decoder still loads, and nothing is verified', async () => {
    await goOffline(page);
    await page.reload();
    await expect(heading(page, 'Cannot verify offline')).toBeVisible();
    await expect(text(page, /^This is not a verification/)).toBeVisible();
    await expect(text(page, /^(Ready|Not ready|Verified)$/)).toHaveCount(0);
    await checkScreen(page, 'scan-offline');
  });

  await test.step('a day later the code is refused, hidden, and then renewed', async () => {
    server.clock.advance(25 * HOUR);
    await goOnline(page);
    await button(page, 'Scan next').click();
    await expect(heading(page, 'This code has expired')).toBeVisible();

    await worker.clock.setSystemTime(server.clock.now());
    await expect(text(worker, 'Your code has expired')).toBeVisible();
    await expect(myCode(worker)).toBeHidden();
    await goOnline(worker);
    await camera.show(await myCode(worker).screenshot());
    await worker.close();
    await button(page, 'Scan next').click();
    await expect(text(page, /^Not ready$/)).toBeVisible();
  });

  await test.step('leaving stops the camera, and the log has every scan', async () => {
    await camera.show();
    const camerasOn = await watchCameras(page);
    await button(page, 'Scan next').click();
    await expect.poll(camerasOn).toBe(1);
    await checkScreen(page, 'scan');
    await link(page, 'Scan log').click();
    await expect.poll(camerasOn).toBe(0);
    await expect(item(page, 'Wren Worker')).toContainText([
      'Not ready',
      'Expired code',
      'Could not verify',
      'Not ready',
      'Ready',
    ]);
    await checkScreen(page, 'scan-log');
  });

  await test.step("a photo is taken under the app's banners", async () => {
    await page.goto('/certificates/new');
    await goOffline(page);
    await button(page, 'Take photo').click();
    await answer(page, 'Take the photo');
    await answer(page, 'Retake');
    await text(page, /^Offline\./).click({ trial: true });
    await checkScreen(page, 'camera');
    await answer(page, 'Take the photo');
    await answer(page, 'Use photo');
    await expect(button(page, 'Remove Photo')).toBeVisible();
  });
});
