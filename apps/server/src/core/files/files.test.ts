import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { MB } from '@safety/contract';
import { makeImage } from '@safety/testing/files';
import { refusal, test } from '@safety/testing/server-test';
import { expect } from 'vitest';

const fileRequest = (server, person, key, { headers, ...init } = {}) =>
  fetch(`${server.url}/api/files/${key}`, {
    ...init,
    headers: { authorization: `Bearer ${person.token}`, ...headers },
  });
const bytesOf = async (response) => Buffer.from(await response.arrayBuffer());
const partialFiles = (server) => readdir(join(server.env.FILES_DIR, 'incoming'));

test('the type comes from the bytes, and only pictures and PDFs are shown', async ({
  server,
  org: { worker },
}) => {
  const picture = await makeImage('png');
  for (const [body, claimed, type, disposition] of [
    [picture, 'application/json', 'image/png', 'inline'],
    [
      Buffer.from('<svg onload="alert(1)"/>'),
      'image/png',
      'application/octet-stream',
      'attachment',
    ],
  ]) {
    const key = randomUUID();
    await fileRequest(server, worker, key, {
      method: 'PUT',
      body,
      headers: { 'content-type': claimed },
    });
    const response = await fileRequest(server, worker, key);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': type,
      'content-disposition': disposition,
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
    expect(await bytesOf(response)).toEqual(body);
  }
});

test('a file sent with no type, as Android does, can be fetched in parts', async ({
  server,
  org: { worker },
}) => {
  const key = randomUUID();
  await fileRequest(server, worker, key, { method: 'PUT', body: Buffer.from('0123456789') });
  const part = async (query) => (await fileRequest(server, worker, `${key}?${query}`)).text();
  expect(await part('start=2&length=3')).toBe('234');
  expect(await part('start=8&length=3')).toBe('89');
  expect(await part('start=11')).toBe('');
  expect(JSON.parse(await part('start=-1')).error.fields).toHaveProperty('start');
});

test('a key is written once: the same bytes may come again, others may not', async ({
  server,
  org: { worker },
}) => {
  const [first, other, key] = [await makeImage('png'), await makeImage('jpeg'), randomUUID()];
  await Promise.all([
    worker.upload(first, key),
    worker.upload(first, key),
    worker.upload(first, key),
  ]);
  expect((await refusal(worker.upload(other, key))).status).toBe(409);
  expect(await bytesOf(await fileRequest(server, worker, key))).toEqual(first);
});

test('an upload that breaks off is never served, leaves nothing, and can be sent again', async ({
  server,
  org: { worker },
}) => {
  const key = randomUUID();
  const upload = request(`${server.url}/api/files/${key}`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${worker.token}`, 'content-length': 2 * MB },
  }).on('error', () => undefined);
  upload.write(Buffer.alloc(MB));
  await expect.poll(() => partialFiles(server)).toHaveLength(1);
  expect((await fileRequest(server, worker, key)).status).toBe(404);
  upload.destroy();
  await expect.poll(() => partialFiles(server)).toEqual([]);
  expect((await fileRequest(server, worker, key)).status).toBe(404);
  expect(await worker.upload(Buffer.alloc(2 * MB), key)).toBe(key);
});

test('20 MB is taken and a byte more is refused, announced or not', async ({
  server,
  org: { worker },
}) => {
  await worker.upload(Buffer.alloc(20 * MB));
  expect(await refusal(worker.upload(Buffer.alloc(20 * MB + 1)))).toMatchObject({
    status: 413,
    message: 'The file is over the limit of 20 MB.',
  });
  const body = Readable.from(Array(21).fill(Buffer.alloc(MB)));
  const response = await fileRequest(server, worker, randomUUID(), {
    method: 'PUT',
    body,
    duplex: 'half',
  });
  expect(response.status).toBe(413);
  expect((await refusal(worker.upload(Buffer.alloc(0)))).code).toBe('empty_file');
  expect(await partialFiles(server)).toEqual([]);
});
