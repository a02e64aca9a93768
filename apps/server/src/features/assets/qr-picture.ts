import { crc32, deflateSync } from 'node:zlib';
import { encode } from 'uqr';

/** A scanner reads any of the eight masks. Trying each is slow, and an id is mottled enough already. */
export const QR_OPTIONS = { ecc: 'M', border: 0, maskPattern: 2 } as const;

const PNG_SIGNATURE = Buffer.from('\x89PNG\r\n\x1a\n', 'latin1');
const ONE_BIT_GREY = Buffer.of(1, 0, 0, 0, 0);
/** Enough that a printer's smoothing does not blur the squares. At one bit each, they make a byte. */
const PIXELS_A_SQUARE = 8;
const UNFILTERED = 0;

const uint32 = (value: number): Buffer => Buffer.of(value >>> 24, value >>> 16, value >>> 8, value);

function chunk(type: string, ...data: Buffer[]): Buffer {
  const body = Buffer.concat([Buffer.from(type), ...data]);
  return Buffer.concat([uint32(body.length - type.length), body, uint32(crc32(body))]);
}

/**
 * A QR code as a PNG's `data:` URL. pdfmake's own is hundreds of shapes, each slow to draw, and sharp
 * takes milliseconds to set up even so small a picture.
 */
export function qrPicture(text: string): string {
  const { data, size } = encode(text, QR_OPTIONS);
  const lines = data.flatMap((row) =>
    Array<Buffer>(PIXELS_A_SQUARE).fill(
      Buffer.from([UNFILTERED, ...row.map((dark) => (dark ? 0 : 255))]),
    ),
  );
  const side = uint32(size * PIXELS_A_SQUARE);
  const png = Buffer.concat([
    PNG_SIGNATURE,
    chunk('IHDR', side, side, ONE_BIT_GREY),
    chunk('IDAT', deflateSync(Buffer.concat(lines), { level: 2 })),
    chunk('IEND'),
  ]);
  return `data:image/png;base64,${png.toString('base64')}`;
}
