import {
  approveDeletion,
  deleteTeam,
  fileDocument,
  getFileInfo,
  getSigningProgress,
  listDocumentSignatures,
  listOwedSignatures,
  putTeam,
  requestDeletion,
  signOffsFeed,
  withdrawSignatureRequests,
} from '@safety/contract';
import { makeImage, makePdf } from '@safety/testing/files';
import { askFor, revise, saveDocument, sign } from '@safety/testing/folders';
import { change, openPuller } from '@safety/testing/people';
import { saveRequirement } from '@safety/testing/requirements';
import { refusal, test } from '@safety/testing/server-test';
import { expect } from 'vitest';

const owing = async (person, { id }, query = {}) =>
  (await person.call(listOwedSignatures, { params: { id }, query })).items.map(({ name }) => name);
const signatures = async (person, { id, revision }) =>
  (await person.call(listDocumentSignatures, { params: { id }, query: { revision } })).items;
const progress = (person, { id }) => person.call(getSigningProgress, { params: { id } });
const withdraw = (admin, { id }, body) =>
  admin.call(withdrawSignatureRequests, { params: { id }, body });
const setTeam = ({ admin, team }, ...members) =>
  admin.call(putTeam, {
    params: { id: team.id },
    body: { ...team, memberIds: members.map(({ id }) => id) },
  });
const canRead = (person, key) =>
  person.call(getFileInfo, { params: { key } }).then(Boolean, () => false);

test('a request to a team follows its members, and one by name outlasts it', async ({
  server,
  org,
}) => {
  const { admin, worker, colleague, team } = org;
  const document = await saveDocument(admin);
  const pull = await openPuller(server, colleague);
  await askFor(admin, document, { teamIds: [team.id], userIds: [worker.id, worker.id] });
  expect(await pull(signOffsFeed)).toEqual([]);

  await setTeam(org, colleague);
  expect(await owing(admin, document)).toEqual(['Cole Colleague', 'Wren Worker']);
  expect(await pull(signOffsFeed)).toMatchObject([{ userId: colleague.id, asked: true }]);

  await admin.call(deleteTeam, { params: { id: team.id } });
  expect(await pull(signOffsFeed)).toMatchObject([{ asked: false }]);
  expect(await progress(admin, document)).toMatchObject({ asked: 1, teamIds: [] });
});

test('those of whom a procedure is required go on being asked', async ({ org }) => {
  const { admin, worker, colleague } = org;
  const document = await saveDocument(admin);
  await change(admin, worker, { jobTitle: 'Welder' });
  await saveRequirement(admin, 'procedure', document, { jobTitle: 'Welder' });
  await askFor(admin, document, { userIds: [colleague.id] });

  expect((await refusal(withdraw(admin, document, { userIds: [worker.id] }))).status).toBe(409);
  await withdraw(admin, document, { everyone: true });
  expect(await owing(admin, document)).toEqual(['Wren Worker']);
});

test('someone who joins a team while it is being asked is not missed', async ({ org }) => {
  const { admin, worker, colleague, team } = org;
  const documents = await Promise.all([1, 2, 3, 4].map(() => saveDocument(admin)));
  const asking = documents.map((one) => askFor(admin, one, { teamIds: [team.id] }));
  await Promise.all([...asking, setTeam(org, worker, colleague)]);
  for (const one of documents) expect(await owing(admin, one)).toHaveLength(2);
});

test('a withdrawn request leaves signatures, and only real changes are in the history', async ({
  server,
  org,
}) => {
  const { admin, supervisor, worker, colleague, team } = org;
  const document = await saveDocument(admin);
  const signers = { teamIds: [team.id], userIds: [colleague.id, supervisor.id] };
  await askFor(admin, document, signers);
  await askFor(admin, document, signers);
  await withdraw(admin, document, { userIds: [colleague.id, worker.id] });
  expect(await owing(admin, document)).toEqual(['Sam Supervisor', 'Wren Worker']);

  await sign(worker, document);
  await withdraw(admin, document, { everyone: true });
  expect(await owing(admin, await revise(admin, document))).toEqual([]);
  expect(await signatures(admin, document)).toHaveLength(1);
  const history = await server.sql(
    'select action from history where record_id = $1 order by id',
    document.id,
  );
  expect(history.map(({ action }) => action).join()).toBe(
    'created,requested,requested,withdrawn,withdrawn,withdrawn,revised',
  );
});

test('a late signature stays with the revision that was read, and never displaces a later one', async ({
  org,
}) => {
  const { admin, worker, colleague } = org;
  const first = await saveDocument(admin);
  await askFor(admin, first, { userIds: [worker.id, colleague.id] });
  const second = await revise(admin, first);
  await sign(worker, first);
  await sign(colleague, second);
  expect(await sign(colleague, first)).toMatchObject({ signedRevision: 2 });

  expect(await owing(admin, second)).toEqual(['Wren Worker']);
  expect(await progress(admin, second)).toMatchObject({
    asked: 2,
    owing: 1,
    signatures: [
      { revision: 1, count: 2 },
      { revision: 2, count: 1 },
    ],
  });
});

test('a signature is kept once, with a possible time, even after its document is archived', async ({
  server,
  org,
}) => {
  const { admin, worker, colleague } = org;
  const document = await saveDocument(admin);
  await admin.call(fileDocument, { params: { id: document.id }, body: { archived: true } });
  const write = {
    fileKey: await worker.upload(await makeImage()),
    signedAt: '2190-01-01T00:00:00Z',
  };
  await Promise.all([1, 2, 3].map(() => sign(worker, document, write)));
  await sign(worker, document);
  await sign(colleague, document, { signedAt: '1970-01-01T00:00:00+02:00' });

  const [slow, fast, ...others] = await signatures(admin, document);
  expect(others).toEqual([]);
  expect(slow.signedAt).toBe(document.publishedAt);
  expect(fast).toMatchObject({ fileKey: write.fileKey, signedAt: fast.receivedAt });
  expect(
    await server.sql(`select from history where action = 'signed' and subject_id = $1`, worker.id),
  ).toHaveLength(1);
  expect((await refusal(askFor(admin, document, { userIds: [worker.id] }))).status).toBe(409);
});

test('a signature of a missing revision, or with a wrong file, is refused and leaves nothing', async ({
  org,
}) => {
  const { admin, worker, colleague } = org;
  const document = await saveDocument(admin);
  const refused = (changes) => refusal(sign(worker, document, changes));
  expect((await refused({ revision: 2 })).fields).toHaveProperty('revision');
  expect((await refused({ fileKey: await worker.upload(await makePdf('x')) })).code).toBe(
    'file_type',
  );
  expect((await refused({ fileKey: await colleague.upload(await makeImage()) })).code).toBe(
    'file_missing',
  );
  expect(await signatures(admin, document)).toEqual([]);
});

test('a supervisor collects from and sees only their teams, and so with the drawings', async ({
  org,
}) => {
  const { admin, supervisor, worker, colleague } = org;
  const document = await saveDocument(admin);
  await askFor(admin, document, { userIds: [worker.id, colleague.id] });
  expect(await owing(supervisor, document)).toEqual(['Wren Worker']);
  expect((await refusal(sign(supervisor, document, { userId: colleague.id }))).status).toBe(403);

  const { fileKey } = await sign(supervisor, document, { userId: worker.id });
  await sign(colleague, document);
  expect(await signatures(supervisor, document)).toMatchObject([
    { id: worker.id, collectedBy: supervisor.id },
  ]);
  const readers = () =>
    Promise.all([admin, supervisor, worker, colleague].map((one) => canRead(one, fileKey)));
  expect(await readers()).toEqual([true, true, true, false]);
  await setTeam(org);
  expect(await readers()).toEqual([true, false, true, false]);
});

test('a collected signature is kept if the signer left the team while it could be on its way', async ({
  server,
  org,
}) => {
  const { admin, supervisor, worker } = org;
  server.clock.set('2020-03-01T12:00:00.000Z');
  const document = await saveDocument(admin);
  await setTeam(org);
  server.clock.set('2020-04-01T12:00:00.000Z');
  await sign(supervisor, document, { userId: worker.id });
  expect(await signatures(admin, document)).toMatchObject([
    { id: worker.id, collectedBy: supervisor.id },
  ]);
  expect(await signatures(supervisor, document)).toEqual([]);

  const tooLate = sign(supervisor, await revise(admin, document), { userId: worker.id });
  expect((await refusal(tooLate)).status).toBe(403);
});

test('those who owe come by name, in pages, searched, and without the deactivated', async ({
  org,
}) => {
  const { admin } = org;
  const document = await saveDocument(admin);
  const names = Array.from({ length: 27 }, (_, n) => `Émile ${n + 10}`);
  const people = await Promise.all(names.map((name) => org.addPerson('worker', name, null)));
  await askFor(admin, document, { userIds: people.map(({ id }) => id) });
  await change(admin, people[0], { active: false });

  const page = await admin.call(listOwedSignatures, { params: { id: document.id }, query: {} });
  expect(page.items).toMatchObject(names.slice(1, 26).map((name) => ({ name, canSignIn: false })));
  expect(await owing(admin, document, { cursor: page.nextCursor })).toEqual(['Émile 36']);
  expect(await owing(admin, document, { search: '22 EMILE' })).toEqual(['Émile 22']);
  expect(await progress(admin, document)).toMatchObject({ asked: 26, owing: 26 });
});

test.for([
  ['named', true],
  ['anonymous', false],
])(
  'an erasure that leaves records %s keeps the signatures; their drawings too: %s',
  async ([records, kept], { org }) => {
    const { admin, worker } = org;
    const first = await saveDocument(admin);
    const second = await revise(admin, first);
    const collect = (document) => sign(admin, document, { userId: worker.id });
    const drawn = [await sign(worker, first), await collect(first)];
    const { id } = await worker.call(requestDeletion, { body: { reason: 'Leaving' } });
    await admin.call(approveDeletion, { params: { id }, body: { records } });
    drawn.push(await collect(second));

    for (const { fileKey } of drawn) expect(await canRead(admin, fileKey)).toBe(kept);
    for (const document of [first, second]) {
      expect(await signatures(admin, document)).toMatchObject([
        kept
          ? { name: 'Wren Worker', fileKey: expect.any(String) }
          : { name: 'Former employee', fileKey: null },
      ]);
    }
  },
);
