import { NoConnection } from '@safety/contract';
import { alone, Sync } from '@safety/sync';
import { onTestFinished } from 'vitest';

/** Rows and bytes that outlast a restart of the app. */
export function createStorage() {
  return {
    tables: new Map<string, Map<string, string>>(),
    files: new Map<string, Uint8Array>(),
    full: false,
  };
}

function diskOn(storage, isAlive) {
  const rowsOf = (table) => storage.tables.get(table) ?? new Map();
  return {
    read: async (table, ids = [...rowsOf(table).keys()]) =>
      ids.filter((id) => rowsOf(table).has(id)).map((id) => ({ id, json: rowsOf(table).get(id) })),
    async write(changes) {
      await new Promise(setImmediate);
      if (storage.full || !isAlive()) throw new Error('The disk is full.');
      for (const { table, id, json } of changes) {
        storage.tables.set(table, rowsOf(table));
        if (json === null) rowsOf(table).delete(id);
        else rowsOf(table).set(id, json);
      }
    },
    tables: async () => [...storage.tables.keys()],
    dropTable: async (table) => void storage.tables.delete(table),
    close: async () => undefined,
  };
}

function shelfOn({ files }, send) {
  const request = (url, init) =>
    send(url, init).catch((cause) => {
      throw new NoConnection(cause);
    });
  return {
    add: async (key, bytes) => files.set(key, bytes) && bytes.length,
    has: async (key) => files.has(key),
    remove: async (key) => void files.delete(key),
    async upload(key, { url, headers, signal }) {
      const response = await request(url, { method: 'PUT', headers, signal, body: files.get(key) });
      return { status: response.status, body: await response.text() };
    },
    async download({ key, size }, { url, headers, signal }) {
      const response = await request(url, { method: 'GET', headers, signal });
      const bytes = new Uint8Array(await response.arrayBuffer());
      if (bytes.length !== size) throw new NoConnection();
      files.set(key, bytes);
    },
  };
}

/** What a network can do to a request. Assign one to a device's `network`. */
export const networks = {
  good: (url, init) => fetch(url, init),
  down: async () => Promise.reject(new TypeError('Network request failed')),
  losesAnswers: (url, init) =>
    fetch(url, init)
      .then((answer) => answer.text())
      .then(networks.down),
  portal: (status) => async () => new Response('<html>Sign in to Wi-Fi</html>', { status }),
  refuses: (status) => async () =>
    Response.json({ error: { code: 'refused', message: `Refused with ${status}` } }, { status }),
};

/** The real sync package, signed in as `person`, on storage in memory and a network that can fail. */
export async function openDevice(
  server,
  person,
  features,
  { storage = createStorage(), network = networks.good, peers = alone } = {},
) {
  let alive = true;
  const device = {
    storage,
    network,
    /** Each request made, as "PUT /certificates/…". */
    requests: [] as string[],
    tokenRefused: false,
    /** The app dies: nothing more reaches its disk or the network. */
    async kill() {
      alive = false;
      await sync.close('everything').catch(() => undefined);
    },
  };
  const send = (url, init) => {
    device.requests.push(`${init.method} ${new URL(url).pathname.replace('/api', '')}`);
    return alive ? device.network(url, init) : networks.down();
  };
  const sync = await Sync.open({
    userId: person.id,
    disk: diskOn(storage, () => alive),
    shelf: shelfOn(storage, send),
    connection: { serverUrl: server.url, token: () => person.token, fetch: send },
    peers,
    features,
    onTokenRefused: () => (device.tokenRefused = true),
  });
  onTestFinished(() => device.kill());
  return Object.assign(device, { sync });
}
