import { createCourseTicket, getPlan, updateUser } from '@safety/contract';
import { HOUR } from '@safety/domain';
import { assignedCourse, publishCourse, quizFiles } from '@safety/testing/courses';
import { refusal, test } from '@safety/testing/server-test';
import { expect } from 'vitest';
import { createLog, createServer, parseSettings } from '../..';
import { freePort } from '../../../../../dev/free-port';

async function filesUrlFor(org) {
  const { course } = await assignedCourse(org, {
    ...quizFiles(),
    'Media/a b.mp4': '0123456789',
    'empty.css': '',
  });
  return (await org.worker.call(createCourseTicket, { params: { id: course.packageId } })).filesUrl;
}

async function get(url, headers = {}) {
  const response = await fetch(url, { headers });
  return {
    status: response.status,
    text: await response.text(),
    ...Object.fromEntries(response.headers),
  };
}

test('serves a file whole or in part, whatever its letter case', async ({ org }) => {
  const base = await filesUrlFor(org);
  const video = `${base}media/A%20b.mp4?v=1`;
  expect(await get(video)).toMatchObject({
    status: 200,
    text: '0123456789',
    'content-type': 'video/mp4',
    'permissions-policy': 'unload=*',
  });
  expect(await get(video, { range: 'bytes=2-4' })).toMatchObject({
    status: 206,
    text: '234',
    'content-range': 'bytes 2-4/10',
  });
  expect(await get(video, { range: 'bytes=8-99' })).toMatchObject({ status: 206, text: '89' });
  expect((await get(video, { range: 'bytes=10-' })).status).toBe(416);
  expect(await get(`${base}empty.css`)).toMatchObject({ status: 200, text: '' });
});

test('a ticket opens one package for 12 hours, and nothing else', async ({ server, org }) => {
  await publishCourse(org.admin, { ...quizFiles(), 'other.txt': 'Another course' });
  const base = await filesUrlFor(org);
  const ticket = base.split('/').at(-2);
  const page = `${base}index.html`;

  expect((await get(`${base}other.txt`)).status).toBe(404);
  expect((await get(`${base}index%00.html`)).status).toBe(422);
  expect((await get(new URL('/api/health', base))).status).toBe(404);
  expect((await get(`${base}scripts/quiz.js`, { 'service-worker': 'script' })).status).toBe(403);
  expect((await get(page.replace(ticket, org.worker.token))).status).toBe(403);
  expect((await refusal(server.callWith(ticket)(getPlan, {}))).status).toBe(401);
  expect((await fetch(page, { method: 'POST' })).status).toBe(404);

  server.clock.advance(11.9 * HOUR);
  expect((await get(page)).status).toBe(200);
  server.clock.advance(0.1 * HOUR);
  expect((await get(page)).status).toBe(403);
  expect(server.logLines.join()).not.toContain(ticket);
});

test("a deactivated person's ticket stops working", async ({ org }) => {
  const base = await filesUrlFor(org);
  await org.admin.call(updateUser, { params: org.worker, body: { active: false } });
  expect((await get(`${base}index.html`)).status).toBe(404);
});

test('the server says what to do about a course port that is busy, or an origin that is shared', async ({
  server,
}) => {
  const PORT = String(await freePort());
  const start = (changes) =>
    createServer({
      settings: parseSettings({ ...server.env, PORT, ...changes }),
      log: createLog('error'),
    });
  await expect(start({})).rejects.toThrow(/^Port \d+ is in use: .* set COURSE_PORT to another\.$/);
  await expect(start({ COURSE_URL: `http://localhost:${PORT}` })).rejects.toThrow(
    'COURSE_URL is the same as PUBLIC_URL',
  );
});
