// Lets a browser play a downloaded course with no connection. A course can alter this origin's
// caches, so nothing is kept in them: the host page is part of this script, and files come from the app.
import parseRange from 'range-parser';
import { REPAIRS_PATH, REPAIRS_SCRIPT, withRepairs } from './page-repairs';

interface FetchEvent {
  request: Request;
  respondWith(response: Response | Promise<Response>): void;
}

// TypeScript cannot have a page's globals and a worker's in one program.
declare const self: {
  skipWaiting(): Promise<void>;
  addEventListener(type: 'fetch', listener: (event: FetchEvent) => void): void;
  clients: {
    matchAll(options: object): Promise<({ url: string } & Pick<MessagePort, 'postMessage'>)[]>;
  };
};
/** The built host page. The build fills it in. */
declare const PLAYER_PAGE: string;

const UNSATISFIABLE = -1;

function respond(file: Blob, rangeHeader?: string | null): Response {
  const headers = {
    'content-type': file.type,
    'accept-ranges': 'bytes',
    'permissions-policy': 'unload=*',
  };
  const ranges = parseRange(file.size, rangeHeader ?? '');
  if (ranges === UNSATISFIABLE) return new Response(null, { status: 416 });
  if (typeof ranges !== 'object' || !ranges[0]) return new Response(file, { headers });
  const { start, end } = ranges[0];
  return new Response(file.slice(start, end + 1), {
    status: 206,
    headers: { ...headers, 'content-range': `bytes ${start}-${end}/${file.size}` },
  });
}

/** Only the host page that was opened with this random name is asked, so no course reaches another's files. */
async function askHost(relay: string, path: string): Promise<Blob | undefined> {
  const pages = await self.clients.matchAll({ includeUncontrolled: true });
  const host = pages.find(({ url }) => url === `${location.origin}/player.html?relay=${relay}`);
  if (!host) return undefined;
  const { port1, port2 } = new MessageChannel();
  return new Promise((resolve) => {
    port1.onmessage = ({ data }: MessageEvent<Blob | undefined>) => {
      port1.close();
      resolve(data);
    };
    host.postMessage(decodeURIComponent(path), [port2]);
  });
}

async function relayed(request: Request, relay: string, path: string): Promise<Response> {
  const file = await askHost(relay, path);
  if (!file) return new Response('Not found', { status: 404 });
  if (request.method === 'HEAD') return new Response();
  const isPage = request.mode === 'navigate' && file.type === 'text/html';
  return respond(isPage ? await withRepairs(file) : file, request.headers.get('range'));
}

void self.skipWaiting();

self.addEventListener('fetch', (event) => {
  const { origin, pathname, searchParams } = new URL(event.request.url);
  if (origin !== location.origin) return;
  const [, relay, path] = /^\/relay\/([^/]+)\/(.+)/.exec(pathname) ?? [];
  if (relay && path) {
    event.respondWith(relayed(event.request, relay, path));
  } else if (pathname === '/player.html' && searchParams.has('relay')) {
    event.respondWith(respond(new Blob([PLAYER_PAGE], { type: 'text/html' })));
  } else if (pathname === REPAIRS_PATH) {
    event.respondWith(respond(new Blob([REPAIRS_SCRIPT], { type: 'text/javascript' })));
  }
});
