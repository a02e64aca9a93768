import { setImmediate as letOthersRun } from 'node:timers/promises';
import {
  check,
  MAX_IMPORT_LISTED,
  type ImportChange,
  type ImportField,
  type ImportRemark,
} from '@safety/contract';
import type { z } from 'zod';
import type { Words } from '../../core/language';
import { isLone } from './sheets/asides';
import type { SheetRow } from './sheets/header-row';
import { letterOf } from '../../core/cells';
import type { Column, Table } from './table';

type Place = ImportField | Pick<Column, 'index'>;

/** Leaves one record out of an import. */
export class Rejection extends Error {
  constructor(
    readonly place: Place,
    readonly reason: Words,
  ) {
    // A file may have 200,000 of these, and a stack trace costs more than all else about one.
    const { stackTraceLimit } = Error;
    Error.stackTraceLimit = 0;
    super();
    Error.stackTraceLimit = stackTraceLimit;
  }
}

const SPREADSHEET_ERROR = /^(#(N\/A|NAME\?|(REF|VALUE|NUM|NULL|SPILL|CALC|DIV\/0)!)|#{3,})$/i;
const ROUNDED_CODE = /^\d[.,]\d+E\+\d\d$/i;

/** A cell as the app's own forms would take it. */
export function checked<T>(schema: z.ZodType<T>, text: string, place: Place): T {
  if (SPREADSHEET_ERROR.test(text)) throw new Rejection(place, 'This is a spreadsheet error.');
  if (text.includes('\ufffd')) {
    throw new Rejection(place, 'A letter here cannot be read. Save the file as CSV UTF-8 or XLSX.');
  }
  if (ROUNDED_CODE.test(text)) {
    throw new Rejection(place, 'The spreadsheet has rounded this. Enter it again as text.');
  }
  const { value, problems } = check(schema, text);
  if (!problems) return value;
  const [problem = 'This is required.'] = Object.values(problems);
  throw new Rejection(place, problem);
}

/** A record's values in words, by their label. */
export type Described = Record<string, string>;

const BUSY_FOR_MS = 10;
const byRow = (a: { row: number }, b: { row: number }): number => a.row - b.row;

/** What becomes of each row. */
export class Ledger {
  readonly counts = { created: 0, updated: 0, unchanged: 0, rejectedCount: 0 };
  readonly reasons = new Map<SheetRow, string>();
  private readonly rejected: ImportRemark[] = [];
  private readonly notes: ImportRemark[] = [];
  private readonly changes: ImportChange[] = [];
  private restedAt = performance.now();

  constructor(private readonly table: Table) {}

  /** Goes through many items, and lets the server answer other requests meanwhile. */
  async each<T>(items: readonly T[], work: (item: T) => unknown): Promise<void> {
    for (const item of items) {
      work(item);
      if (performance.now() - this.restedAt < BUSY_FOR_MS) continue;
      await letOthersRun();
      this.restedAt = performance.now();
    }
  }

  /** Undefined if the work is rejected. */
  attempt<T>(row: SheetRow, work: () => T): T | undefined {
    try {
      if (row.cells.length <= this.table.grid.span) return work();
      const reason =
        'This row has more cells than there are headings, so its columns have slipped.';
      throw new Rejection({ index: row.cells.length - 1 }, reason);
    } catch (error) {
      if (!(error instanceof Rejection)) throw error;
      const remark = this.remark(row, error.place, error.reason);
      if (this.counts.rejectedCount++ < MAX_IMPORT_LISTED) this.rejected.push(remark);
      const earlier = this.reasons.get(row);
      this.reasons.set(row, `${earlier ? `${earlier} ` : ''}${remark.column}: ${remark.reason}`);
      return undefined;
    }
  }

  note(row: SheetRow, place: Place, reason: Words): void {
    if (this.notes.length < MAX_IMPORT_LISTED) this.notes.push(this.remark(row, place, reason));
  }

  /** Counts a record, and answers whether it has to be stored. */
  record(row: SheetRow, title: string, before: Described | undefined, after: Described): boolean {
    const labels = Object.keys(after).filter((label) => after[label] !== (before?.[label] ?? ''));
    const outcome = !before ? 'created' : labels.length > 0 ? 'updated' : 'unchanged';
    if (!before && this.table.columns.length > 2 && isLone(row)) {
      const reason = 'The row has nothing else. Check that this is not a heading or a note.';
      this.note(row, { index: row.cells.length - 1 }, reason);
    }
    if (this.counts[outcome]++ < MAX_IMPORT_LISTED) {
      const values = labels.map((label) => ({
        label,
        from: before && (before[label] ?? ''),
        to: after[label] ?? '',
      }));
      this.changes.push({ row: row.number, outcome, title, values });
    }
    return outcome !== 'unchanged';
  }

  lists(): { rejected: ImportRemark[]; notes: ImportRemark[]; changes: ImportChange[] } {
    const { rejected, notes, changes } = this;
    return {
      rejected: rejected.sort(byRow),
      notes: notes.sort(byRow),
      changes: changes.sort(byRow),
    };
  }

  private remark(row: SheetRow, place: Place, reason: Words): ImportRemark {
    const { number, cells } = row;
    const text = (field: ImportField): string => this.table.text(row, field).slice(0, 100);
    const { index = 0 } = (typeof place === 'string' ? this.table.column(place) : place) ?? {};
    return {
      row: number,
      name:
        text('asset') ||
        text('tag') ||
        text('person') ||
        `${text('firstName')} ${text('lastName')}`.trim(),
      cell: `${letterOf(index)}${number}`,
      column: this.table.columns[index]?.heading || letterOf(index),
      value: cells[index]?.slice(0, 200) ?? '',
      reason: this.table.t(reason),
    };
  }
}
