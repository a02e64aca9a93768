import { readPdf } from '@safety/testing/dossiers';
import { save } from '../support/files';
import { myCode, scanPicture } from '../support/qr';
import { checkScreen } from '../support/screens';
import { answer, button, goTo, heading, item, link } from '../support/steps';
import { expect, sync, test } from './story';

test('Wren leaves: her phone and her code stop working, and her records stay', async ({
  june,
  desk,
  tablet,
  phone,
}) => {
  await june(30, '16:00');
  await sync(phone);
  await goTo(phone, 'My QR');
  const keptCode = await myCode(phone).screenshot();

  await goTo(desk, 'People');
  await desk.getByRole('searchbox').fill('walker wren');
  await expect(item(desk, 'Kai Lam')).toBeHidden();
  await link(desk, 'Wren Walker').click();
  await button(desk, 'Deactivate').click();
  await answer(desk, 'Deactivate');
  await expect(button(desk, 'Reactivate')).toBeVisible();
  await checkScreen(desk, 'person');

  await phone.reload();
  await expect(heading(phone, 'Sign in')).toBeVisible();
  await goTo(tablet, 'Scan QR');
  await scanPicture(tablet, keptCode);
  await expect(heading(tablet, 'This person has been deactivated')).toBeVisible();
  await sync(tablet);
  await goTo(tablet, 'Team');
  await expect(item(tablet, 'José Núñez')).toBeVisible();
  await expect(item(tablet, 'Wren Walker')).toBeHidden();

  const record = await readPdf((await save(button(desk, 'Training record as PDF'))).bytes);
  expect(record.text).toMatch(/Forklift licence.*Confined spaces.*Lockout/);
  await goTo(desk, 'Reports');
  await link(desk, 'History').click();
  await expect(item(desk, 'Anne Tremblay deactivated Wren Walker')).toBeVisible();
});
