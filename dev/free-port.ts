import { once } from 'node:events';
import { createServer } from 'node:net';
import getPort, { portNumbers } from 'get-port';

const BLOCK = 50;
const BLOCKS = 400;

/** Listening on a block's first port keeps other processes out of it for as long as this one lives. */
async function claimBlock(): Promise<number> {
  for (let tried = 0; tried < BLOCKS; tried++) {
    const first = 12_000 + ((process.pid + tried) % BLOCKS) * BLOCK;
    const claim = createServer().listen(first, '127.0.0.1').unref();
    if (await once(claim, 'listening').catch(() => undefined)) return first;
  }
  throw new Error('No port from 12,000 to 32,000 is free.');
}

let block: Promise<number> | undefined;

/**
 * A port that will still be free once a server has started. The system gives those from 32,768 up to
 * any connection, and processes that run side by side each choose from a block of their own.
 */
export async function freePort(): Promise<number> {
  const first = await (block ??= claimBlock());
  return getPort({ port: portNumbers(first + 1, first + BLOCK - 1) });
}
