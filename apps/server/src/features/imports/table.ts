import {
  IMPORT_FIELDS,
  REPEATABLE_IMPORT_FIELDS,
  type ImportChoices,
  type ImportField,
  type ImportKind,
} from '@safety/contract';
import { phrase, type Sentence } from '@safety/language';
import { letterOf, NOT_IMPORTED, OWN_FIELD } from '../../core/cells';
import { invalid } from '../../core/http/refusals';
import type { Translate } from '../../core/language';
import type { Grid } from './find-table';
import { OpenQuestions } from './question';
import type { SheetRow } from './sheets/header-row';
import { markOn, recognise } from './sheets/headings';
import { BadFile } from './sheets/bad-file';
import { contradictsHeading } from './sheets/words';

export interface Column {
  index: number;
  letter: string;
  heading: string;
  field: ImportField;
  /** The admin or the heading has had the last word on what it holds. */
  fixed: boolean;
}

const SAMPLED_CELLS = 500;
const HOLDER_DETAILS: ImportField[] = ['email', 'employeeNumber', 'firstName', 'lastName'];

/** A sheet's rows, with what each column holds. */
export class Table {
  readonly columns: Column[];
  private readonly samples = new Map<number, string[]>();

  constructor(
    kind: ImportKind,
    readonly grid: Grid,
    /** For what is asked and said about it. */
    readonly t: Translate,
    chosen: ImportChoices['columns'] = {},
  ) {
    const assetExport = grid.headings.some((one) => recognise(kind, one)?.field === 'assetId');
    const width = grid.rows.reduce((most, { cells }) => Math.max(most, cells.length), 0);
    const length = Math.max(grid.headings.length, Math.min(width, grid.span));
    this.columns = Array.from({ length }, (_, index) => {
      const heading = (grid.headings[index] ?? '').replace(/\s+/g, ' ');
      const skipped = markOn(heading, NOT_IMPORTED) !== undefined;
      const field = kind === 'assets' && heading && !skipped ? 'extra' : 'ignored';
      const fixed = skipped || (assetExport && markOn(heading, OWN_FIELD) !== undefined);
      return { index, letter: letterOf(index), heading, field, fixed };
    });

    for (const [letter, field] of Object.entries(chosen)) {
      const column = this.columns.find((candidate) => candidate.letter === letter);
      const refuse = (problem: Sentence): Error => invalid({ [`columns.${letter}`]: problem });
      if (!column) throw refuse('The file has no such column.');
      if (!IMPORT_FIELDS[kind].some((known) => known === field)) {
        throw refuse('This is not a field of this kind of record.');
      }
      if (!REPEATABLE_IMPORT_FIELDS.includes(field) && this.column(field)) {
        throw refuse('Another column has been given this field.');
      }
      Object.assign(column, { field, fixed: true });
    }

    const named = this.open().flatMap((column) => {
      const found = recognise(kind, column.heading);
      // "Employee" heads numbers as often as names.
      const numbers = found?.field === 'person' && /\d{2}|^\d+$/.test(this.sample(column)[0] ?? '');
      if (numbers && !assetExport && !/name|nom/i.test(column.heading)) {
        return { column, field: 'employeeNumber' as const, rank: Infinity };
      }
      const holds = found && !contradictsHeading(found.field, column.heading, this.sample(column));
      return holds ? { column, ...found } : [];
    });
    // An export's own columns come first. A later "Serial" or "E-mail" is a field of the assets.
    const bestFirst = assetExport
      ? named.filter(({ field }) => !HOLDER_DETAILS.includes(field))
      : named.sort((a, b) => a.rank - b.rank);
    for (const { column, field } of bestFirst) {
      if (!this.column(field)) column.field = field;
    }
  }

  /** The column of the first of these fields that has one. */
  column(...fields: ImportField[]): Column | undefined {
    for (const field of fields) {
      for (const column of this.columns) if (column.field === field) return column;
    }
    return undefined;
  }

  /** The columns that may still be given a field. */
  open(): Column[] {
    return this.columns.filter(
      ({ field, fixed }) => !fixed && REPEATABLE_IMPORT_FIELDS.includes(field),
    );
  }

  text({ cells }: SheetRow, field: ImportField): string {
    const column = this.column(field);
    return (column && cells[column.index]) ?? '';
  }

  /** Such a row is one record of its own, and means what it says: "Total" and "N/A" are not guessed at. */
  isExported(row: SheetRow): boolean {
    return Boolean(this.text(row, 'assetId') || this.text(row, 'personId'));
  }

  /** Some of a column's cells that are not empty. */
  sample({ index }: Column): string[] {
    let sample = this.samples.get(index);
    if (sample) return sample;
    this.samples.set(index, (sample = []));
    // A report that is sorted by status may have no date in its first thousands of rows.
    for (const { cells } of this.grid.rows) {
      if (cells[index] && sample.push(cells[index]) === SAMPLED_CELLS) break;
    }
    return sample;
  }

  /** Asks which column holds a field that no heading names. */
  askFor(field: ImportField, contents: Sentence, orNone?: Sentence): never {
    const [open, what] = [this.open(), this.t(contents)];
    if (open.length === 0) {
      throw new BadFile(phrase('The file has no column for {{what}}.', { what }));
    }
    const options = open.map((column) => ({
      label: `${column.letter}: ${column.heading || (this.sample(column)[0] ?? '')}`,
      answer: { columns: { [column.letter]: field } },
    }));
    const none = Object.fromEntries(open.map(({ letter }) => [letter, 'ignored'] as const));
    if (orNone) options.push({ label: this.t(orNone), answer: { columns: none } });
    const message = this.t('Which column has {{what}}?', { what });
    throw new OpenQuestions({ id: 'columns', message, options });
  }
}
