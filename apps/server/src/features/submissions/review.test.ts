import { randomUUID } from 'node:crypto';
import {
  addSubmissionNote,
  createSubmission,
  getSubmission,
  listSubmissionNotes,
  listSubmissions,
  submissionNotesFeed,
} from '@safety/contract';
import { CHECKS, fail } from '@safety/testing/actions';
import { makeImage } from '@safety/testing/files';
import { field, publishTemplate, submissionOf, submit } from '@safety/testing/forms';
import { change, openPuller, saveSite } from '@safety/testing/people';
import { refusal, test } from '@safety/testing/server-test';
import { expect } from 'vitest';

test("the site is the person's unless one is given, and a repeat survives their move", async ({
  server,
  org,
}) => {
  const { admin, worker } = org;
  const form = await publishTemplate(admin);
  const yard = await saveSite(admin, { name: 'Yard' });
  const closed = await saveSite(admin, { name: 'Bridge', closed: true });
  const foreign = await saveSite((await server.createOrg()).admin, { name: 'Elsewhere' });
  await change(admin, worker, { siteId: yard.id });

  const body = submissionOf(form);
  const stored = await worker.call(createSubmission, { body });
  expect(stored.siteId).toBe(yard.id);
  for (const siteId of [closed.id, null]) {
    const params = await submit(worker, form, {}, { siteId });
    expect(await admin.call(getSubmission, { params })).toMatchObject({ siteId });
  }
  expect((await refusal(submit(worker, form, {}, { siteId: foreign.id }))).fields).toHaveProperty(
    'siteId',
  );

  await change(admin, worker, { siteId: null });
  expect(await worker.call(createSubmission, { body })).toEqual(stored);
  expect(await refusal(submit(worker, form, {}, { ...body, siteId: closed.id }))).toMatchObject({
    status: 409,
  });
});

test('the list says how many checks each form failed', async ({ org }) => {
  const form = await publishTemplate(org.admin, { fields: CHECKS });
  const pass = { result: 'pass' };
  const sound = await submit(org.worker, form, { brakes: pass, horn: pass });
  const broken = await submit(org.worker, form, { brakes: fail(), horn: fail() });
  const { items } = await org.supervisor.call(listSubmissions, { query: {} });
  expect(Object.fromEntries(items.map(({ id, failedChecks }) => [id, failedChecks]))).toEqual({
    [sound.id]: 0,
    [broken.id]: 2,
  });
});

test('signers are people of the organization, and the collector is the caller', async ({
  server,
  org,
}) => {
  const { admin, worker, colleague } = org;
  const form = await publishTemplate(admin, { fields: [field('crew', 'crew')] });
  const signature = await worker.upload(await makeImage());
  const signedBy = ({ id }) =>
    submissionOf(form, { crew: [{ userId: id, name: 'Typed', signature, collectedBy: admin.id }] });
  await change(admin, colleague, { active: false });

  const body = signedBy(colleague);
  const stored = await worker.call(createSubmission, { body });
  expect(stored.values.crew).toMatchObject([{ name: colleague.name, collectedBy: worker.id }]);
  expect(await server.sql('select signer_ids from submissions where id = $1', body.id)).toEqual([
    { signer_ids: [colleague.id] },
  ]);
  await change(admin, colleague, { name: 'Renamed' });
  expect(await worker.call(createSubmission, { body })).toEqual(stored);

  const outsider = (await server.createOrg()).worker;
  const { fields } = await refusal(worker.call(createSubmission, { body: signedBy(outsider) }));
  expect(Object.keys(fields)).toEqual(['values.crew.0']);
});

test("the list filters by form, person, site and the organization's days", async ({ org }) => {
  const { admin, supervisor, worker, colleague } = org;
  const [ladder, other] = [await publishTemplate(admin), await publishTemplate(admin)];
  const { id: siteId } = await saveSite(admin, { name: 'Yard' });
  const forms = [
    await submit(worker, ladder, {}, { submittedAt: '2020-03-02T07:59:59Z', siteId }),
    await submit(colleague, ladder, {}, { submittedAt: '2020-03-02T08:00:00Z' }),
    await submit(worker, other, {}, { submittedAt: '2020-03-03T07:59:59Z' }),
    await submit(colleague, other, {}, { submittedAt: '2020-03-03T08:00:00Z', siteId }),
  ];
  async function found(query, by = admin) {
    const { items } = await by.call(listSubmissions, { query });
    return items.map((item) => forms.findIndex(({ id }) => id === item.id));
  }
  expect(await found({ templateId: ladder.id })).toEqual([1, 0]);
  expect(await found({ userId: worker.id })).toEqual([2, 0]);
  expect(await found({ siteId })).toEqual([3, 0]);
  expect(await found({ from: '2020-03-02', to: '2020-03-02' })).toEqual([2, 1]);
  expect(await found({ siteId, templateId: other.id })).toEqual([3]);
  expect(await found({ siteId }, supervisor)).toEqual([0]);
  expect((await refusal(found({ from: '2020-03-03', to: '2020-03-02' }))).fields).toHaveProperty(
    'to',
  );
});

test("notes go beside the original, once each, and reach the submitter's device", async ({
  server,
  org,
}) => {
  const { admin, supervisor, worker } = org;
  const original = await submit(worker, await publishTemplate(admin), { notes: 'Bay 3' });
  const params = { id: original.id };
  const add = (by, body) =>
    by.call(addSubmissionNote, { params, body: { id: randomUUID(), ...body } });
  const correction = {
    id: randomUUID(),
    kind: 'correction',
    field: 'notes',
    value: 'Bay 4',
    text: 'Mistyped',
  };

  const comment = await add(supervisor, { kind: 'comment', text: 'Which bay?' });
  const [corrected, again] = await Promise.all([add(worker, correction), add(worker, correction)]);
  expect(again).toEqual(corrected);
  expect(corrected).toMatchObject({ authorId: worker.id, field: 'notes', value: 'Bay 4' });
  expect(await refusal(add(worker, { ...correction, value: 'Bay 5' }))).toMatchObject({
    status: 409,
  });
  for (const wrong of [{ field: 'missing' }, { value: '' }, { text: ' ' }]) {
    const { fields } = await refusal(add(admin, { ...correction, id: randomUUID(), ...wrong }));
    expect(Object.keys(fields)).toEqual(Object.keys(wrong));
  }

  expect((await admin.call(listSubmissionNotes, { params })).items).toEqual([comment, corrected]);
  expect(await (await openPuller(server, worker))(submissionNotesFeed)).toEqual([
    comment,
    corrected,
  ]);
  expect(await admin.call(getSubmission, { params })).toEqual(original);
  const history = await server.sql(
    'select action from history where record_id = $1 order by id',
    params.id,
  );
  expect(history.map(({ action }) => action)).toEqual(['submitted', 'commented', 'corrected']);
  await expect(server.sql('delete from submission_notes')).rejects.toThrow('append-only');
});
