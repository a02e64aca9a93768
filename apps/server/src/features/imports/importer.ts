import type { ImportChoices } from '@safety/contract';
import type { CalendarDate } from '@safety/domain';
import type { OrgContext } from '../../core/context';
import type { Translate } from '../../core/language';
import type { Ledger } from './ledger';
import type { Table } from './table';

export interface ImportJob {
  context: OrgContext;
  t: Translate;
  table: Table;
  ledger: Ledger;
  choices: ImportChoices;
  today: CalendarDate;
  /** Stores many records a few thousand at a time, and reports the progress. */
  inBatches: <T>(records: T[], store: (batch: T[]) => Promise<unknown>) => Promise<void>;
}

/** What is particular to one kind of record. */
export interface Importer {
  /** A file to fill in. */
  sample(t: Translate): string[][];
  /** Settles what the headings alone leave open about the columns, or asks. */
  arrange(table: Table, choices: ImportChoices): void;
  /** Keeps what `plan` reads from changing until the transaction ends. */
  lock(context: OrgContext): Promise<void>;
  /** Enters every row in the ledger without writing, and answers a function that stores the changes. */
  plan(job: ImportJob): Promise<() => Promise<void>>;
}
