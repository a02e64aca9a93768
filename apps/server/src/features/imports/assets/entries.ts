import { assetFieldSchema, label, type ImportField } from '@safety/contract';
import { OWN_FIELD } from '../../../core/cells';
import type { ImportJob } from '../importer';
import { checked, Rejection } from '../ledger';
import { nameKey } from '../names';
import { Roster, valueIn, whoField, whoIn } from '../roster';
import type { SheetRow } from '../sheets/header-row';
import { markOn } from '../sheets/headings';
import { isOutOfUse } from '../sheets/words';
import type { Column } from '../table';

/** What a row says of one asset. An empty text says nothing. */
export interface Entry {
  row: SheetRow;
  recordId: string;
  name: string;
  tag: string;
  serial: string;
  parent: string;
  parentRecordId: string;
  assignedUserId: string | undefined;
  fields: [name: string, value: string][];
}

/** The field that keeps the name of a holder who is not one of the organization's people. */
export const UNKNOWN_HOLDER = 'Last known holder';

/** Two columns of one heading become two fields. */
function namedFields(columns: Column[]): [string, Column][] {
  const extras = columns.filter(({ field }) => field === 'extra');
  const exported = columns.some(({ field }) => field === 'assetId');
  const keyOf = ({ heading }: Column): string => (exported ? heading : heading.toLowerCase());
  return extras.map((column) => {
    const mark = exported && markOn(column.heading, OWN_FIELD);
    const heading = mark ? column.heading.slice(0, -mark.length).trim() : column.heading;
    const first = extras.find((other) => keyOf(other) === keyOf(column));
    const usable = heading && first === column && heading !== '__proto__';
    return [usable ? heading : `${heading} (${column.letter})`.trim(), column];
  });
}

export async function readEntries(
  { t, table, ledger }: ImportJob,
  roster: Roster,
): Promise<Entry[]> {
  const extras = namedFields(table.columns);

  function entryIn(row: SheetRow): Entry {
    const text = (field: ImportField): string => {
      const cell = valueIn(table, row, field);
      return cell && checked(label, cell, field);
    };
    const fields = extras
      .filter(([, { index }]) => row.cells[index])
      .map(([name, column]): [string, string] => [
        checked(label, name, column),
        checked(assetFieldSchema.shape.value, row.cells[column.index] ?? '', column),
      ]);
    const entry = {
      row,
      recordId: text('assetId').toLowerCase(),
      name: text('asset'),
      tag: text('tag'),
      serial: text('serial'),
      parent: text('parent'),
      parentRecordId: text('parentId').toLowerCase(),
      fields,
    };
    if (!entry.name && !entry.tag) {
      throw new Rejection(table.column('asset') ?? 'tag', 'Give the asset a name or a tag.');
    }
    const [, status] = extras.find(([, { index }]) => isOutOfUse(row.cells[index] ?? '')) ?? [];
    if (status) {
      const reason =
        'This is kept only as a field. Take the asset out of service, or retire it, on its page.';
      ledger.note(row, status, reason);
    }
    const [who, named] = [whoIn(table, row), whoField(table, row)];
    let holder = named && roster.find(who);
    // Someone who types another holder into an export is unlikely to mend the id beside it.
    if (who.id && holder && nameKey(holder.name) !== nameKey(who.name)) {
      holder = roster.byNameAlone(who) ?? holder;
    }
    if (named && !holder) {
      const { name, email, employeeNumber } = who;
      fields.push([t(UNKNOWN_HOLDER), checked(label, name || email || employeeNumber, named)]);
      ledger.note(row, named, 'There is no such person, so this is kept as a field of the asset.');
    }
    return { assignedUserId: holder?.id, ...entry };
  }

  const entries: Entry[] = [];
  await ledger.each(table.grid.rows, (row) =>
    ledger.attempt(row, () => entries.push(entryIn(row))),
  );
  return entries;
}
