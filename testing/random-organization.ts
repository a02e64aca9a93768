import { createUser, putCourse, putTeam, rejectCertificate } from '@safety/contract';
import { addDays, DAY, toInstant } from '@safety/domain';
import fc from 'fast-check';
import { actAs } from '../dev/act-as';
import { saveCertificate, saveType, verify } from './certificates';
import { attemptInput, enrollmentOf, publishCourse, report, scored } from './courses';
import { revise, saveDocument, sign } from './folders';
import { change, saveSite } from './people';
import { saveRequirement } from './requirements';

const TITLES = ['Électricien', 'electricien', 'Crane operator', 'CRANE  OPERATOR', 'Clerk', null];
/** Days from today, on both sides of each boundary. */
const EXPIRIES = [null, null, -200, -1, 0, 1, 30, 31, 60, 61, 400, 900];

/** Gives an organization requirements, and people with records in every state, through the API. */
export async function fillAtRandom(server, { admin, supervisor, team }, today, seed) {
  const draws = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 5000 });
  const pick = (choices) => choices[draws.pop() % choices.length];
  const each = (names, make) => Promise.all(names.map(make));
  const sites = await each(['Yard', 'Bridge'], (name) => saveSite(admin, { name }));
  const types = await each(['First aid', 'Rigging'], (name) => saveType(admin, { name }));
  const documents = await each(['Lockout', 'Lifting'], (title) => saveDocument(admin, { title }));
  const courses = await each([null, 12], (validMonths) =>
    publishCourse(admin, undefined, { title: `Course of ${validMonths}`, validMonths }),
  );
  for (const requirement of [
    ['certificate', types[0], { siteId: sites[0].id }],
    ['certificate', types[0], { jobTitle: 'Electricien' }],
    ['certificate', types[1], { jobTitle: 'crane operator' }],
    ['course', courses[0], { jobTitle: 'Crane operator' }],
    ['course', courses[1], { siteId: sites[1].id }],
    ['procedure', documents[0], { jobTitle: 'électricien' }],
    ['procedure', documents[1], { siteId: sites[1].id }],
  ]) {
    await saveRequirement(admin, ...requirement);
  }

  const verified = (_, certificate) => verify(admin, certificate);
  const fates = [
    verified,
    verified,
    verified,
    () => undefined,
    (_, params) =>
      admin.call(rejectCertificate, { params, body: { ...params, reason: 'Blurred' } }),
    async (person, certificate) => {
      const { id, name, issuedOn, expiresOn } = await verify(admin, certificate);
      await saveCertificate(person, { id, name, issuedOn, expiresOn, deleted: true });
    },
  ];
  const people = [];
  for (let n = 0; n < 40; n++) {
    const posting = { jobTitle: pick(TITLES), siteId: pick([...sites, null])?.id };
    const body = { ...posting, name: `${pick(['Émile', 'Ana', 'Zoë'])} ${n}`, role: 'worker' };
    const person = await actAs(server.services, await admin.call(createUser, { body }));
    people.push(person);
    for (const { name } of [...types, ...types].filter(() => pick([true, true, false]))) {
      const days = pick(EXPIRIES);
      const issuedOn = addDays(today, days > 60 ? pick([0, 1]) : -pick([300, 700]));
      const expiresOn = days === null ? null : addDays(today, days);
      await pick(fates)(person, await saveCertificate(person, { name, issuedOn, expiresOn }));
    }
    for (const course of courses) {
      const enrollment = await enrollmentOf(person, course);
      const at = toInstant(Date.parse(server.clock.now()) - pick([1, 334, 335, 365, 366]) * DAY);
      const score = scored(pick([90, 90, 90, 40]));
      if (enrollment) await report(person, attemptInput({ course, enrollment }), score, { at });
    }
    for (const document of documents) if (pick([true, true, false])) await sign(person, document);
  }

  const revised = await revise(admin, documents[0]);
  for (const person of people) if (pick([true, false])) await sign(person, revised);
  await admin.call(putCourse, { params: courses[0], body: { ...courses[0], retired: true } });
  const memberIds = people.map(({ id }) => id);
  const crew = { name: team.name, supervisorId: supervisor.id, memberIds };
  await admin.call(putTeam, { params: team, body: crew });
  await change(admin, people.pop(), { active: false });
  return { people, sites };
}
