import { randomInt } from 'node:crypto';
import sharp from 'sharp';

export { makePdf } from '../dev/make-pdf';

/** A picture of a random colour, so that no two have the same bytes. */
export function makeImage(format: 'jpeg' | 'png' = 'jpeg', { width = 320, height = 240 } = {}) {
  const background = { r: randomInt(256), g: randomInt(256), b: randomInt(256) };
  return sharp({ create: { width, height, channels: 3, background } })
    .toFormat(format)
    .toBuffer();
}
