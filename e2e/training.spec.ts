import {
  assignedCourse,
  enrollmentOf,
  makeZip,
  manifestOf,
  quizFiles,
} from '@safety/testing/courses';
import { addCourses } from '../dev/sample/courses';
import { download, inCourse, openCourse } from './support/courses';
import { attach, zip } from './support/files';
import { checkScreen } from './support/screens';
import {
  answer,
  button,
  field,
  goOffline,
  goOnline,
  goTo,
  heading,
  item,
  link,
  setDiskFull,
  text,
  tick,
} from './support/steps';
import { expect, test } from './support/test';

for (const standard of ['1.2', '2004']) {
  test(`acceptance 9: a downloaded ${standard} course is completed offline and syncs; acceptance 10: a retake is attempt 2, from the start`, async ({
    org,
    openAs,
  }) => {
    const made = await assignedCourse(org, quizFiles({ standard }));
    const onServer = () => enrollmentOf(org.worker, made.course);
    const page = await openAs(org.worker);
    const course = inCourse(page);
    await openCourse(page, made);
    await download(page);
    await goOffline(page);
    await page.reload();

    await link(page, 'Start course').click();
    await button(course, 'Turn the page').click();
    await button(page, 'Back').click();
    await expect(page).toHaveURL(/\?id=/);
    await page.reload();
    await link(page, 'Resume').click();
    await expect(heading(course, 'Page 2')).toBeVisible();
    await button(course, 'Answer well').click();
    await button(page, 'Done').click();
    await expect(page).toHaveURL(/\?id=/);
    await page.reload();
    await expect(text(page, /^Completed$/)).toBeVisible();
    await expect(text(page, /^Queued$/)).toBeVisible();
    expect((await onServer()).state).toBe('not_started');
    await goOnline(page);
    await expect.poll(onServer).toMatchObject({ state: 'completed', score: 90, attempt: 1 });

    await button(page, 'Retake').click();
    await answer(page, 'Retake');
    await expect(text(page, 'Attempt 2 · In progress')).toBeVisible();
    await expect(heading(course, 'Page 1')).toBeVisible();
    await button(course, 'Answer badly').click();
    await button(page, 'Done').click();
    await expect(item(page, 'Attempt 2')).toContainText(/40%.*Failed/);
    await expect(item(page, 'Attempt 1')).toContainText(/90%.*Passed/);
    await expect
      .poll(onServer)
      .toMatchObject({ attempt: 2, score: 40, passedAt: expect.any(String) });
    await checkScreen(page, 'training-retaken');
  });
}

test('the sample course outlasts a full disk, resumes on another device, and shows on Training Topics', async ({
  org,
  openAs,
}) => {
  await addCourses({ ...org, today: '2020-01-01' });
  const phone = await openAs(org.worker);
  await phone.goto('/training');
  await expect(item(phone, 'Ladder safety')).toContainText(/Due 15 Jan 2020.*Not started.*Overdue/);
  await checkScreen(phone, 'training');
  await link(phone, 'Ladder safety').click();
  await link(phone, 'Start course').click();
  await expect(text(phone, 'Attempt 1 · In progress')).toBeVisible();
  await setDiskFull(phone, true);
  await button(inCourse(phone), 'Continue').click();
  await expect(text(phone, /^Not saved/)).toBeVisible();
  await setDiskFull(phone, false);
  await button(phone, 'Save again').click();
  await checkScreen(phone, 'training-player');
  await phone.evaluate(() => history.back());
  await expect(link(phone, 'Resume')).toBeVisible();
  await expect(phone).toHaveURL(/\?id=/);
  await expect(text(phone, /^(Queued|Syncing)$/)).toHaveCount(0);

  const desk = await openAs(org.worker, { device: 'desk' });
  await desk.goto(phone.url());
  await link(desk, 'Resume').click();
  await expect(heading(inCourse(desk), 'Set it up')).toBeVisible();
  for (const name of [
    'Continue',
    'Start the quiz',
    'Tag it and take it out of service',
    '1 m',
    'Two',
    'Climb down and move the ladder',
  ]) {
    await button(inCourse(desk), name).click();
  }
  await button(desk, 'Done').click();
  await link(desk, 'My topics').click();
  await expect(text(desk, '1 of 1 course passed')).toBeVisible();
  await expect(item(desk, 'Ladder safety')).toContainText(/75% · Good through.*Completed.*Passed/);
  await checkScreen(desk, 'training-topics');
  await expect(text(desk, /^(Queued|Syncing)$/)).toHaveCount(0);

  const gate = await openAs(org.supervisor);
  await goOffline(gate);
  await goTo(gate, 'Team');
  await expect(item(gate, 'Wren Worker')).toContainText('1 of 1 course passed');
  await link(gate, 'Wren Worker').click();
  await expect(heading(gate, 'Working at height')).toBeVisible();
  await checkScreen(gate, 'member-topics');
  await item(gate, 'Ladder safety').click();
  await expect(item(gate, 'Attempt 1')).toContainText(/75%.*Passed/);
});

test('an admin uploads, previews, assigns, replaces and retires a course', async ({
  org,
  openAs,
}) => {
  const page = await openAs(org.admin, { device: 'desk' });
  const choose = async (name, files) => attach(button(page, name), zip(await makeZip(files)));
  await page.goto('/training');
  await link(page, 'All courses').click();
  await link(page, 'Upload course').click();
  await choose('Choose zip', { 'tincan.xml': '<tincan/>' });
  await field(page, 'Topic').fill('Entry permits');
  await field(page, 'Months that a pass lasts').fill('1.5');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter a whole number of months.')).toBeVisible();
  await field(page, 'Months that a pass lasts').fill('12');
  await button(page, 'Save').click();
  await expect(text(page, 'This is an xAPI package.')).toBeVisible();
  await checkScreen(page, 'course-editor');
  await choose('Choose another', {
    ...quizFiles(),
    'video.html': '<iframe src="https://video.example.com/1">',
  });
  await button(page, 'Save').click();
  await expect(text(page, 'video.example.com, which cannot load offline')).toBeVisible();

  await link(page, 'Preview').click();
  await button(inCourse(page), 'Answer well').click();
  await button(page, 'Done').click();
  await link(page.getByRole('main'), 'Assign').click();
  await tick(page, 'Choose teams', 'North crew');
  await field(page, 'Due date').fill('2099-03-01');
  await button(page, 'Assign').click();
  await expect(item(page, 'Wren Worker')).toContainText(/Due 1 Mar 2099.*Not started/);
  await checkScreen(page, 'course-detail');

  await link(page, 'Edit or replace').click();
  await choose('Choose zip', {
    ...quizFiles(),
    'imsmanifest.xml': manifestOf({ standard: '2004' }),
  });
  await button(page, 'Save').click();
  await expect(text(page, /^2, from/)).toBeVisible();
  await button(page, 'Retire').click();
  await answer(page, 'Retire');
  await expect(button(page, 'Reinstate')).toBeVisible();
  await expect(link(page.getByRole('main'), 'Assign')).toHaveCount(0);
  await button(page, 'Reinstate').click();
  await link(page, 'Wren Worker').click();
  await expect(text(page, '0 of 1 course passed')).toBeVisible();
});
