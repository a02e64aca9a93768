import { printAssetLabels } from '@safety/contract';
import { saveAsset } from '@safety/testing/assets';
import { readPdf } from '@safety/testing/dossiers';
import { ask, bytesOf, reading } from '@safety/testing/exports';
import { test } from '@safety/testing/server-test';
import sharp from 'sharp';
import { encode } from 'uqr';
import { expect } from 'vitest';
import { QR_OPTIONS, qrPicture } from './qr-picture';

test('the picture has every square of the code', async () => {
  const text = 'https://safety.example.com/assets/1';
  const { data, size } = encode(text, QR_OPTIONS);
  const png = sharp(Buffer.from(qrPicture(text).split(',')[1], 'base64'));
  const pixels = await png
    .resize({ width: size, kernel: 'nearest' })
    .extractChannel(0)
    .raw()
    .toBuffer();
  expect([...pixels]).toEqual(data.flat().map((dark) => (dark ? 0 : 255)));
});

test("a label has its code, and is in the reader's language", async ({
  server,
  org: { admin },
}) => {
  const { id } = await saveAsset(admin, { name: 'Grúa', tag: 'G-1', serial: '0042' });
  const body = { assetIds: [id], paper: 'A4' };
  const { text, images } = await readPdf(
    await bytesOf(ask(server, reading(admin, 'es'), printAssetLabels, { body })),
  );
  expect(text).toBe('G-1 Grúa Serie 0042');
  expect(images).toHaveLength(1);
});
