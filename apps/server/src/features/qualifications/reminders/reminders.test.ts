import { dismissReminder, remindersFeed } from '@safety/contract';
import { addDays, addMonths, dateIn, daysBetween } from '@safety/domain';
import { saveCertificate } from '@safety/testing/certificates';
import { assignedCourse, attemptInput, report, scored } from '@safety/testing/courses';
import { change, openPuller } from '@safety/testing/people';
import { test as base } from '@safety/testing/server-test';
import { expect, onTestFinished } from 'vitest';
import { reminderRounds } from './round';

const TODAY = dateIn('UTC', new Date().toISOString());
/** Day 0 is the next Monday. */
const day = (n) => addDays(TODAY, 8 - new Date(TODAY).getUTCDay() + n);
const ABOUT_EXPIRY = /expire|renewing/;
const DIGEST = /this week/;

const test = base.extend({
  org: async ({ server }, use) => {
    server.clock.set(`${day(0)}T07:00:00+09:00`);
    await use(await server.createOrg({ timeZone: 'Asia/Tokyo' }));
  },
  post: async ({ server }, use) => {
    const settle = () =>
      expect
        .poll(() => server.sql('select from graphile_worker.jobs where run_at <= now()'), {
          timeout: 20_000,
        })
        .toEqual([]);
    await use({
      /** Runs the job, as two servers at once, at that hour of that day in Tokyo. */
      async on(n, hour = '09') {
        server.clock.set(`${day(n)}T${hour}:00:00+09:00`);
        await Promise.all([1, 2].map(() => reminderRounds.run(server.services)));
        await settle();
      },
      /** The texts of the person's new mails. */
      to({ email }, subject = ABOUT_EXPIRY) {
        const { unread } = server.mailbox;
        const mails = unread.filter((mail) => mail.to === email && subject.test(mail.subject));
        return mails.map((mail) => unread.splice(unread.indexOf(mail), 1)[0].text);
      },
    });
  },
});
const saying = (...patterns) => patterns.map((pattern) => expect.stringMatching(pattern));

test('each step goes once, at a civil hour, and those of one day share a mail', async ({
  org: { worker },
  post,
}) => {
  await saveCertificate(worker, { name: 'Rigging', expiresOn: day(61) });
  await saveCertificate(worker, { name: 'Forklift', expiresOn: day(1) });
  await post.on(0);
  await post.on(1, '07');
  expect(post.to(worker)).toEqual([]);
  await post.on(1, '08');
  await post.on(1, '09');
  await post.on(30);
  await post.on(31, '22');
  expect(post.to(worker)).toEqual(
    saying(/“Forklift” expires today.*\n.*“Rigging” expires in 60 days/),
  );
  for (const n of [32, 53, 54, 61, 62, 100]) await post.on(n);
  expect(post.to(worker)).toEqual(saying(/in 29 days/, /in 7 days/, /expires today/));
});

test('after downtime only the latest step goes, and none that had passed on entry', async ({
  org: { worker, colleague },
  post,
}) => {
  await post.on(0);
  await saveCertificate(worker, { expiresOn: day(65) });
  for (const n of [-3, 0, 30, 45]) await saveCertificate(colleague, { expiresOn: day(n) });
  await post.on(4);
  expect(post.to(colleague)).toEqual([]);
  await post.on(70);
  await post.on(71);
  expect(post.to(worker)).toEqual(saying(/expired on/));
});

test('nothing goes for what is renewed or deleted, or to a deactivated person', async ({
  org: { admin, worker, colleague },
  post,
}) => {
  const expiresOn = day(8);
  const enter = (name, dates) => saveCertificate(admin, { userId: worker.id, name, ...dates });
  for (const [name, issuedOn] of [
    ['Renewed', day(0)],
    ['Seamless', day(9)],
    ['Gap', day(10)],
  ]) {
    await enter(name, { expiresOn });
    await enter(name, { issuedOn, expiresOn: day(900) });
  }
  await enter('Claimed', { expiresOn });
  await saveCertificate(worker, { name: 'Claimed', expiresOn: day(900) });
  await saveCertificate(worker, { ...(await enter('Deleted', { expiresOn })), deleted: true });
  await saveCertificate(colleague, { expiresOn });
  await change(admin, colleague, { active: false });
  await post.on(1);
  expect(post.to(worker).map((text) => text.match(/“\w+”/g))).toEqual([['“Claimed”', '“Gap”']]);
  expect(post.to(colleague)).toEqual([]);
});

test('a mail that fails is tried again, without what was renewed meanwhile', async ({
  server,
  org: { admin, worker },
  post,
}) => {
  for (const name of ['Rigging', 'Forklift'])
    await saveCertificate(worker, { name, expiresOn: day(8) });
  await post.on(0);
  server.mailbox.refusing = true;
  onTestFinished(() => void (server.mailbox.refusing = false));
  await post.on(1);
  await saveCertificate(admin, { userId: worker.id, name: 'Forklift', expiresOn: day(900) });
  expect(post.to(worker)).toEqual([]);
  server.mailbox.refusing = false;
  const { subject } = await server.mailbox.next(worker.email, ABOUT_EXPIRY);
  expect(subject).toContain('“Rigging” expires in 7 days');
  await post.on(2);
  expect(post.to(worker)).toEqual([]);
});

test('a course pass is reminded of too', async ({ server, org, post }) => {
  const assigned = await assignedCourse(org, undefined, { validMonths: 3 });
  await report(org.worker, attemptInput(assigned), scored(100), {
    at: server.clock.now(),
    finished: true,
  });
  await post.on(daysBetween(day(0), addMonths(day(0), 3)) - 60);
  expect(post.to(org.worker)).toEqual(saying(/pass in the course .* in 60 days[^]*\/training/));
});

test('a reminder reaches the device, and dismissing it leaves the next one alone', async ({
  server,
  org: { worker, colleague },
  post,
}) => {
  const { id: recordId } = await saveCertificate(worker, { expiresOn: day(8) });
  const pull = await openPuller(server, worker);
  await post.on(1);
  const [{ id, dueOn }] = await pull(remindersFeed);
  const dismiss = (person) => person.call(dismissReminder, { params: { id }, body: { dueOn } });
  await dismiss(colleague);
  expect(await pull(remindersFeed)).toMatchObject([{ recordId, dueOn: day(1) }]);
  await dismiss(worker);
  expect(await pull(remindersFeed)).toEqual([]);
  await post.on(8);
  await dismiss(worker);
  expect(await pull(remindersFeed)).toMatchObject([{ recordId, dueOn: day(8) }]);
});

test('a digest goes once a week, to whoever has something to hear', async ({ org, post }) => {
  const { admin, supervisor, worker, colleague } = org;
  await post.on(0);
  await saveCertificate(worker, { name: 'Rigging' });
  await saveCertificate(admin, { userId: worker.id, name: 'Forklift', expiresOn: day(20) });
  await saveCertificate(admin, { userId: colleague.id, name: 'Blasting', expiresOn: day(2) });
  await change(admin, worker, { email: null });
  await post.on(6);
  expect(post.to(supervisor, DIGEST)).toEqual([]);

  for (const n of [9, 10, 13]) await post.on(n);
  const [digest, ...repeats] = post.to(supervisor, DIGEST);
  expect(repeats).toEqual([]);
  expect(digest).toMatch(/Wren Worker: Forklift, expires in 11 days.*No e-mail address/);
  expect(digest).toContain('Waiting to be verified (1):\n- Wren Worker: Rigging');
  expect(digest).not.toContain('Cole');
  expect(post.to(admin, DIGEST).map((text) => text.match(/^- .*,/gm))).toEqual([
    ['- Cole Colleague: Blasting,'],
  ]);
  await post.on(70);
  expect(post.to(supervisor, DIGEST)).toHaveLength(1);
  expect(post.to(admin, DIGEST)).toEqual([]);
});
