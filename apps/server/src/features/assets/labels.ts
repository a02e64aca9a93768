import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Asset, LabelPaper } from '@safety/contract';
import { assetHref } from '@safety/domain';
import type { Content } from 'pdfmake/interfaces';
import type { CallerContext } from '../../core/context';
import { isAnyOf } from '../../core/database/sql';
import { invalid } from '../../core/http/refusals';
import type { Download } from '../../core/http/route';
import type { Translate } from '../../core/language';
import { renderPdf } from '../../core/pdf';
import { qrPicture } from './qr-picture';
import { selectAssets } from './queries';

const MM = 72 / 25.4;
const ACROSS = 2;
/** Also the blank border that a scanner needs around the code. */
const PADDING = 12;

/** In points. The common adhesive sheets: Avery L7163 (A4) and 5163 (Letter). */
const SHEETS = {
  A4: {
    down: 7,
    left: 4.65 * MM,
    top: 15.15 * MM,
    width: 99.1 * MM,
    height: 38.1 * MM,
    gap: 2.5 * MM,
  },
  LETTER: { down: 5, left: 11.25, top: 36, width: 288, height: 144, gap: 13.5 },
};

/** About what a line holds at a size of one point. */
const LETTERS_ACROSS = 240;
/** Plex's own 1.3, at a `lineHeight` of 0.9. */
const LEADING = 1.17;

/** Text of at most `count` lines, so that a long name cannot run into the next label. */
function lines(count: number, whole: string, fontSize: number, bold = false): Content {
  const letters = Array.from(whole);
  const room = Math.floor((count * LETTERS_ACROSS) / fontSize);
  const text = letters.length > room ? `${letters.slice(0, room - 1).join('')}…` : whole;
  const maxHeight = (count + 0.2) * fontSize * LEADING;
  const clipped = { text, fontSize, bold, lineHeight: 0.9, maxHeight };
  return text ? clipped : [];
}

function labelAt(
  t: Translate,
  index: number,
  paper: LabelPaper,
  { name, tag, serial }: Asset,
  code: string,
): Content {
  const { down, left, top, width, height, gap } = SHEETS[paper];
  const place = index % (down * ACROSS);
  const side = height - 2 * PADDING;
  return {
    pageBreak: index > 0 && place === 0 ? 'before' : undefined,
    stack: [
      {
        absolutePosition: {
          x: left + (place % ACROSS) * (width + gap) + PADDING,
          y: top + Math.floor(place / ACROSS) * height + PADDING,
        },
        columnGap: PADDING,
        columns: [
          { image: code, width: side },
          {
            width: width - side - 3 * PADDING,
            stack: [
              lines(1, tag, tag.length > 12 ? 10 : 17, true),
              lines(3, name, 11, !tag),
              lines(2, serial && t('Serial\u00a0{{serial}}', { serial }), 8),
            ],
          },
        ],
      },
    ],
  };
}

export async function labelSheets(
  context: CallerContext,
  ids: readonly string[],
  paper: LabelPaper,
): Promise<Download> {
  const { t, settings } = context;
  const found = await selectAssets(context).where(isAnyOf('id', ids)).execute();
  const assets = new Map(found.map((asset) => [asset.id, asset]));
  const content: Content[] = [];
  for (const [index, id] of ids.entries()) {
    const asset = assets.get(id);
    if (!asset) throw invalid({ assetIds: 'One of these assets has not reached the server yet.' });
    const code = qrPicture(settings.PUBLIC_URL + assetHref(id));
    content.push(labelAt(t, index, paper, asset, code));
    await nextTurn();
  }
  return renderPdf({
    language: t.language,
    info: { title: t('Asset labels') },
    pageSize: paper,
    pageMargins: 0,
    content,
  });
}
