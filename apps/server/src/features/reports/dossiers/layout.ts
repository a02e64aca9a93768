// Every column has a fixed width: pdfmake lets a flexible one grow off the page around a long word.
import type { Sentence } from '@safety/language';
import type { Content, TableCell } from 'pdfmake/interfaces';
import type { Translate } from '../../../core/language';
import { CELL_PADDING, INK } from '../../../core/pdf/look';
import { heightAtMost } from './height';

export type Tone = 'valid' | 'warning' | 'danger' | 'muted';

export const MARGIN = 40;
const WIDTH = 595 - 2 * MARGIN;
/** What a page has room for, less the padding of a heading and a row. */
const HEIGHT = 720;
const STRIPE = 5;

export const strong = (text: string, tone?: Tone): Content => ({
  text,
  bold: true,
  color: INK[tone ?? 'text'],
});

export const muted = (text: string): Content => ({ text, color: INK.muted });

/** A lesser line under another. Nothing if it has no words. */
export const aside = (text: string | null | undefined | false): Content =>
  text ? { text, color: INK.muted, fontSize: 8.5 } : [];

/** For dates and times, never for what a person wrote. */
export const stamp = (text: string): Content => ({
  text,
  font: 'Mono',
  fontSize: 8.5,
  marginTop: 1,
});

const caption = (text: string, color = INK.muted): Content => ({
  text: text.toUpperCase(),
  font: 'Mono',
  fontSize: 7.5,
  color,
});

export function heading(text: string, level: 1 | 2 = 1): Content {
  const [fontSize, marginTop] = level === 1 ? [13, 18] : [10.5, 12];
  return {
    text,
    fontSize,
    marginTop,
    marginBottom: 4,
    bold: true,
    color: INK.navy,
    headlineLevel: level,
  };
}

/**
 * Ruled rows, in columns as wide as their weights. pdfmake drops what it cannot fit of a repeated
 * heading or an unbreakable row, so it is asked for those only where they are sure to fit.
 */
export function grid(weights: number[], rows: Content[][], headings?: Content[]): Content {
  if (rows.length === 0) return [];
  const total = weights.reduce((sum, weight) => sum + weight);
  const widths = weights.map((weight) => (WIDTH * weight) / total - 2 * CELL_PADDING);
  const fits = (row: Content[], height: number): boolean =>
    widths.every((width, column) => heightAtMost(row[column], width) <= height);
  const head = headings ? [headings.map((cell) => ({ stack: [cell], fillColor: INK.page }))] : [];
  return {
    layout: 'ruled',
    table: {
      widths,
      body: [...head, ...rows],
      headerRows: headings && fits(headings, 0.25 * HEIGHT) ? 1 : 0,
      // Keeps a signature on the page that has its signer.
      dontBreakRows: fits(headings ?? [], HEIGHT) && rows.every((row) => fits(row, 0.75 * HEIGHT)),
    },
  };
}

export function table(
  t: Translate,
  headings: Sentence[],
  weights: number[],
  rows: Content[][],
  empty: Sentence = 'None on record.',
): Content {
  if (rows.length === 0) return muted(t(empty));
  const captions = headings.map((name) => caption(t(name)));
  return grid(weights, rows, captions);
}

export type Fact = [label: Sentence, value: Content | null | undefined];

/** Labelled values, three abreast. Those without a value are left out. */
export function facts(t: Translate, all: Fact[]): Content {
  const cells = all.flatMap(([label, value]) =>
    value ? [{ stack: [caption(t(label)), value], width: (WIDTH - 24) / 3 }] : [],
  );
  return Array.from({ length: Math.ceil(cells.length / 3) }, (_, row) => ({
    columns: cells.slice(3 * row, 3 * row + 3),
    columnGap: 12,
    marginTop: 10,
  }));
}

function striped(stripe: string, fillColor: string, padding: number, stack: Content[]): Content {
  const body: TableCell[][] = [
    [
      { text: '', fillColor: stripe },
      { stack, fillColor, margin: [12, padding] },
    ],
  ];
  return { table: { widths: [STRIPE, WIDTH - STRIPE], body }, layout: 'flush' };
}

/** The inspection tag: a band of colour, and words that say the same. */
export const tag = (tone: Tone, title: string, ...more: Content[]): Content => ({
  stack: [striped(INK[tone], INK.page, 7, [strong(title, tone), ...more])],
  marginTop: 12,
});

export const masthead = (kind: string, title: string, organization: string): Content =>
  striped(INK.signal, INK.navy, 13, [
    caption(kind, INK.signal),
    { text: title, fontSize: 18, bold: true, color: 'white' },
    { text: organization, color: 'white' },
  ]);
