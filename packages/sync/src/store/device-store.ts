import { createStore } from 'tinybase/store';
import { z } from 'zod';
import { serialQueue } from '../serial-queue';
import {
  OWN,
  ownCollection,
  parseJson,
  put,
  remove,
  type Change,
  type Collection,
  type Identified,
} from './collection';
import type { Disk, DiskChange, Peers, RowKey } from './disk';

/** Raise it, and convert older stores in `open`, when the layout of stored rows changes. */
const FORMAT = 1;
const format = ownCollection('format', z.object({ id: z.string(), version: z.int() }));

/** Rows of the person's own work that could not be read. They are kept, never thrown away. */
export const setAside = ownCollection(
  'setAside',
  z.object({ id: z.string(), json: z.string(), acknowledged: z.boolean() }),
);

/** The disk refused a write, so nothing has changed. */
export class NotSaved extends Error {
  constructor(cause: unknown) {
    super('The device could not save.', { cause });
  }
}

/** Ways into a table that parse only the rows asked for. */
export interface Lookup<Row> {
  all: () => readonly Row[];
  get: (id: string) => Row | undefined;
  /** The rows that have this record's id anywhere in them. */
  mentioning: (id: string) => Row[];
}

interface View {
  parsed: Map<string, Identified | undefined>;
  rows?: readonly Identified[];
  lookup?: Lookup<Identified>;
}

/**
 * One account's data. Screens read it from TinyBase, in memory, and a change gets there only after
 * the disk has confirmed it. A table is read from disk when it is first asked for.
 */
export class DeviceStore {
  private readonly memory = createStore();
  private readonly views = new Map<string, View>();
  private readonly inspected = new Set<string>();
  private readonly stopListening: () => void;
  private readonly queue = serialQueue();
  private batch?: { changes: Change[]; written: Promise<void> };
  private closed = false;

  private constructor(
    private readonly disk: Disk,
    private readonly peers: Peers,
  ) {
    this.stopListening = peers.listen((changed) => {
      this.inTurn(() => this.reread(changed)).catch(() => undefined);
    });
  }

  static async open(disk: Disk, peers: Peers): Promise<DeviceStore> {
    const store = new DeviceStore(disk, peers);
    const [stored] = await store.read(format);
    if (!stored) await store.write([put(format, { id: 'format', version: FORMAT })]);
    else if (stored.version > FORMAT)
      throw new Error('This data needs a newer version of the app.');
    return store;
  }

  isLoaded({ table }: Collection): boolean {
    return this.views.has(table);
  }

  async load(collection: Collection): Promise<void> {
    const { table } = collection;
    if (!this.views.has(table)) await this.inTurn(() => this.loadTable(table));
    if (table.startsWith(OWN) && !this.inspected.has(table)) {
      this.inspected.add(table);
      await this.setAsideUnreadable(collection);
    }
  }

  async read<Row extends Identified>(collection: Collection<Row>): Promise<readonly Row[]> {
    await this.load(collection);
    return this.rows(collection) ?? [];
  }

  /** The same array until the table changes; undefined until it is loaded. */
  rows<Row extends Identified>(collection: Collection<Row>): readonly Row[] | undefined {
    const view = this.views.get(collection.table);
    if (!view) return undefined;
    view.rows ??= this.getEach(collection, this.memory.getRowIds(collection.table));
    return view.rows as readonly Row[];
  }

  /** The same object until the table changes; undefined until it is loaded. */
  lookup<Row extends Identified>(collection: Collection<Row>): Lookup<Row> | undefined {
    const { table } = collection;
    const view = this.views.get(table);
    if (!view) return undefined;
    view.lookup ??= {
      all: () => this.rows(collection) ?? [],
      get: (id) => this.get(collection, id),
      mentioning: (other) =>
        this.getEach(
          collection,
          this.memory.getRowIds(table).filter((id) => this.json({ table, id })?.includes(other)),
        ),
    };
    return view.lookup as Lookup<Row>;
  }

  /** A row of a table that is loaded. */
  get<Row extends Identified>({ table, schema }: Collection<Row>, id: string): Row | undefined {
    const parsed = this.views.get(table)?.parsed;
    if (parsed && !parsed.has(id)) {
      const json = this.json({ table, id });
      if (json !== undefined) parsed.set(id, schema.safeParse(parseJson(json)).data);
    }
    return parsed?.get(id) as Row | undefined;
  }

  subscribe({ table }: Collection, listener: () => void): () => void {
    const id = this.memory.addTableListener(table, listener);
    return () => void this.memory.delListener(id);
  }

  /**
   * Makes all of the changes or none, and throws NotSaved for none. Writes that arrive while the
   * disk is busy share its next transaction.
   */
  write(changes: readonly Change[]): Promise<void> {
    if (!this.batch || this.closed) {
      const collected: Change[] = [];
      const written = this.inTurn(() => {
        this.batch = undefined;
        return this.commit(collected);
      }).catch((cause: unknown) => {
        throw new NotSaved(cause);
      });
      this.batch = { changes: collected, written };
    }
    for (const change of changes) this.batch.changes.push(change);
    return this.batch.written;
  }

  /** Catches up with what another tab has written and not yet announced: every row, or those of `ids`. */
  refresh({ table }: Collection, ids?: readonly string[]): Promise<void> {
    return this.inTurn(async () => {
      this.replace(table, ids ?? this.memory.getRowIds(table), await this.disk.read(table, ids));
    });
  }

  /** Every stored row of the tables whose names start with `prefix`, straight from the disk. */
  scan(prefix: string): Promise<(RowKey & { json: string })[]> {
    return this.inTurn(async () => {
      const tables = (await this.disk.tables()).filter((table) => table.startsWith(prefix));
      const rows = tables.map(async (table) =>
        (await this.disk.read(table)).map((row) => ({ ...row, table })),
      );
      return (await Promise.all(rows)).flat();
    });
  }

  /** Nothing is written afterwards, so an answer that arrives late cannot undo the clearing. */
  close(keep: 'everything' | 'own work'): Promise<void> {
    this.stopListening();
    const closing = this.inTurn(async () => {
      for (const table of keep === 'own work' ? await this.disk.tables() : []) {
        if (!table.startsWith(OWN)) await this.disk.dropTable(table);
      }
      await this.disk.close();
    });
    this.closed = true;
    return closing;
  }

  private inTurn<T>(work: () => Promise<T>): Promise<T> {
    if (this.closed) return Promise.reject(new Error('The store is closed.'));
    return this.queue(work);
  }

  private getEach<Row extends Identified>(collection: Collection<Row>, ids: string[]): Row[] {
    return ids.map((id) => this.get(collection, id)).filter((row) => row !== undefined);
  }

  private json({ table, id }: RowKey): string | undefined {
    return this.memory.getCell(table, id, 'json') as string | undefined;
  }

  private async loadTable(table: string): Promise<void> {
    if (this.views.has(table)) return;
    const rows = await this.disk.read(table);
    this.views.set(table, { parsed: new Map() });
    this.replace(table, [], rows);
  }

  private async reread(keys: readonly RowKey[]): Promise<void> {
    for (const table of this.views.keys()) {
      const ids = keys.filter((key) => key.table === table).map((key) => key.id);
      if (ids.length > 0) this.replace(table, ids, await this.disk.read(table, ids));
    }
  }

  private async commit(changes: readonly Change[]): Promise<void> {
    const latest = new Map<string, DiskChange>();
    for (const { onlyIf, ...change } of changes) {
      const key = `${change.table} ${change.id}`;
      if (onlyIf) {
        await this.loadTable(change.table);
        const stored = latest.has(key) ? latest.get(key)?.json : this.json(change);
        if (!onlyIf(stored ?? undefined)) continue;
      }
      latest.set(key, change);
    }
    const accepted = [...latest.values()];
    if (accepted.length === 0) return;
    await this.disk.write(accepted);
    this.apply(accepted);
    this.peers.announce(accepted.map(({ table, id }) => ({ table, id })));
  }

  /** Of the rows named by `ids`, only those `found` on the disk still exist. */
  private replace(
    table: string,
    ids: readonly string[],
    found: { id: string; json: string }[],
  ): void {
    const rows = new Map<string, string | null>(ids.map((id) => [id, null]));
    for (const { id, json } of found) rows.set(id, json);
    this.apply([...rows].map(([id, json]) => ({ table, id, json })));
  }

  private apply(changes: readonly DiskChange[]): void {
    this.memory.transaction(() => {
      for (const { table, id, json } of changes) {
        const view = this.views.get(table);
        if (!view || json === (this.json({ table, id }) ?? null)) continue;
        view.rows = undefined;
        view.lookup = undefined;
        view.parsed.delete(id);
        if (json === null) this.memory.delRow(table, id);
        else this.memory.setCell(table, id, 'json', json);
      }
    });
  }

  private async setAsideUnreadable(collection: Collection): Promise<void> {
    const { table } = collection;
    const moves = this.memory
      .getRowIds(table)
      .filter((id) => collection !== setAside && !this.get(collection, id))
      .flatMap((id) => [
        put(setAside, {
          id: `${table}/${id}`,
          json: this.json({ table, id }) ?? '',
          acknowledged: false,
        }),
        remove(collection, id),
      ]);
    // On a full disk the rows stay where they are, unread, and the app still opens.
    if (moves.length > 0) await this.write(moves).catch(() => undefined);
  }
}
