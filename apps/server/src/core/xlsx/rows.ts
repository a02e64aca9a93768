import { DAY } from '@safety/domain';
import { letterOf, type Cell } from '../cells';
import type { Translate } from '../language';
import { STYLE } from './parts';

const MAX_CHARACTERS = 32_767;
/** Excel's day number for 1970-01-01, and the first that it counts rightly: 1 March 1900. */
const [UNIX_EPOCH, FIRST_DAY] = [25_569, 61];

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
/** XML cannot hold a control character, so it is written `_x0001_`, and text that looks so is escaped too. */
const SPECIAL = /[&<>]|[^\t\n -\ufffd]|_(?=x[\da-fA-F]{4})/g;

const escape = (character: string): string =>
  ENTITIES[character] ??
  `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;

function fitted(cell: Cell, t: Translate): Cell {
  if (typeof cell !== 'string' || cell.length <= MAX_CHARACTERS) return cell;
  const note = t('… (too long for a cell: the CSV export has all of it)');
  return cell.slice(0, MAX_CHARACTERS - note.length) + note;
}

function textCell(place: string, text: string, style?: number): string {
  style ??= text.includes('\n') ? STYLE.lines : STYLE.text;
  return `<c r="${place}" s="${style}" t="inlineStr"><is><t xml:space="preserve">${text.replace(SPECIAL, escape)}</t></is></c>`;
}

function cellXml(place: string, cell: Cell, textStyle?: number): string {
  if (typeof cell === 'number') return `<c r="${place}" s="${STYLE.number}"><v>${cell}</v></c>`;
  if (!cell) return '';
  if (typeof cell === 'string') return textCell(place, cell, textStyle);
  const [day, time] = cell.date.split(' ');
  const serial = Date.parse(`${day}T${time ?? '00:00'}Z`) / DAY + UNIX_EPOCH;
  return serial >= FIRST_DAY
    ? `<c r="${place}" s="${time ? STYLE.time : STYLE.day}"><v>${serial}</v></c>`
    : textCell(place, cell.date);
}

/** Row 1 has the headings. */
export function rowXml(cells: readonly Cell[], number: number, t: Translate): string {
  const style = number === 1 ? STYLE.heading : undefined;
  const xml = cells.map((cell, at) => cellXml(letterOf(at) + number, fitted(cell, t), style));
  return `<row r="${number}">${xml.join('')}</row>`;
}

/** Goes by the headings and the first rows. A date in too narrow a column would show as ####. */
export function widthsOf(rows: readonly (readonly Cell[])[]): number[] {
  const lengthOf = (cell: Cell): number =>
    String((typeof cell === 'object' ? cell?.date : cell) ?? '').length;
  return (rows[0] ?? []).map((_, at) =>
    Math.min(60, 2 + Math.max(18, ...rows.slice(0, 100).map((row) => lengthOf(row[at])))),
  );
}
