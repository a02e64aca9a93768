import getPort, { portNumbers } from 'get-port';

const BLOCK = 50;
const FIRST = 12_000 + (process.pid % 400) * BLOCK;

/**
 * A port that will still be free once a server has started. The system gives those from 32,768 up to
 * any connection, and processes that run side by side each choose from a block of their own.
 */
export const freePort = (): Promise<number> =>
  getPort({ port: portNumbers(FIRST, FIRST + BLOCK - 1) });
