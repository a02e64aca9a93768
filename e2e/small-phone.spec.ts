import { updateProfile } from '@safety/contract';
import { field as define, publishTemplate } from '@safety/testing/forms';
import { loneSession } from '@safety/testing/lone-worker';
import { button, field, goOffline, heading, link, radio, signIn, text } from './support/steps';
import { expect, test } from './support/test';

const viewport = { width: 360, height: 640 };
const ABOVE_KEYBOARD = { width: 360, height: 330 };
const whole = { ratio: 1 };

test('Sign in shows why it failed above the keyboard', async ({ org, newDevice }) => {
  const page = await newDevice({ viewport: ABOVE_KEYBOARD });
  await page.goto('/');
  await field(page, 'E-mail').fill(org.worker.email);
  await field(page, 'Password').fill('not the password');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toBeInViewport(whole);
});

test('a toast rests above the actions, takes no tap, and stays behind', async ({ org, openAs }) => {
  await publishTemplate(org.admin, { title: 'Sling', fields: [define('Tag', 'text')] });
  const page = await openAs(org.worker, { viewport });
  await link(page, 'Sling').click();
  await field(page, 'Tag').fill('S-14');
  await page.clock.install();
  await button(page, 'Save draft').click();
  const toast = page.getByRole('status').filter({ hasText: 'Draft saved' });
  await expect(toast).toHaveCSS('pointer-events', 'none');
  const { y, height } = await toast.boundingBox();
  expect(y).toBeGreaterThan(viewport.height / 2);
  expect(y + height).toBeLessThan((await button(page, 'Submit').boundingBox()).y);

  await page.clock.runFor(600);
  await link(page, 'Folders').click();
  await expect(heading(page, 'Folders')).toBeFocused();
  // Sooner than it would go by itself.
  await expect(toast).toHaveCount(0, { timeout: 1000 });
});

test('in French, offline and with a stuck check-in, a form and a call for help have room', async ({
  server,
  org: { admin, supervisor, worker },
  newDevice,
}) => {
  await publishTemplate(admin, { title: 'Chariot', fields: [define('Freins', 'check')] });
  await supervisor.call(updateProfile, { body: { phone: '+1 604 555 0100' } });
  const password = await server.choosePassword(worker);
  await worker.call(updateProfile, { body: { language: 'fr', languageChosen: true } });
  await loneSession(server, worker).start();
  const page = await newDevice({ viewport });
  await page.goto('/');
  await signIn(page, { ...worker, password });
  await link(page, 'Chariot').click();
  await goOffline(page, /^Hors ligne\. Rien en attente/);
  const help = button(page, 'J’ai besoin d’aide');
  const call = link(page, 'Appeler Sam').last();

  await button(page, 'Signe de vie').click();
  await expect(text(page, 'Hors ligne. 1 élément en attente.')).toBeVisible();
  await expect(call).toBeInViewport(whole);
  await expect(radio(page, 'Défaut')).toBeInViewport(whole);
  await radio(page, 'Défaut').click();
  await button(page, 'Envoyer').click();
  const note = 'Qu’est-ce qui ne va pas? (Freins)';
  await expect(field(page, note)).toBeFocused();
  await page.setViewportSize(ABOVE_KEYBOARD);
  await expect(page.getByRole('navigation')).toBeHidden();
  for (const part of [text(page, note), field(page, note), help, button(page, 'Envoyer')])
    await expect(part).toBeInViewport(whole);

  await page.setViewportSize(viewport);
  await expect(page.getByRole('navigation')).toBeVisible();
  await help.click();
  await page.getByRole('region', { name: 'Travail isolé' }).getByRole('link').first().click();
  await expect(heading(page, 'Demande d’aide NON envoyée')).toBeVisible();
  await expect(call).toBeInViewport(whole);
});
