import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { assignCourse, MB, putCourse } from '@safety/contract';
import { makeZip, manifestOf, publishCourse, quizFiles } from '@safety/testing/courses';
import { refusal, test } from '@safety/testing/server-test';
import { describe, expect } from 'vitest';

const versionOf = async (server, course) =>
  (await server.sql('select * from course_packages where id = $1', course.packageId))[0];

/** Alters a zip's last file, through its entry in the central directory. */
async function altered(change) {
  const zip = await makeZip({ ...quizFiles(), 'video.mp4': Buffer.alloc(MB) });
  change(zip.subarray(zip.lastIndexOf('PK\x01\x02')));
  return zip;
}
const named = (name) => () => altered((entry) => entry.write(name, 46));
const sized = (size) => () => altered((entry) => entry.writeUInt32LE(size, 24));
const launching = (href) => () => quizFiles({ items: [{ href }] });
const manyFiles = (count) =>
  makeZip({ ...quizFiles(), ...Array(count - 3).fill('') }, { compress: false });

describe('refuses with the reason, and leaves nothing behind:', () => {
  for (const [what, make, reason] of [
    ['not a zip', () => Buffer.from('%PDF-1.7'), 'not a zip'],
    ['no manifest', () => ({ 'index.html': 'Hello' }), 'no manifest'],
    ['a manifest that is not one', () => ({ 'imsmanifest.xml': '<html><p' }), 'cannot be read'],
    [
      'entities',
      () => ({ 'imsmanifest.xml': '<!DOCTYPE m [<!ENTITY a "b">]><manifest>&a;</manifest>' }),
      'cannot be read',
    ],
    ['xAPI', () => ({ 'course/tincan.xml': '<tincan/>' }), 'an xAPI package'],
    ['AICC', () => ({ 'Course.CRS': '[Course]' }), 'an AICC package'],
    [
      'two courses',
      () => ({ 'a/imsmanifest.xml': '', 'b/imsmanifest.xml': '' }),
      'several courses',
    ],
    ['no items', () => quizFiles({ items: [] }), 'names no launch file'],
    ['no launch file', launching('start.html?x=1'), '“start.html” is not in the zip'],
    ['a launch file elsewhere', launching('https://example.com/index.html'), 'outside'],
    ['a launch file above its folder', launching('../index.html'), 'outside'],
    ['a path upwards', named('../eo.mp4'), 'leaves its folder'],
    ['a Windows path upwards', named('..\\eo.mp4'), 'leaves its folder'],
    ['an absolute path', named('/ideo.mp4'), 'leaves its folder'],
    ['a password', () => altered((entry) => (entry[8] |= 1)), 'locked with a password'],
    ['a wrong checksum', () => altered((entry) => entry[16]++), 'damaged'],
    ['a file larger than it says', sized(10), 'damaged'],
    ['over 2 GB unpacked', sized(2048 * MB), 'limit of 2 GB'],
    ['20,001 files', () => manyFiles(20_001), 'limit of 20,000 files'],
  ]) {
    test(what, async ({ server, org }) => {
      expect(await refusal(publishCourse(org.admin, await make()))).toMatchObject({
        status: 422,
        fields: { packageKey: expect.stringContaining(reason) },
      });
      expect(await server.sql('select from files where org_id = $1', org.id)).toEqual([]);
      const stored = async () =>
        (await readdir(server.env.FILES_DIR, { recursive: true })).filter(
          (name) => name.includes(org.id) || /^incoming./.test(name),
        );
      await expect.poll(stored).toEqual([]);
    });
  }
});

test("takes a zipped folder, with the manifest's title, and notes what will not work", async ({
  server,
  org,
}) => {
  const course = await publishCourse(org.admin, {
    'My course/imsmanifest.xml': manifestOf({
      standard: '2004',
      title: '1.20 &amp; &#233;',
      items: [
        {
          href: 'Le%20début.html',
          inner: '<imsss:sequencing><imsss:sequencingRules/></imsss:sequencing>',
        },
      ],
    }),
    ['My course/le début.html'.normalize('NFD')]:
      '<script src="https://cdn.example.com/a.js"></script><a href="https://example.org">',
    '__MACOSX/My course/imsmanifest.xml': '',
  });
  expect(course).toMatchObject({ title: '1.20 & é', validMonths: null, retired: false });
  expect(await versionOf(server, course)).toMatchObject({
    standard: '2004',
    sequenced: true,
    outside_hosts: ['cdn.example.com'],
  });
});

test('only another package makes a version, and what is left out stays', async ({
  server,
  org: { admin, worker },
}) => {
  const params = { id: randomUUID() };
  const body = {
    packageKey: await admin.upload(await makeZip(quizFiles())),
    topic: 'Permits',
    validMonths: 12,
  };
  const [first, repeat] = await Promise.all(
    [1, 2].map(() => admin.call(putCourse, { params, body })),
  );
  expect(repeat).toEqual(first);

  await admin.call(putCourse, { params, body: { ...body, retired: true } });
  const second = await publishCourse(admin, quizFiles(), params);
  expect(second).toMatchObject({ validMonths: 12, retired: true });
  expect((await versionOf(server, second)).version).toBe(2);
  expect(
    (await refusal(admin.call(assignCourse, { params, body: { userIds: [worker.id] } }))).status,
  ).toBe(409);
});
