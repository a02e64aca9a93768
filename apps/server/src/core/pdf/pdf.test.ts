import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { makeImage } from '@safety/testing/files';
import { expect, onTestFinished, test } from 'vitest';
import { renderPdf } from '.';

test('a document takes a picture as data, but neither from a file nor from an address', async () => {
  const picture = await makeImage();
  const folder = await mkdtemp(join(tmpdir(), 'safety-pdf-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'picture'), picture);
  const host = createServer((_, response) => response.end(picture)).listen(0, '127.0.0.1');
  onTestFinished(() => void host.close());
  await once(host, 'listening');
  const withPicture = (source) =>
    renderPdf({
      language: 'fr',
      images: { source },
      content: ['Łukasz Nguyễn', { image: 'source' }],
      footer: 'Échelle',
    });

  const [data, file, address] = await Promise.allSettled([
    withPicture(`data:image/png;base64,${picture.toString('base64')}`),
    withPicture(join(folder, 'picture')),
    withPicture(`http://127.0.0.1:${host.address().port}/`),
  ]);
  const pdf = (await buffer(data.value.stream)).toString('latin1');
  expect(pdf).toContain('IBMPlexSans');
  expect(pdf).toContain('/Lang (fr)');
  expect(pdf).toContain('/Subtype /Image');
  expect(file.reason.message).toMatch(/denied/);
  expect(address.reason.message).toMatch(/denied/);
});
