import {
  approveDeletion,
  declineDeletion,
  getUser,
  listDeletionRequests,
  requestDeletion,
  withdrawDeletion,
} from '@safety/contract';
import { importFile } from '@safety/testing/imports';
import { refusal, test } from '@safety/testing/server-test';
import { expect } from 'vitest';

const ask = (person) => person.call(requestDeletion, { body: {} });

test('asking many times at once makes one request, and the admin is mailed a link to it', async ({
  server,
  org,
}) => {
  const [{ id }] = await Promise.all([1, 2, 3].map(() => ask(org.worker)));
  const { items } = await org.admin.call(listDeletionRequests, { query: { status: 'open' } });
  expect(items).toMatchObject([{ id, name: org.worker.name }]);
  const { text } = await server.mailbox.next(org.admin.email, /deletion request/);
  expect(text).toContain(`/organization/deletion-requests?id=${id}`);
  expect(text).not.toContain(org.worker.name);
  expect((await org.supervisor.call(listDeletionRequests, { query: {} })).items).toEqual([]);
});

test('a declined request is answered by mail, and the person may ask again', async ({
  server,
  org,
}) => {
  const { id } = await ask(org.worker);
  const decline = (answer) => org.admin.call(declineDeletion, { params: { id }, body: { answer } });
  expect((await refusal(decline(' '))).fields).toHaveProperty('answer');
  await decline('A claim is still open.');
  expect((await server.mailbox.next(org.worker.email, /declined/)).text).toContain(
    'A claim is still open.',
  );
  await ask(org.worker);
  expect((await org.worker.call(listDeletionRequests, { query: {} })).items).toMatchObject([
    { state: 'open' },
    { state: 'declined' },
  ]);
});

test('only the person withdraws their request, and then it cannot be approved', async ({ org }) => {
  const params = { id: (await ask(org.worker)).id };
  expect((await refusal(org.admin.call(withdrawDeletion, { params }))).status).toBe(403);
  await org.worker.call(withdrawDeletion, { params });
  expect(
    (await refusal(org.admin.call(approveDeletion, { params, body: { records: 'named' } }))).status,
  ).toBe(409);
});

test('an import puts back nothing that was erased', async ({
  org: { admin, worker, colleague },
}) => {
  const payroll = ['Name,Employee number,Phone,Status', 'Wren Worker,7,604 555 0100,active'];
  await importFile(admin, 'people', payroll);
  for (const [person, records] of [
    [worker, 'named'],
    [colleague, 'anonymous'],
  ]) {
    await admin.call(approveDeletion, { params: await ask(person), body: { records } });
  }

  const tickets = ['Person ID,Certificate,Expiry', `${colleague.id},H2S,2099-01-20`];
  const refused = {
    created: 0,
    updated: 0,
    rejected: [{ reason: expect.stringContaining('erased') }],
  };
  expect(await importFile(admin, 'people', payroll)).toMatchObject(refused);
  expect(
    await importFile(admin, 'certificates', tickets, { columns: { A: 'personId' } }),
  ).toMatchObject(refused);
});

test('of two decisions at once, one stands', async ({ org: { admin, worker } }) => {
  const params = { id: (await ask(worker)).id };
  const outcomes = await Promise.allSettled(
    ['named', 'anonymous'].map((records) =>
      admin.call(approveDeletion, { params, body: { records } }),
    ),
  );
  expect(outcomes.flatMap(({ reason }) => reason?.status ?? [])).toEqual([409]);
  const { anonymous } = await admin.call(getUser, { params: { id: worker.id } });
  expect(anonymous).toBe(outcomes[1].status === 'fulfilled');
});
