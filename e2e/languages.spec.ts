import { forgotPassword } from '@safety/contract';
import { saveCertificate } from '@safety/testing/certificates';
import { checkScreen } from './support/screens';
import {
  button,
  field,
  goOffline,
  goOnline,
  heading,
  item,
  link,
  radio,
  text,
} from './support/steps';
import { expect, test } from './support/test';

test('the app follows a French browser, until Spanish is chosen for screens and mail', async ({
  server,
  org: { worker },
  newDevice,
}) => {
  await saveCertificate(worker, { expiresOn: '2021-08-15' });
  const password = await server.choosePassword(worker);
  const page = await newDevice({ device: 'tablet', locale: 'fr-CA' });
  async function signInWith(typed: string) {
    await field(page, 'Courriel').fill(worker.email);
    await field(page, 'Mot de passe').fill(typed);
    await button(page, 'Se connecter').click();
  }

  const slowWords = new Promise(
    (arrive) => void page.route('**/screens-*.js', arrive, { times: 1 }),
  );
  await page.goto('/', { waitUntil: 'commit' });
  await expect(heading(page, 'Sign in')).toBeVisible();
  await (await slowWords).continue();
  await signInWith('not the password');
  await expect(page.getByRole('alert')).toHaveText('Courriel ou mot de passe incorrect.');
  await signInWith(password);
  await expect(heading(page, 'Accueil')).toBeVisible();
  await expect(item(page, 'First aid')).toContainText('15 août 2021');
  await expect(page.locator('html')).toHaveAttribute('lang', /^fr/);
  await checkScreen(page, 'home-french');

  await link(page, 'Profil').click();
  await goOffline(page, /^Hors ligne\./);
  await radio(page, 'Español').click();
  await expect(heading(page, 'Perfil')).toBeVisible();
  await page.addInitScript(() => {
    window.titles = new Set();
    const note = () =>
      document.querySelectorAll('h1').forEach((h) => window.titles.add(h.textContent));
    new MutationObserver(note).observe(document, { subtree: true, childList: true });
  });
  await page.reload();
  await expect.poll(() => page.evaluate(() => [...window.titles])).toEqual(['Perfil']);
  await link(page.getByRole('navigation'), 'Inicio').click();
  await expect(item(page, 'First aid')).toContainText(/15 ago\.? 2021/);
  await expect(page.locator('html')).toHaveAttribute('lang', /^es/);
  await expect(text(page, '1 elemento sin sincronizar')).toBeVisible();

  await goOnline(page);
  await expect(text(page, 'Nada por sincronizar')).toBeVisible();
  await server.stranger(forgotPassword, { body: { email: worker.email } });
  expect((await server.mailbox.next(worker.email, /contraseña/)).subject).toBe(
    'Restablezca su contraseña',
  );
});
