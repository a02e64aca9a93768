// The process that pool.ts starts. It renders one document at a time, for as long as it is wanted.
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import pdfmake from 'pdfmake';
import type { Content } from 'pdfmake/interfaces';
import sharp from 'sharp';
import { inLanguage } from '../language';
import type { PdfDocument, Picture, Rendered, WorkerAnswer } from './document';
import { FONTS, MARKS_EXPLAINED, printable } from './fonts';
import { INK, TABLE_LAYOUTS } from './look';

pdfmake.setTableLayouts(TABLE_LAYOUTS);
pdfmake.setFonts(FONTS);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(() => false);
sharp.cache(false);
sharp.concurrency(1);

const UNREADABLE = 'This image is missing or damaged, and cannot be shown.';

async function scaled({ path, sha256, pixels }: Picture): Promise<string> {
  const original = await readFile(path);
  if (createHash('sha256').update(original).digest('hex') !== sha256) throw new Error(UNREADABLE);
  const jpeg = await sharp(original, { autoOrient: true, failOn: 'truncated' })
    .resize(pixels, pixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}

async function render({ footer, pictures = {}, ...document }: PdfDocument): Promise<Rendered> {
  const t = inLanguage[document.language];
  const damaged = t(UNREADABLE);
  const images = { ...document.images };
  const instead = new Map<unknown, string>();
  for (const [name, picture] of Object.entries(pictures)) {
    try {
      if (typeof picture === 'string') instead.set(name, picture);
      else images[name] = await scaled(picture);
    } catch {
      instead.set(name, damaged);
    }
  }

  let marks = 0;
  function prepare(node: unknown): unknown {
    if (typeof node === 'string') return printable(node, () => marks++);
    if (Array.isArray(node)) return node.map(prepare);
    if (typeof node !== 'object' || node === null) return node;
    if ('image' in node) {
      const text = instead.get(node.image);
      return text ? { text, color: text === damaged ? INK.danger : INK.muted } : node;
    }
    return Object.fromEntries(Object.entries(node).map(([key, value]) => [key, prepare(value)]));
  }
  const content = [prepare(document.content)] as Content[];
  const foot = prepare(footer) as string | undefined;
  // A sheet of labels has neither a footer nor room for a note.
  if (foot && marks > 0)
    content.push({ text: t(MARKS_EXPLAINED), color: INK.warning, marginTop: 16 });

  const pageFooter = (page: number, pages: number): Content => ({
    columns: [
      { text: foot ?? '', width: '86%' },
      { text: t('Page {{page}} of {{pages}}', { page, pages }), alignment: 'right' },
    ],
    margin: [40, 14, 40, 0],
    fontSize: 7.5,
    color: INK.muted,
  });
  const pdf = pdfmake.createPdf({
    ...document,
    content,
    images,
    defaultStyle: { font: 'Plex', fontSize: 10, ...document.defaultStyle },
    footer: foot && pageFooter,
    // A heading at the foot of a page moves to the next.
    pageBreakBefore: ({ headlineLevel, startPosition }) =>
      headlineLevel !== undefined && startPosition.verticalRatio > 0.88,
  });
  const unreadable = [...instead.values()].filter((text) => text === damaged).length;
  return { bytes: await pdf.getBuffer(), unreadable };
}

const send = (answer: WorkerAnswer): unknown => process.send?.(answer);

process.on('message', (document: PdfDocument) => {
  render(document).then(send, (error: unknown) => send({ error: String(error) }));
});
