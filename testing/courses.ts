import { randomUUID } from 'node:crypto';
import { assignCourse, listUserEnrollments, putAttempt, putCourse } from '@safety/contract';
import { makeZip } from '../dev/make-zip';

export { makeZip };

const PASS_MARKS = {
  '1.2': '<adlcp:masteryscore>80</adlcp:masteryscore>',
  '2004': `<imsss:sequencing><imsss:objectives><imsss:primaryObjective objectiveID="main" satisfiedByMeasure="true">
    <imsss:minNormalizedMeasure>0.8</imsss:minNormalizedMeasure></imsss:primaryObjective></imsss:objectives></imsss:sequencing>`,
};

export function manifestOf({
  standard = '1.2',
  title = 'Confined spaces',
  items = [{ href: 'index.html', inner: PASS_MARKS[standard] }],
} = {}) {
  return `<?xml version="1.0"?>
    <manifest xmlns:adlcp="http://www.adlnet.org/xsd/adlcp_${standard === '1.2' ? 'rootv1p2' : 'v1p3'}">
      <organizations><organization><title>${title}</title>
        ${items.map(({ inner = '', attributes = '' }, n) => `<item identifier="i${n}" identifierref="r${n}" ${attributes}><title>Part ${n + 1}</title>${inner}</item>`).join('')}
      </organization></organizations>
      <resources>
        ${items.map(({ href, kind = 'sco' }, n) => `<resource identifier="r${n}" adlcp:scormType="${kind}" href="${href}"><file href="absent.png"/></resource>`).join('')}
      </resources>
    </manifest>`;
}

/** Like many real courses, it never commits, and sets its status before its score. */
const QUIZ = `
  const api = parent.API_1484_11 ?? parent.API;
  const is2004 = api === parent.API_1484_11;
  const call = (name, ...values) => api[is2004 ? name : 'LMS' + name](...values);
  const bookmark = is2004 ? 'cmi.location' : 'cmi.core.lesson_location';
  const status = is2004 ? 'cmi.completion_status' : 'cmi.core.lesson_status';
  call('Initialize', null);
  call('SetValue', status, 'incomplete');
  let page = Number(call('GetValue', bookmark) || 1);
  function turn(by) {
    call('SetValue', bookmark, (page += by));
    document.querySelector('h1').textContent = 'Page ' + page;
  }
  function score(percent) {
    call('SetValue', status, 'completed');
    call('SetValue', ...(is2004 ? ['cmi.score.scaled', percent / 100] : ['cmi.core.score.raw', percent]));
    call(is2004 ? 'Terminate' : 'Finish', '');
  }
  turn(0);`;

/** A course with a bookmark and a pass mark of 80. */
export function quizFiles(options = {}) {
  return {
    'imsmanifest.xml': manifestOf(options),
    'scripts/Quiz.js': QUIZ,
    'index.html': `<!doctype html><h1></h1><button onclick="turn(1)">Turn the page</button>
      <button onclick="score(90)">Answer well</button><button onclick="score(40)">Answer badly</button>
      <script src="Scripts/quiz.js"></script>`,
  };
}

export async function publishCourse(
  admin,
  files = quizFiles(),
  { id = randomUUID(), ...details } = {},
) {
  const packageKey = await admin.upload(Buffer.isBuffer(files) ? files : await makeZip(files));
  return admin.call(putCourse, {
    params: { id },
    body: { packageKey, topic: 'Entry permits', ...details },
  });
}

export async function enrollmentOf(person, course) {
  const { items } = await person.call(listUserEnrollments, { params: { id: person.id } });
  return items.find(({ courseId }) => courseId === course.id);
}

/** A new course, assigned to the organization's worker. */
export async function assignedCourse({ admin, worker }, files?, details?) {
  const course = await publishCourse(admin, files, details);
  await admin.call(assignCourse, { params: course, body: { userIds: [worker.id] } });
  return { course, enrollment: await enrollmentOf(worker, course) };
}

export function attemptInput({ course, enrollment }, number = 1) {
  const startedAt = new Date().toISOString();
  return {
    params: { id: randomUUID() },
    body: { enrollmentId: enrollment.id, packageId: course.packageId, number, startedAt },
  };
}

/** Saves SCORM data in an attempt, as a launch of its own unless `changes` names one. */
export function report(person, { params, body }, data, changes = {}) {
  const save = {
    item: 0,
    launchId: randomUUID(),
    sequence: 1,
    at: new Date().toISOString(),
    finished: false,
    data,
    ...changes,
  };
  return person.call(putAttempt, { params, body: { ...body, save } });
}

export const scored = (raw) => ({
  'cmi.core.lesson_status': 'completed',
  'cmi.core.score.raw': String(raw),
});
