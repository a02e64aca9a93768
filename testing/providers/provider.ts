import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

/**
 * A provider's API on a free local port, with a key of its own. `protocol` gives each request's
 * `[status, body]`, unless `faults` holds one to give first, or 'hang' or 'cut'.
 */
export async function startProvider(protocol) {
  const key = randomBytes(16).toString('hex');
  const requests = [];
  const faults = [];
  const server = createServer(async (incoming, response) => {
    const { method, url, headers } = incoming;
    const bytes = await buffer(incoming);
    const text = String(headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes);
    const isJson = headers['content-type']?.includes('json');
    const body = isJson ? JSON.parse(text) : Object.fromEntries(new URLSearchParams(text));
    const request = { route: `${method} ${url}`, headers, body, closed: once(response, 'close') };
    requests.push(request);

    const answer = faults.shift() ?? protocol(request, key);
    if (answer === 'cut') response.destroy();
    if (!Array.isArray(answer)) return;
    const [status, content] = answer;
    const isPage = typeof content === 'string';
    response.writeHead(status, { 'content-type': isPage ? 'text/html' : 'application/json' });
    response.end(isPage ? content : JSON.stringify(content));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    key,
    requests,
    faults,
    close: () => void server.close().closeAllConnections(),
  };
}
