import { alone, Sync } from '@safety/sync';
import { onTestFinished } from 'vitest';
import { createStorage, diskOn, fileStorageOn } from '../dev/memory-storage';

export { createStorage };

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
    fileStorage: fileStorageOn(storage, send),
    connection: { serverUrl: server.url, token: () => person.token, fetch: send },
    peers,
    features,
    onTokenRefused: () => (device.tokenRefused = true),
  });
  onTestFinished(() => device.kill());
  return Object.assign(device, { sync });
}
