import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { MINUTE, SECOND } from '@safety/domain';
import { forkModule } from '../fork-module';
import type { PdfDocument, Rendered, WorkerAnswer } from './document';

/** The app gives up on a download that is silent for a minute. */
const TIME_LIMIT_MS = 50 * SECOND;
const KEPT_IDLE_MS = 2 * MINUTE;

/** A worker that does not answer is ended, so one that is left alive is fit for the next document. */
async function ask(worker: ChildProcess, document: PdfDocument): Promise<WorkerAnswer> {
  const waiting = new AbortController();
  const giveUp = (why: string) => () => waiting.abort(new Error(`The PDF's process ${why}.`));
  const ended = giveUp('ended');
  const limit = setTimeout(giveUp('took too long'), TIME_LIMIT_MS);
  try {
    worker.once('exit', ended).send(document);
    const [answer] = (await once(worker, 'message', { signal: waiting.signal })) as [WorkerAnswer];
    return answer;
  } catch (error) {
    worker.kill('SIGKILL');
    throw error;
  } finally {
    clearTimeout(limit);
    worker.off('exit', ended);
  }
}

/** Processes that start when they are needed, take documents in turn, and end when long idle. */
export class Pool {
  private running = 0;
  private readonly queue: (() => void)[] = [];
  private readonly idle: { worker: ChildProcess; retirement: NodeJS.Timeout }[] = [];

  constructor(readonly size: number) {}

  get waiting(): number {
    return this.queue.length;
  }

  async render(document: PdfDocument, signal?: AbortSignal): Promise<Rendered> {
    if (this.running < this.size) this.running++;
    else await new Promise<void>((resolve) => this.queue.push(resolve));
    try {
      signal?.throwIfAborted();
      const worker = this.take();
      const answer = await ask(worker, document);
      this.idle.push({ worker, retirement: setTimeout(() => worker.kill(), KEPT_IDLE_MS).unref() });
      if ('error' in answer) throw new Error(answer.error);
      return answer;
    } finally {
      const next = this.queue.shift();
      if (next) next();
      else this.running--;
    }
  }

  private take(): ChildProcess {
    for (let last = this.idle.pop(); last; last = this.idle.pop()) {
      clearTimeout(last.retirement);
      if (last.worker.connected && !last.worker.killed) return last.worker;
    }
    const worker = forkModule('pdf-worker', import.meta.url, { serialization: 'advanced' });
    // It never keeps the server from exiting, and ends when its channel closes.
    worker.unref();
    worker.channel?.unref();
    // `ask` hears the errors that matter. One that comes after it has given up must not end the server.
    return worker.on('error', () => undefined);
  }
}
