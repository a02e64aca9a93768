import { randomUUID } from 'node:crypto';
import {
  assignCourse,
  getChanges,
  listCourseEnrollments,
  putAttempt,
  withdrawEnrollment,
} from '@safety/contract';
import {
  assignedCourse,
  attemptInput,
  enrollmentOf,
  publishCourse,
  quizFiles,
  report,
  scored,
} from '@safety/testing/courses';
import { refusal, test } from '@safety/testing/server-test';
import { expect } from 'vitest';

async function pulled(person, name) {
  const { changes } = await person.call(getChanges, { query: {} });
  return changes.filter(({ feed, row }) => feed === name && row).map(({ row }) => row);
}

test('a supervisor assigns to their team, and doing so again keeps progress', async ({ org }) => {
  const { admin, supervisor, worker, colleague, team } = org;
  const course = await publishCourse(admin);
  const assign = (body) => supervisor.call(assignCourse, { params: course, body });
  expect((await refusal(assign({ userIds: [colleague.id] }))).fields).toHaveProperty('userIds');
  expect((await refusal(assign({}))).fields).toHaveProperty('userIds');
  expect(await assign({ teamIds: [team.id], userIds: [worker.id], dueOn: '2027-03-01' })).toEqual({
    people: 1,
  });

  const enrollment = await enrollmentOf(worker, course);
  await report(worker, attemptInput({ course, enrollment }), {});
  await assign({ teamIds: [team.id] });
  expect(await pulled(supervisor, 'enrollments')).toMatchObject([
    { state: 'in_progress', dueOn: '2027-03-01' },
  ]);
  await supervisor.call(withdrawEnrollment, { params: enrollment });
  await assign({ teamIds: [team.id], dueOn: '2027-04-01' });
  expect(
    (await admin.call(listCourseEnrollments, { params: course, query: {} })).items,
  ).toMatchObject([{ state: 'in_progress', dueOn: '2027-04-01', withdrawn: false }]);
  expect([
    await pulled(colleague, 'enrollments'),
    await pulled(supervisor, 'courseProgress'),
  ]).toEqual([[], []]);
});

test('64,000 characters of any kind come back as they were, in order', async ({ org }) => {
  const data = { 'cmi.suspend_data': '\0\ud83dé"'.repeat(16_000), 'cmi.core.exit': 'suspend' };
  await report(org.worker, attemptInput(await assignedCourse(org)), data);
  const [progress] = await pulled(org.worker, 'courseProgress');
  expect(JSON.stringify(progress.data)).toBe(JSON.stringify(data));
});

test("one device does not undo another's completion, and a repeat changes nothing", async ({
  server,
  org,
}) => {
  const made = await assignedCourse(org);
  const attempt = attemptInput(made);
  const save = { launchId: randomUUID(), at: '2999-01-01T00:00:00Z' };
  await Promise.all([1, 2, 3].map(() => report(org.worker, attempt, scored(90), save)));
  const { enrollment } = await report(
    org.worker,
    attempt,
    { 'cmi.core.lesson_status': 'incomplete' },
    { sequence: 50 },
  );

  expect(enrollment).toMatchObject({
    state: 'completed',
    score: 90,
    attempts: [{ outcome: 'passed' }],
  });
  expect(enrollment.passedAt <= server.clock.now()).toBe(true);
  expect(
    await server.sql('select action from history where record_id = $1 order by id', enrollment.id),
  ).toEqual([{ action: 'assigned' }, { action: 'passed' }]);
});

test('a retake starts empty, the pass stands, and a late save from attempt 1 leaves it alone', async ({
  org,
}) => {
  const made = await assignedCourse(org);
  const [first, second] = [attemptInput(made), attemptInput(made, 2)];
  const { passedAt } = (await report(org.worker, first, scored(85))).enrollment;
  await org.worker.call(putAttempt, second);
  const late = await report(
    org.worker,
    first,
    { ...scored(85), 'cmi.suspend_data': 'old' },
    { sequence: 9 },
  );
  expect(late.enrollment).toMatchObject({
    attempt: 2,
    state: 'in_progress',
    score: null,
    passedAt,
  });
  expect(await pulled(org.worker, 'courseProgress')).toEqual([]);

  expect((await report(org.worker, second, scored(40))).enrollment).toMatchObject({
    state: 'completed',
    passedAt,
    attempts: [
      { outcome: 'passed', score: 85 },
      { outcome: 'failed', score: 40 },
    ],
  });
});

test('an attempt is judged by its own version, even once the course is replaced, retired and withdrawn', async ({
  org,
}) => {
  const made = await assignedCourse(org);
  const stricter = quizFiles({
    items: [{ href: 'index.html', inner: '<masteryscore>100</masteryscore>' }],
  });
  const next = await publishCourse(org.admin, stricter, { id: made.course.id, retired: true });
  await org.admin.call(withdrawEnrollment, { params: made.enrollment });

  const attempt = attemptInput(made);
  expect((await report(org.worker, attempt, scored(80))).enrollment.attempts).toMatchObject([
    { outcome: 'passed' },
  ]);
  const on = ({ packageId }) =>
    report(org.worker, { ...attempt, body: { ...attempt.body, packageId } }, {});
  expect((await refusal(on(next))).status).toBe(409);
  expect((await refusal(on(await publishCourse(org.admin)))).status).toBe(422);
  expect((await refusal(report(org.worker, attempt, {}, { item: 1 }))).status).toBe(422);
});
