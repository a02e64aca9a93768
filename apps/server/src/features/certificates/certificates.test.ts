import { randomUUID } from 'node:crypto';
import {
  getCertificate,
  getFileInfo,
  listCertificates,
  MB,
  putCertificate,
} from '@safety/contract';
import { certificateInput, saveCertificate } from '@safety/testing/certificates';
import { makeImage, makePdf } from '@safety/testing/files';
import { refusal, test } from '@safety/testing/server-test';
import { expect } from 'vitest';

const historyOf = (server, id) =>
  server.sql(
    `select action, data->>'name' as name, actor_id from history where record_id = $1 order by id`,
    id,
  );

test('dates come back as they were written, whatever zone the server is in', async ({ org }) => {
  const { id } = await saveCertificate(org.worker, { expiresOn: '2027-03-01' });
  expect(await org.admin.call(getCertificate, { params: { id } })).toMatchObject({
    userId: org.worker.id,
    issuedOn: '2020-01-15',
    expiresOn: '2027-03-01',
    verifiedAt: null,
  });
});

test('the later edit wins, and the history keeps every version', async ({
  server,
  org: { worker },
}) => {
  const id = randomUUID();
  await saveCertificate(worker, { id, name: 'First', updatedAt: '2026-01-01T10:00:00Z' });
  await saveCertificate(worker, { id, name: 'Third', updatedAt: '2026-01-01T12:00:00Z' });
  const answer = await saveCertificate(worker, {
    id,
    name: 'Second',
    updatedAt: '2026-01-01T11:00:00Z',
  });
  await saveCertificate(worker, { id, name: 'Third', deleted: true });

  expect(answer.name).toBe('Third');
  expect(await historyOf(server, id)).toEqual([
    { action: 'created', name: 'First', actor_id: worker.id },
    { action: 'changed', name: 'Third', actor_id: worker.id },
    { action: 'overtaken', name: 'Second', actor_id: worker.id },
    { action: 'deleted', name: 'Third', actor_id: worker.id },
  ]);
  await expect(server.sql('delete from history')).rejects.toThrow('append-only');
  expect((await worker.call(listCertificates, { query: {} })).items).toEqual([]);
});

test('a write sent many times at once is stored once', async ({ server, org }) => {
  const input = certificateInput();
  await Promise.all(Array.from({ length: 8 }, () => org.worker.call(putCertificate, input)));
  expect(await historyOf(server, input.params.id)).toHaveLength(1);
});

test('a fast clock does not win for ever, nor again when its write is repeated', async ({
  org: { worker },
}) => {
  const fast = certificateInput({ name: 'From the future', updatedAt: '2099-01-01T00:00:00Z' });
  await worker.call(putCertificate, fast);
  await saveCertificate(worker, { id: fast.params.id, name: 'Corrected' });
  expect((await worker.call(putCertificate, fast)).name).toBe('Corrected');
});

test.for([
  [{ name: '  ' }, 'name', 'This is required.'],
  [{ name: 'x'.repeat(201) }, 'name', 'Use at most 200 characters.'],
  [{ name: 'a\0b' }, 'name', 'This contains a character that cannot be stored.'],
  [{ issuer: '🦺'.slice(0, 1) }, 'issuer', 'This contains a character that cannot be stored.'],
  [{ issuedOn: '2027-02-30' }, 'issuedOn', 'Enter a date that exists.'],
  [{ issuedOn: '0027-02-03' }, 'issuedOn', 'Enter a year from 1900 to 2199.'],
  [{ expiresOn: '2019-01-01' }, 'expiresOn', 'The expiry date cannot be before the issue date.'],
])('%j is refused on its field', async ([changes, field, message], { org }) => {
  const error = await refusal(saveCertificate(org.worker, changes));
  expect(error).toMatchObject({ status: 422, fields: { [field]: message } });
});

test("its file is the uploader's until attached, and then follows the certificate", async ({
  org,
}) => {
  const key = await org.worker.upload(await makePdf('Card'));
  const read = (person) => person.call(getFileInfo, { params: { key } });
  expect((await refusal(read(org.admin))).status).toBe(404);
  expect((await refusal(saveCertificate(org.colleague, { fileKey: key }))).code).toBe(
    'file_missing',
  );

  await saveCertificate(org.worker, { fileKey: key });
  for (const person of [org.worker, org.supervisor, org.admin]) {
    expect((await read(person)).type).toBe('application/pdf');
  }
  expect((await refusal(read(org.colleague))).status).toBe(404);
});

test('its file must be a photo or a PDF of 20 MB at most', async ({ org: { admin } }) => {
  const page = await admin.upload(Buffer.from('<html><script>1</script>'));
  const huge = await admin.upload(Buffer.concat([await makeImage(), Buffer.alloc(20 * MB)]));
  expect((await refusal(saveCertificate(admin, { fileKey: page }))).message).toBe(
    'The file must be a JPEG, PNG, WEBP or PDF.',
  );
  expect((await refusal(saveCertificate(admin, { fileKey: huge }))).message).toContain('20 MB');
});

test('a list comes 25 at a time, and skips and repeats nothing among equal names', async ({
  org: { worker },
}) => {
  const saved = await Promise.all(
    Array.from({ length: 60 }, (_, n) => saveCertificate(worker, { name: `Ticket ${n % 3}` })),
  );
  const pages = [];
  for (let cursor; cursor !== null;) {
    const page = await worker.call(listCertificates, { query: { cursor } });
    pages.push(page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  expect(pages.map((page) => page.length)).toEqual([25, 25, 10]);
  expect(pages.flat().sort()).toEqual(saved.map(({ id }) => id).sort());
  expect((await refusal(worker.call(listCertificates, { query: { cursor: 'junk' } }))).status).toBe(
    422,
  );
});
