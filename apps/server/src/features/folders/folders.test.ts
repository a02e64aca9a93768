import {
  documentsFeed,
  fileDocument,
  fileFolder,
  fileTemplate,
  findFolderItems,
  foldersFeed,
  getFileInfo,
  itemOrder,
  listFolderItems,
} from '@safety/contract';
import { saveDocument, saveFolder } from '@safety/testing/folders';
import { publishTemplate } from '@safety/testing/forms';
import { openPuller } from '@safety/testing/people';
import { refusal, test } from '@safety/testing/server-test';
import { expect } from 'vitest';

async function chain(admin, depth) {
  const folders = [];
  while (folders.length < depth)
    folders.push(await saveFolder(admin, { parentId: folders.at(-1)?.id }));
  return folders;
}
const move = (admin, folder, parent) => saveFolder(admin, { id: folder.id, parentId: parent.id });
const nameOf = (item) => item.name ?? item.title;

async function pagesOf(person, id) {
  const pages = [];
  for (let cursor; cursor !== null;) {
    const page = await person.call(listFolderItems, { params: { id }, query: { cursor } });
    pages.push(page.items);
    cursor = page.nextCursor;
  }
  return pages;
}

test('each change of a folder is in the history, and a repeat is not', async ({
  server,
  org: { admin },
}) => {
  const { id } = await saveFolder(admin, { name: 'Yard' });
  await saveFolder(admin, { id, name: 'Yard' });
  await saveFolder(admin, { id, name: 'North yard' });
  expect(
    await server.sql(
      `select action, data->>'name' as name from history where record_id = $1 order by id`,
      id,
    ),
  ).toEqual([
    { action: 'created', name: 'Yard' },
    { action: 'changed', name: 'North yard' },
  ]);
});

test("a folder cannot go into itself, its own subfolder or another organization's", async ({
  server,
  org: { admin },
}) => {
  const [top, , bottom] = await chain(admin, 3);
  const foreign = await saveFolder((await server.createOrg()).admin);
  for (const [parent, parentId] of [
    [top, 'A folder cannot be inside itself.'],
    [bottom, 'A folder cannot be inside itself.'],
    [foreign, 'Choose a folder of this organization.'],
  ]) {
    expect(await refusal(move(admin, top, parent))).toMatchObject({
      status: 422,
      fields: { parentId },
    });
  }
});

test('the tree is 20 deep at most, counting what a moved folder holds', async ({
  org: { admin },
}) => {
  const deep = await chain(admin, 20);
  const [branch] = await chain(admin, 3);
  const tooDeep = { fields: { parentId: 'Folders can be at most 20 deep.' } };
  expect(await refusal(saveFolder(admin, { parentId: deep[19].id }))).toMatchObject(tooDeep);
  expect(await refusal(move(admin, branch, deep[17]))).toMatchObject(tooDeep);
  expect((await move(admin, branch, deep[16])).parentId).toBe(deep[16].id);
});

test('of simultaneous moves that would close a ring, one is refused', async ({
  org: { admin },
}) => {
  const ring = await Promise.all(Array.from({ length: 8 }, () => saveFolder(admin)));
  const moves = await Promise.allSettled(
    ring.map((folder, n) => move(admin, folder, ring.at(n - 1))),
  );
  expect(moves.flatMap(({ reason }) => reason?.status ?? [])).toEqual([422]);
});

test('a folder lists its folders, then its documents and templates', async ({
  org: { id: orgId, admin, worker },
}) => {
  const { id: folderId } = await saveFolder(admin);
  const { id, fileKey } = await saveDocument(admin, { folderId, title: 'Lockout' });
  const template = await publishTemplate(admin, { folderId, title: 'Daily check' });
  const folder = await saveFolder(admin, { parentId: folderId, name: 'Yard' });
  expect(await pagesOf(worker, folderId)).toEqual([
    [
      { type: 'folder', id: folder.id, orgId, parentId: folderId, name: 'Yard' },
      {
        type: 'template',
        id: template.id,
        folderId,
        title: 'Daily check',
        language: 'en',
        version: 1,
      },
      { type: 'document', id, folderId, title: 'Lockout', kind: 'sop', fileKey },
    ],
  ]);
});

test("60 items come 25 at a time in the app's order, with equal and awkward names", async ({
  org: { admin, worker },
}) => {
  const names = [
    '1 '.repeat(99) + '1',
    'Bay 002',
    'bay 9',
    'Bay 10',
    'Bay 12345678901',
    'Échelle',
    'Exit',
    'Zone',
    'Щит',
    '값'.repeat(200),
  ];
  const { id: folderId } = await saveFolder(admin);
  const { fileKey } = await saveDocument(admin);
  const saved = await Promise.all(
    Array.from({ length: 60 }, async (_, n) =>
      n < 10
        ? { type: 'folder', ...(await saveFolder(admin, { parentId: folderId, name: names[n] })) }
        : {
            type: 'document',
            ...(await saveDocument(admin, {
              folderId,
              fileKey,
              title: names[n < 45 ? n % 10 : 9],
            })),
          },
    ),
  );
  const keyOf = (item) => `${itemOrder(item.type, nameOf(item))}\0${item.id}`;

  const pages = await pagesOf(worker, folderId);
  expect(pages.map((page) => page.length)).toEqual([25, 25, 10]);
  expect(pages[0].slice(0, 10).map(nameOf)).toEqual(names);
  expect(pages.flat().map(keyOf)).toEqual(saved.map(keyOf).sort());
});

test('the top level is listed, and a search looks in every folder, ignoring case and accents', async ({
  org: { admin, worker },
}) => {
  const top = await saveFolder(admin, { name: 'Équipement' });
  const { id: folderId } = await saveFolder(admin, { name: 'Échelles', parentId: top.id });
  await saveDocument(admin, { folderId, title: 'Sécurité des échelles' });
  await publishTemplate(admin, { folderId, title: '100% tie-off' });
  const find = async (search) =>
    (await worker.call(findFolderItems, { query: { search } })).items.map(nameOf);

  expect(await find(undefined)).toEqual(['Équipement']);
  expect(await find('ECHELLE')).toEqual(['Échelles', 'Sécurité des échelles']);
  expect(await find(' échelles  securite ')).toEqual(['Sécurité des échelles']);
  expect(await find('%')).toEqual(['100% tie-off']);
});

/** Kit, with a folder, a document and a form in it, and a document and a form in that folder. */
async function arrangeKit({ admin, worker }) {
  const top = await saveFolder(admin, { name: 'Kit' });
  const inner = await saveFolder(admin, { name: 'Kit inner', parentId: top.id });
  return {
    top,
    inner,
    manual: await saveDocument(admin, { title: 'Kit manual', folderId: inner.id }),
    check: await publishTemplate(admin, { title: 'Kit check', folderId: inner.id }),
    memo: await saveDocument(admin, { title: 'Kit memo', folderId: top.id }),
    survey: await publishTemplate(admin, { title: 'Kit survey', folderId: top.id }),
    file: (endpoint, { id }, body) => admin.call(endpoint, { params: { id }, body }),
    inUse: async () =>
      (await worker.call(findFolderItems, { query: { search: 'kit' } })).items.map(nameOf),
  };
}

test('an archived folder takes its contents off devices, and brings back only what left with it', async ({
  server,
  org,
}) => {
  const { top, manual, memo, survey, file, inUse } = await arrangeKit(org);
  const [workers, admins] = [
    await openPuller(server, org.worker),
    await openPuller(server, org.admin),
  ];
  const readManual = (person) => person.call(getFileInfo, { params: { key: manual.fileKey } });
  await file(fileDocument, memo, { archived: true });
  await file(fileTemplate, survey, { retired: true });
  expect(await workers(documentsFeed)).toEqual([manual]);

  await Promise.all([1, 2].map(() => file(fileFolder, top, { archived: true })));
  expect(await inUse()).toEqual([]);
  expect([...(await workers(documentsFeed)), ...(await workers(foldersFeed))]).toEqual([]);
  expect((await refusal(readManual(org.worker))).status).toBe(404);
  expect(await admins(documentsFeed)).toMatchObject([{ archived: true }, { archived: true }]);
  await readManual(org.admin);

  await file(fileFolder, top, { archived: false });
  expect(await inUse()).toEqual(['Kit', 'Kit inner', 'Kit check', 'Kit manual']);
  expect(await workers(documentsFeed)).toEqual([manual]);
  const history = await server.sql(
    'select action from history where record_id = $1 order by id',
    manual.id,
  );
  expect(history.map(({ action }) => action)).toEqual(['created', 'archived', 'restored']);
});

test('nothing comes into use inside an archived folder, but it can be restored to another', async ({
  org,
}) => {
  const { admin } = org;
  const { top, inner, memo, survey, manual, file, inUse } = await arrangeKit(org);
  const adding = [1, 2, 3].map(() => saveDocument(admin, { title: 'Kit late', folderId: top.id }));
  await Promise.allSettled([...adding, file(fileFolder, top, { archived: true })]);
  for (const attempt of [
    () => file(fileFolder, inner, { archived: false }),
    () => file(fileDocument, memo, { archived: false }),
    () => file(fileTemplate, survey, { retired: false }),
    () => saveFolder(admin, { parentId: top.id }),
    () => saveDocument(admin, { folderId: top.id }),
    () => publishTemplate(admin, { folderId: top.id }),
  ]) {
    expect(Object.values((await refusal(attempt())).fields)[0]).toMatch(/archived/);
  }
  expect(await inUse()).toEqual([]);

  await file(fileFolder, inner, { archived: false, parentId: null });
  await file(fileDocument, memo, { archived: false, folderId: inner.id });
  expect(await inUse()).toEqual(['Kit inner', 'Kit check', 'Kit manual', 'Kit memo']);
  for (const document of [memo, manual]) await file(fileDocument, document, { archived: true });
  await file(fileFolder, top, { archived: false });
  expect((await inUse()).filter((name) => name !== 'Kit late')).toEqual([
    'Kit',
    'Kit inner',
    'Kit check',
    'Kit survey',
  ]);
});
