import { MB } from '@safety/contract';
import { assignedCourse, enrollmentOf, manifestOf, quizFiles } from '@safety/testing/courses';
import { loneSession } from '@safety/testing/lone-worker';
import { download, inCourse, openCourse } from './support/courses';
import { loneBar } from './support/lone-worker';
import { checkScreen } from './support/screens';
import {
  answer,
  button,
  goOffline,
  goTo,
  heading,
  item,
  link,
  signIn,
  signOut,
  text,
} from './support/steps';
import { expect, test } from './support/test';

const THREE_PARTS = {
  'imsmanifest.xml': manifestOf({
    standard: '2004',
    items: [
      { href: 'next.html', attributes: 'parameters="?word=Onward"' },
      { href: 'asset.html', kind: 'asset' },
      { href: 'unload.html' },
    ],
  }),
  'next.html': `<button></button><script>
    const api = parent.API_1484_11, button = document.querySelector('button');
    api.Initialize('');
    button.textContent = new URLSearchParams(location.search).get('word');
    button.onclick = () => { api.SetValue('adl.nav.request', 'continue'); api.Terminate(''); };</script>`,
  'asset.html': `<!doctype html><iframe src="about:blank"></iframe><script>
    onload = () => {
      const page = document.querySelector('iframe').contentDocument;
      page.open(); page.write('<body><script src="range.js"><\\/script>'); page.close();
    };</script>`,
  'range.js': `fetch('clip.mp4', { headers: { range: 'bytes=2-4' } }).then((part) => part.text()).then((text) => document.body.append('Bytes ' + text));`,
  'clip.mp4': '0123456789',
  'unload.html': `<body onload="parent.API_1484_11.Initialize(''); document.body.append('The end')"
    onunload="parent.API_1484_11.SetValue('cmi.completion_status', 'completed')">`,
};

test('a course of several parts plays offline, and completes when all do', async ({
  server,
  org,
  openAs,
}) => {
  const made = await assignedCourse(org, THREE_PARTS);
  await loneSession(server, org.worker).start({ intervalMin: 60 });
  const page = await openAs(org.worker);
  await openCourse(page, made);
  await download(page);
  await goOffline(page);
  await link(page, 'Start course').click();

  await button(inCourse(page), 'Onward').click();
  await expect(inCourse(page).frameLocator('iframe').getByText('Bytes 234')).toBeVisible();
  const host = page.frameLocator('iframe').locator('html');
  expect(await host.evaluate(({ lang }) => [lang, document.title])).toEqual(['en', 'Part 2']);
  await button(page, 'Contents · 2 of 3').click();
  await expect(item(page, 'Part 2')).toContainText('Completed');
  await checkScreen(page, 'training-contents');
  await answer(page, 'Close');
  await button(page, 'Next').click();
  await expect(inCourse(page).getByText('The end')).toBeVisible();
  await expect(text(page, 'Attempt 1 · In progress')).toBeVisible();

  // Covered by another screen, the part unloads. The player comes back where a second one stopped.
  const firstPlayer = await page.evaluate(() => navigation.currentEntry.key);
  await loneBar(page).getByRole('link').click();
  await goTo(page, 'Training');
  await link(page, made.course.title).click();
  await page.getByRole('link').and(page.locator('[href$="/play"]')).click();
  await expect(text(page, 'Attempt 1 · Completed')).toBeVisible();
  await button(page, 'Previous').click();
  await expect(inCourse(page).frameLocator('iframe').getByText('Bytes 234')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).not.toHaveURL(/play$/);
  await page.evaluate((key) => void navigation.traverseTo(key), firstPlayer);
  await expect(button(page, 'Contents · 2 of 3')).toBeVisible();
});

test('a broken or cancelled download is never ready, and signing out removes a whole one', async ({
  org,
  openAs,
}) => {
  const made = await assignedCourse(org);
  const page = await openAs(org.worker);
  await openCourse(page, made);
  await page.route('**/api/files/*', (route) => route.fulfill({ body: 'half of it' }), {
    times: 1,
  });
  await button(page, 'Download for offline').click();
  await expect(text(page, 'The download did not finish')).toBeVisible();
  await page.route('**/api/files/*', () => undefined, { times: 1 });
  await Promise.all([
    page.waitForRequest('**/api/files/*'),
    button(page, 'Download for offline').click(),
  ]);
  await checkScreen(page, 'training-downloading');
  await button(page, 'Cancel download').click();

  const kept = () =>
    page.evaluate(async (name) => {
      const done = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await done(indexedDB.open(name));
      return done(database.transaction('values').objectStore('values').count());
    }, `courses-${org.worker.id}`);
  await download(page);
  expect(await kept()).toBe(1);
  await signOut(page);
  expect(await kept()).toBe(0);

  await signIn(page, org.worker);
  await expect(heading(page, 'Home')).toBeVisible();
  await goOffline(page);
  await openCourse(page, made);
  await link(page, 'Start course').click();
  await expect(text(page, 'This course is not on this device.')).toBeVisible();
});

test('a broken download goes on where it stopped, and its course asks before the tab closes', async ({
  org,
  openAs,
}) => {
  const made = await assignedCourse(org, { 'a.mp4': 'a'.repeat(8 * MB - 9), ...quizFiles() });
  const page = await openAs(org.worker);
  const starts = [];
  await page.route('**/api/files/*', (route) => {
    starts.push(Number(new URL(route.request().url()).searchParams.get('start')));
    return starts.length === 2 ? route.abort() : route.continue();
  });
  await openCourse(page, made);
  await button(page, 'Download for offline').click();
  await expect(text(page, 'The download did not finish')).toBeVisible();
  await page.reload();
  await download(page);
  expect(starts).toEqual([0, 8 * MB, 8 * MB]);

  await goOffline(page);
  await link(page, 'Start course').click();
  await button(inCourse(page), 'Turn the page').click();
  const [question] = await Promise.all([
    page.waitForEvent('dialog'),
    page.close({ runBeforeUnload: true }),
  ]);
  await question.dismiss();
  await expect(heading(inCourse(page), 'Page 2')).toBeVisible();
  await button(page, 'Back').click();
  await expect(link(page, 'Resume')).toBeVisible();
});

test.describe(() => {
  // The browser logs each of the course's tries that it blocks.
  test.use({ courseMayLogErrors: true });

  test("a course cannot read the app's storage, call the API as the learner or load another package", async ({
    server,
    org,
    openAs,
  }) => {
    const other = await assignedCourse(org, {
      ...quizFiles({ title: 'Other' }),
      'answers.txt': 'B, C, A',
    });
    const { packageId } = other.course;
    const nosy = await assignedCourse(org, {
      'imsmanifest.xml': manifestOf({ items: [{ href: 'index.html' }] }),
      'worker.js': '',
      'index.html': `<!doctype html><script type="module">
        const loads = async (url, init) => (await fetch(url, init)).ok;
        const tries = {
          'its own file': () => loads('worker.js'),
          "the app's window": () => top.localStorage && top.indexedDB,
          'storage': async () => localStorage.length + document.cookie.length + (await indexedDB.databases()).length + (await caches.keys()).length,
          'the API': () => loads('${server.url}/api/changes', { credentials: 'include' }),
          'an API on its own origin': () => loads('/api/files/${packageId}'),
          'another package by name': () => loads('answers.txt'),
          'another package by id': () => loads('../${packageId}/answers.txt'),
          'a worker': () => navigator.serviceWorker.register('worker.js'),
        };
        const reached = [];
        for (const [what, attempt] of Object.entries(tries)) {
          try { if (await attempt()) reached.push(what); } catch {}
        }
        parent.eval('top.postMessage({ type: "save", launchId: "${other.enrollment.id}", data: {}, finished: true }, "*")');
        document.body.append('Reached: ' + reached);</script>`,
    });
    const page = await openAs(org.worker);
    await openCourse(page, other);
    await download(page);
    await openCourse(page, nosy);

    await link(page, 'Start course').click();
    await expect(inCourse(page).locator('body')).toHaveText('Reached: its own file');
    await button(page, 'Back').click();
    await download(page);
    await link(page, 'Resume').click();
    await expect(inCourse(page).locator('body')).toHaveText('Reached: its own file');
    await expect(text(page, 'Attempt 1 · In progress')).toBeVisible();
    expect((await enrollmentOf(org.worker, other.course)).state).toBe('not_started');
  });
});
