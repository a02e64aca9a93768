export interface RowKey {
  table: string;
  id: string;
}

export interface DiskChange extends RowKey {
  /** Null removes the row. */
  json: string | null;
}

/** One account's durable rows: SQLite on a phone, IndexedDB in a browser. */
export interface Disk {
  /** The table's rows, or only those of `ids` that exist. */
  read(table: string, ids?: readonly string[]): Promise<{ id: string; json: string }[]>;
  /** One transaction. Resolves only once it would survive a power cut. */
  write(changes: readonly DiskChange[]): Promise<void>;
  tables(): Promise<string[]>;
  dropTable(table: string): Promise<void>;
  close(): Promise<void>;
}

/** The other browser tabs that have the same disk open. */
export interface Peers {
  announce(changed: readonly RowKey[]): void;
  /** Returns a function that stops listening. */
  listen(onChanged: (changed: readonly RowKey[]) => void): () => void;
  /** Runs `work` while no other tab runs work of the same name. */
  exclusively<T>(name: string, work: () => Promise<T>): Promise<T>;
}

/** For a phone, where the app and its background task share one JavaScript runtime. */
export const alone: Peers = {
  announce: () => undefined,
  listen: () => () => undefined,
  exclusively: (_, work) => work(),
};
