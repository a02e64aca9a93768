import type { ImportQuestion } from '@safety/contract';
import type { CalendarDate } from '@safety/domain';
import type { Sentence } from '@safety/language';
import type { Translate } from '../../../core/language';
import type { ImportJob } from '../importer';
import { Rejection } from '../ledger';
import { readDate, type DateOrder, type DateReadings } from '../sheets/dates';
import type { SheetRow } from '../sheets/header-row';
import type { Column } from '../table';

const ORDERS: DateOrder[] = ['day-first', 'month-first'];
const WORDS = {
  'day-first': {
    choice: 'Day first: {{date}}',
    noSuchDay: 'This date does not exist when it is read day-first.',
  },
  'month-first': {
    choice: 'Month first: {{date}}',
    noSuchDay: 'This date does not exist when it is read month-first.',
  },
} as const;

function askOrder(
  t: Translate,
  cell: string,
  text: string,
  readings: DateReadings,
): ImportQuestion {
  return {
    id: 'dateOrder',
    message: t('Does the day or the month come first? {{cell}} has “{{text}}”.', { cell, text }),
    options: ORDERS.map((dateOrder) => ({
      label: t(WORDS[dateOrder].choice, { date: t.date(readings[dateOrder] ?? '') }),
      answer: { dateOrder },
    })),
  };
}

/**
 * A spreadsheet that expects the other order swaps day and month where it can, and leaves the rest as
 * text. Its real dates are then all before the 13th, and its texts all after the 12th.
 */
function likelySwapped(known: Map<string, DateReadings | Sentence>): string[] {
  const real: string[] = [];
  let texts = 0;
  for (const [text, readings] of known) {
    if (typeof readings === 'string') continue;
    const [, month, day] = /^\d{4}-(\d\d)-(\d\d)/.exec(text) ?? [];
    if (day ? day > '12' : ORDERS.every((order) => readings[order])) return [];
    if (!day) texts++;
    else if (day !== month) real.push(text);
  }
  return texts >= 2 && real.length >= 4 ? real : [];
}

export interface Calendar {
  question?: ImportQuestion;
  dateAt: (row: SheetRow, column: Column) => CalendarDate;
}

/**
 * Reads a file's dates. One such as 03/04/2027 follows the others if they can all be read in only
 * one order, and is otherwise a question.
 */
export async function readCalendar(
  { t, table, ledger, choices }: ImportJob,
  columns: readonly Column[],
): Promise<Calendar> {
  const known = new Map<string, DateReadings | Sentence>();
  const proven = new Set<DateOrder>();
  let question: ImportQuestion | undefined;
  await ledger.each(table.grid.rows, ({ cells, number }) => {
    for (const { index, letter } of columns) {
      const text = cells[index];
      if (!text || known.has(text)) continue;
      const readings = readDate(text);
      known.set(text, readings);
      if (typeof readings === 'string') continue;
      const [first, second] = ORDERS.filter((order) => readings[order]);
      if (first && !second) proven.add(first);
      else if (readings['day-first'] !== readings['month-first']) {
        question ??= askOrder(t, `${letter}${number}`, text, readings);
      }
    }
  });

  for (const text of likelySwapped(known)) {
    known.set(text, 'The spreadsheet may have swapped day and month. Write it like 14 March 2027.');
  }

  const order = choices.dateOrder ?? (proven.size === 1 ? [...proven][0] : undefined);
  return {
    question: order ? undefined : question,
    dateAt(row, column) {
      const readings = known.get(row.cells[column.index] ?? '') ?? {};
      if (typeof readings === 'string') throw new Rejection(column, readings);
      const read = order ?? (readings['day-first'] ? 'day-first' : 'month-first');
      if (readings[read]) return readings[read];
      throw new Rejection(column, WORDS[read].noSuchDay);
    },
  };
}
