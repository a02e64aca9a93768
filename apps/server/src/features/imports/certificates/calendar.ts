import type { ImportQuestion } from '@safety/contract';
import type { CalendarDate } from '@safety/domain';
import type { Sentence } from '@safety/language';
import type { Translate } from '../../../core/language';
import type { ImportJob } from '../importer';
import { Rejection } from '../ledger';
import {
  NOT_A_DATE,
  readDate,
  WHOLE_YEAR,
  type DateOrder,
  type DateReadings,
} from '../sheets/dates';
import type { SheetRow } from '../sheets/header-row';
import type { Column } from '../table';

const ORDERS: DateOrder[] = ['day-first', 'month-first', 'year-first'];
const WORDS = {
  'day-first': {
    choice: 'Day first: {{date}}',
    noSuchDay: 'This date does not exist when it is read day-first.',
  },
  'month-first': {
    choice: 'Month first: {{date}}',
    noSuchDay: 'This date does not exist when it is read month-first.',
  },
  'year-first': {
    choice: 'Year first: {{date}}',
    noSuchDay: 'This date does not exist when it is read year-first.',
  },
} as const;

const ordersOf = (readings: DateReadings): DateOrder[] => ORDERS.filter((order) => readings[order]);

/** The question goes by the cell that leaves most open, so that the right answer is on offer. */
function doubtOf(readings: DateReadings = {}): number {
  const days = ordersOf(readings).map((order) => readings[order]);
  return new Set(days).size > 1 ? days.length + (readings['year-first'] ? 1 : 0) : 0;
}

interface Example {
  cell: string;
  text: string;
  readings: DateReadings;
}

function askOrder(t: Translate, { cell, text, readings }: Example): ImportQuestion {
  return {
    id: 'dateOrder',
    message: t('What comes first in the dates? {{cell}} has “{{text}}”.', { cell, text }),
    options: ordersOf(readings).map((dateOrder) => ({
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
    if (day ? day > '12' : readings['day-first'] && readings['month-first']) return [];
    if (!day) texts++;
    else if (day !== month) real.push(text);
  }
  return texts >= 2 && real.length >= 4 ? real : [];
}

export interface Calendar {
  question?: ImportQuestion;
  /** `advice` is the reason given for a cell that is no date at all. */
  dateAt: (row: SheetRow, column: Column, advice?: Sentence) => CalendarDate;
}

/**
 * Reads a file's dates. One such as 03/04/2027 follows the others if they can all be read in only
 * one order, and is otherwise a question. Only the admin can say that 27/03/14 is day-first or
 * year-first: the one cell that seems to settle it may be a slip, such as 31/04/27.
 */
export async function readCalendar(
  { t, table, ledger, choices }: ImportJob,
  columns: readonly Column[],
): Promise<Calendar> {
  const known = new Map<string, DateReadings | Sentence>();
  const proven = new Set<DateOrder>();
  let example: Example | undefined;
  await ledger.each(table.grid.rows, ({ cells, number }) => {
    for (const { index, letter } of columns) {
      const text = cells[index];
      if (!text || known.has(text)) continue;
      const readings = readDate(text);
      known.set(text, readings);
      if (typeof readings === 'string') continue;
      const [first, second] = ordersOf(readings).filter((order) => order !== 'year-first');
      if (first && !second) proven.add(first);
      if (doubtOf(readings) > doubtOf(example?.readings)) {
        example = { cell: `${letter}${number}`, text, readings };
      }
    }
  });

  for (const text of likelySwapped(known)) {
    known.set(text, 'The spreadsheet may have swapped day and month. Write it like 14 March 2027.');
  }

  const [shown] = proven.size === 1 ? proven : [];
  const mayBeYearFirst = shown === 'day-first' && example?.readings['year-first'];
  const order = choices.dateOrder ?? (mayBeYearFirst ? undefined : shown);
  return {
    question: order ? undefined : example && askOrder(t, example),
    dateAt(row, column, advice = NOT_A_DATE) {
      const readings = known.get(row.cells[column.index] ?? '') ?? {};
      if (readings === NOT_A_DATE) throw new Rejection(column, advice);
      if (typeof readings === 'string') throw new Rejection(column, readings);
      const read = order ?? (readings['day-first'] ? 'day-first' : 'month-first');
      if (readings[read]) return readings[read];
      const [possible] = ordersOf(readings);
      throw new Rejection(column, possible === 'year-first' ? WHOLE_YEAR : WORDS[read].noSuchDay);
    },
  };
}
