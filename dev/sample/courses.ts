import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { assignCourse, putCourse } from '@safety/contract';
import { addDays } from '@safety/domain';
import { makeZip } from '../make-zip';
import type { Sample } from './people';

const FILES = [
  new URL('./ladder-course/imsmanifest.xml', import.meta.url),
  new URL('./ladder-course/index.html', import.meta.url),
  new URL('./ladder-course/style.css', import.meta.url),
  new URL('./ladder-course/content.js', import.meta.url),
  new URL('./ladder-course/course.js', import.meta.url),
  new URL('./ladder-course/angle.svg', import.meta.url),
];

export async function addCourses({
  admin,
  supervisor,
  worker,
  today,
}: Pick<Sample, 'admin' | 'supervisor' | 'worker' | 'today'>): Promise<void> {
  const files = FILES.map((url) => [basename(url.pathname), readFileSync(url)] as const);
  const packageKey = await admin.upload(await makeZip(Object.fromEntries(files)));
  const params = { id: randomUUID() };
  await admin.call(putCourse, {
    params,
    body: { packageKey, topic: 'Working at height', validMonths: 24 },
  });
  await admin.call(assignCourse, {
    params,
    body: { userIds: [admin.id, supervisor.id, worker.id], dueOn: addDays(today, 14) },
  });
}
