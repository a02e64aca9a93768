import { fileDocument, getFileInfo, MB, publishRevision } from '@safety/contract';
import { makeImage, makePdf } from '@safety/testing/files';
import { revise, saveDocument, saveFolder } from '@safety/testing/folders';
import { refusal, test } from '@safety/testing/server-test';
import { expect } from 'vitest';

test("a document's file may be large, and is open to its organization only", async ({
  server,
  org,
}) => {
  const bytes = Buffer.concat([await makePdf('Manual'), Buffer.alloc(21 * MB)]);
  const key = await org.admin.upload(bytes);
  const read = (person) => person.call(getFileInfo, { params: { key } });
  expect((await refusal(read(org.colleague))).status).toBe(404);

  expect((await saveDocument(org.admin, { fileKey: key })).fileSize).toBe(bytes.length);
  expect((await read(org.colleague)).type).toBe('application/pdf');
  expect((await refusal(read((await server.createOrg()).admin))).status).toBe(404);
});

test('any admin can rename it or replace its file, and the history keeps each version', async ({
  server,
  org,
}) => {
  const other = await org.addPerson('admin', 'Olu Office');
  const first = await saveDocument(org.admin, { title: 'Lockout' });
  await saveDocument(org.admin, first);
  server.clock.advance(60_000);
  const renamed = await saveDocument(other, { ...first, title: 'Lockout and tagout' });
  const fileKey = await other.upload(await makePdf('Second edition'));
  const replaced = await saveDocument(other, { ...renamed, fileKey });

  expect(renamed).toEqual({ ...first, title: 'Lockout and tagout' });
  expect(replaced.revisions).toEqual([
    { revision: 2, fileKey, note: '', authorId: other.id, publishedAt: replaced.publishedAt },
    ...first.revisions,
  ]);
  expect(replaced.publishedAt > first.publishedAt).toBe(true);
  expect(
    await server.sql(
      `select action, actor_id, data->>'fileKey' as key from history where record_id = $1 order by id`,
      first.id,
    ),
  ).toEqual([
    { action: 'created', actor_id: org.admin.id, key: first.fileKey },
    { action: 'changed', actor_id: other.id, key: null },
    { action: 'revised', actor_id: other.id, key: fileKey },
  ]);
  expect((await refusal(saveDocument(other, renamed))).status).toBe(409);
});

test('a wrong folder, file or kind is refused with its reason', async ({ server, org }) => {
  const refused = (changes) => refusal(saveDocument(org.admin, changes));
  const foreign = await saveFolder((await server.createOrg()).admin);
  const page = await org.admin.upload(Buffer.from('<html><script>1</script>'));
  const picture = await org.admin.upload(await makeImage());
  const workers = await org.worker.upload(await makeImage());

  expect((await refused({ folderId: foreign.id })).fields).toEqual({
    folderId: 'Choose a folder of this organization.',
  });
  expect((await refused({ fileKey: page })).message).toBe(
    'The file must be a JPEG, PNG, WEBP or PDF.',
  );
  expect((await refused({ fileKey: workers })).code).toBe('file_missing');
  expect((await refused({ fileKey: picture, kind: 'pdf' })).fields).toEqual({
    kind: 'Choose sop or image for this file.',
  });
  expect((await refusal(org.worker.call(getFileInfo, { params: { key: picture } }))).status).toBe(
    404,
  );
});

test('of two revisions published at once one is refused, and a repeat adds none', async ({
  org,
}) => {
  const { admin } = org;
  const first = await saveDocument(admin);
  const outcomes = await Promise.allSettled([revise(admin, first, 'A'), revise(admin, first, 'B')]);
  expect(outcomes.flatMap(({ reason }) => reason?.status ?? [])).toEqual([409]);

  const second = outcomes.find(({ value }) => value).value;
  const third = await revise(admin, second);
  const repeat = (body) => admin.call(publishRevision, { params: { id: first.id }, body });
  expect(await repeat(second.revisions[0])).toEqual(third);
  expect(await repeat({ ...third.revisions[0], revision: 4 })).toEqual(third);
  expect((await refusal(revise(admin, third, ' '))).fields).toHaveProperty('note');
});

test('a rename, a move and a revision at one moment all hold', async ({ org: { admin } }) => {
  const [document, { id: folderId }] = [await saveDocument(admin), await saveFolder(admin)];
  const file = (body) => admin.call(fileDocument, { params: { id: document.id }, body });
  const [{ fileKey }] = await Promise.all([
    revise(admin, document),
    file({ title: 'Isolation' }),
    file({ folderId }),
  ]);
  expect(await file({})).toMatchObject({ title: 'Isolation', folderId, fileKey, revision: 2 });
});
