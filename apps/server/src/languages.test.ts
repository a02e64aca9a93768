import { randomUUID } from 'node:crypto';
import { createUser, getAlert, listAlertEvents, putPushToken } from '@safety/contract';
import { addDays, dateIn } from '@safety/domain';
import { CHECKS, fail } from '@safety/testing/actions';
import { saveAsset } from '@safety/testing/assets';
import { saveCertificate } from '@safety/testing/certificates';
import { publishCourse, quizFiles } from '@safety/testing/courses';
import { publishTemplate, submit } from '@safety/testing/forms';
import { deliveriesDone, inboxOf, loneSession } from '@safety/testing/lone-worker';
import { startTestServer } from '@safety/testing/test-server';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { actAs } from '../../../dev/act-as';
import { reminderRounds } from './features/qualifications/reminders/round';

const TYPED = '{{title}} $t(No) $&';
/** The printable part of GSM 03.38, less its Greek. */
const SMS_ALPHABET = /^[ -Z_a-z£¥èéùìòÇØøÅåÆæßÉ¡ÄÖÑÜ§¿äöñüà]*$/;
const day = (n) => addDays(dateIn('UTC', new Date().toISOString()), n);

const push = { send: vi.fn(async () => 'sent') };
const sms = { send: vi.fn() };
let server, org, french, spanish, worker;

beforeAll(async () => {
  server = await startTestServer({ senders: { push, sms } });
  server.clock.set(`${day(1)}T07:00:00Z`);
  org = await server.createOrg({ name: TYPED, timeZone: 'UTC' });
  // Every request is in Spanish, which must make no difference to the others' mails.
  const inSpanish = ({ token }) => server.callWith(token, 'es');
  async function add(name, role, language, phone) {
    const body = { name, role, language, phone, email: `${randomUUID()}@example.com` };
    const person = await actAs(server.services, await inSpanish(org.admin)(createUser, { body }));
    await person.call(putPushToken, { body: { token: language } });
    return person;
  }
  french = await add('Hélène', 'admin', 'fr', '514 555 0100');
  spanish = await add('José', 'admin', 'es', '305 555 0100');
  worker = await add('Marie-Eve Tremblay', 'worker', 'en', null);
  worker.call = inSpanish(worker);
});
afterAll(() => server.close());

/** The mail's text, which has what was typed as it was typed, and no other placeholder. */
async function mailTo({ email }, subject) {
  const mail = await server.mailbox.next(email, subject);
  expect(mail.text).toContain(TYPED);
  expect((mail.subject + mail.text).replaceAll(TYPED, '')).not.toContain('{{');
  return mail.text.replaceAll('\u00a0', ' ');
}

test('an invitation is in the language of the person invited', async () => {
  expect(await mailTo(french, /^Votre invitation/)).toContain(`Hélène,\n\n${TYPED} conserve`);
  expect(await mailTo(spanish, /^Su invitación/)).toContain(`Hola, José:\n\n${TYPED} guarda`);
  expect(await mailTo(worker, /^Your invitation/)).toContain(`${TYPED} keeps`);
});

test('an alarm reaches each responder in their language, on every channel', async () => {
  const session = loneSession(server, worker);
  await session.start({ note: TYPED });
  await session.help();
  await deliveriesDone(server, org.id);

  const inFrench = await mailTo(french, /^Alerte pour Marie-Eve Tremblay\s: A besoin d’aide$/);
  expect(inFrench).toContain(`Tâche et lieu : ${TYPED}`);
  expect(inFrench).toMatch(/Alarme : .* 07:00 \(UTC\), il y a 0 min/);
  expect(await mailTo(spanish, /Necesita ayuda$/)).toContain(`Tarea y lugar: ${TYPED}`);
  expect(await mailTo(org.admin, /Needs help$/)).toContain(`Task and place: ${TYPED}`);

  const pushes = push.send.mock.calls.map(([{ token, body }]) => [token, body]);
  expect(Object.fromEntries(pushes)).toEqual({
    fr: 'Personne n’a encore pris cette alerte en charge.',
    es: 'Hasta ahora nadie ha atendido esta alerta.',
  });
  const texts = Object.fromEntries(sms.send.mock.calls.map(([{ to, text }]) => [to, text]));
  expect(texts).toEqual({
    [french.phone]: expect.stringMatching(/^Alerte pour Marie-Eve Tremblay : A besoin d'aide\./),
    [spanish.phone]: expect.stringMatching(/^Alerta sobre Marie-Eve Tremblay: Necesita ayuda\./),
  });
  for (const text of Object.values(texts)) expect(text).toMatch(SMS_ALPHABET);
});

test("an alert's title is written out, in the language of each request and each mail", async () => {
  const asset = await saveAsset(org.admin, { name: TYPED, serial: '' });
  const form = await publishTemplate(org.admin, { fields: CHECKS });
  await submit(worker, form, { brakes: fail() }, { assetId: asset.id });
  const { id, title } = (await inboxOf(french)).find(({ kind }) => kind === 'asset_stop');
  const inFrench = server.callWith(french.token, 'fr');
  const { items } = await inFrench(listAlertEvents, { params: { id }, query: {} });
  expect([title, (await inFrench(getAlert, { params: { id } })).title, items[0].message]).toEqual([
    `${TYPED} taken out of service`,
    `Mise hors service de ${TYPED}`,
    `Mise hors service de ${TYPED}`,
  ]);
  const { subject } = await server.mailbox.next(french.email, /hors service/);
  expect(subject).toContain(`Mise hors service de ${TYPED}`);
  expect(await mailTo(spanish, /quedó fuera de servicio$/)).toContain(
    'Motivo: Control crítico con falla: Brakes',
  );
});

test("a course's package is refused in the language of the request", async () => {
  const admin = { ...org.admin, call: server.callWith(org.admin.token, 'es') };
  const files = quizFiles({ items: [{ href: 'lost.html' }] });
  await expect(publishCourse(admin, files)).rejects.toThrow(
    'El archivo de inicio “lost.html” no está en el zip.',
  );
});

test("a reminder and a digest have their reader's words and dates", async () => {
  const expiresOn = day(9);
  for (const person of [french, spanish]) await saveCertificate(person, { name: TYPED, expiresOn });
  server.clock.set(`${day(2)}T09:00:00Z`);
  await reminderRounds.run(server.services);

  expect(await mailTo(french, /^Votre certificat/)).toMatch(
    /» expire dans 7 jours, le \d+ \p{Ll}+ \d{4}\./u,
  );
  expect(await mailTo(spanish, /^Su certificado/)).toMatch(/en 7 días, el \d+ de \w+ de \d{4}\./);
  expect(await mailTo(french, /cette semaine$/)).toContain(`- José : ${TYPED}, expire dans 7`);
  expect(await mailTo(spanish, /esta semana$/)).toContain(`- Hélène: ${TYPED}, vence en 7`);
});
