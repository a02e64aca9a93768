import { randomInt } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import sharp from 'sharp';

export { makePdf } from '../dev/make-pdf';

/** The sorted keys of the bytes in a server's file store: all, or one organization's. */
export async function storedKeys(server, orgId = '') {
  const names = await readdir(server.env.FILES_DIR, { recursive: true });
  return names.flatMap((name) => (name.includes(`${orgId}.`) ? name.split('.')[1] : [])).sort();
}

/** A picture of a random colour, so that no two have the same bytes. */
export function makeImage(format: 'jpeg' | 'png' = 'jpeg', { width = 320, height = 240 } = {}) {
  const background = { r: randomInt(256), g: randomInt(256), b: randomInt(256) };
  return sharp({ create: { width, height, channels: 3, background } })
    .toFormat(format)
    .toBuffer();
}
