import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { on } from 'node:events';
import { makeAuditPack } from '@safety/contract';
import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { fromBuffer } from 'yauzl';
import { ask, bytesOf, recordsIn } from './exports';

const [RIGHT_MARGIN, FOOTER_TOP] = [558, 55];

/** The text within a PDF's margins, each page's footer, and each image's size in pixels. */
export async function readPdf(bytes: Buffer) {
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const joined = (items) =>
    items
      .map(({ str, hasEOL }) => str + (hasEOL ? ' ' : ''))
      .join('')
      .replace(/\s+/g, ' ')
      .trim();
  const [pages, footers, images] = [[], [], []];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const { items } = await page.getTextContent();
    const within = items.filter(
      ({ str, transform, width }) => !str.trim() || transform[4] + width < RIGHT_MARGIN,
    );
    pages.push(joined(within.filter(({ transform }) => transform[5] > FOOTER_TOP)));
    footers.push(joined(within.filter(({ transform }) => transform[5] <= FOOTER_TOP)));
    const { fnArray, argsArray } = await page.getOperatorList();
    images.push(
      ...argsArray
        .filter((_, n) => fnArray[n] === OPS.paintImageXObject)
        .map(([, ...size]) => size),
    );
  }
  await pdf.destroy();
  return { text: pages.join(' '), footers, images };
}

/** A pack's files by path, and the rows of its index. */
export async function unpack(zip: Buffer) {
  const archive = await promisify(fromBuffer)(zip);
  const files = new Map<string, Buffer>();
  for await (const [entry] of on(archive, 'entry', { close: ['end'] })) {
    files.set(
      entry.fileName,
      await buffer(await promisify(archive.openReadStream).call(archive, entry)),
    );
  }
  return { files, index: await recordsIn([...files.values()].at(-1)) };
}

export async function packOf(server, person, body, id = randomUUID()) {
  return {
    id,
    ...(await unpack(await bytesOf(ask(server, person, makeAuditPack, { params: { id }, body })))),
  };
}
