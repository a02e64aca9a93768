import { createClient, getUser, login, renewSession, updateProfile } from '@safety/contract';
import { refusal, test } from '@safety/testing/server-test';
import { expect } from 'vitest';

const asking = (server, header: string, token?: string) =>
  createClient({ serverUrl: server.url, token: token && (() => token), language: () => header });

const WRONG = {
  en: 'Wrong e-mail or password.',
  fr: 'Courriel ou mot de passe incorrect.',
  es: 'Correo o contraseña incorrectos.',
};

test.for([
  ['fr-CA', 'fr'],
  ['ES-419', 'es'],
  ['fr;q=0.4, es;q=0.9, en;q=0.5', 'es'],
  ['de-CH, de;q=0.9, fr;q=0.1', 'fr'],
  ['fr;q=0', 'en'],
  ['de', 'en'],
  ['*', 'en'],
  ['', 'en'],
  ['fr-;;q=,', 'fr'],
])('Accept-Language “%s” is answered in %s', async ([header, language], { server }) => {
  const body = { email: `${crypto.randomUUID()}@example.com`, password: 'not the password' };
  const { message } = await refusal(asking(server, header)(login, { body }));
  expect(message).toBe(WRONG[language]);
});

test("a field's problem is translated, and the error's code is not", async ({ server, org }) => {
  const [english, french] = await Promise.all(
    ['en', 'fr'].map((header) =>
      refusal(asking(server, header, org.worker.token)(updateProfile, { body: { phone: 'x' } })),
    ),
  );
  expect(french).toMatchObject({
    code: english.code,
    fields: { phone: expect.stringMatching(/^Entrez un numéro de téléphone/) },
  });
});

test("a person's language follows sign-in and renewal, unless they have chosen one", async ({
  server,
  org: { admin, worker },
}) => {
  const body = { email: worker.email, password: await server.choosePassword(worker) };
  const stored = async () => (await admin.call(getUser, { params: worker })).language;

  const { token } = await asking(server, 'fr-CA')(login, { body });
  expect(await stored()).toBe('fr');
  await asking(server, 'es-MX', token)(renewSession, {});
  expect(await stored()).toBe('es');

  await worker.call(updateProfile, { body: { language: 'fr', languageChosen: true } });
  await asking(server, 'en')(login, { body });
  await asking(server, 'es-MX', token)(renewSession, {});
  expect(await stored()).toBe('fr');

  await worker.call(updateProfile, { body: { languageChosen: false } });
  await asking(server, 'en', token)(renewSession, {});
  expect(await stored()).toBe('en');
});
