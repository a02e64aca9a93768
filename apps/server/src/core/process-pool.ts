import { fork, type ChildProcess, type SerializationType } from 'node:child_process';
import { on } from 'node:events';
import { extname } from 'node:path';
import { MINUTE } from '@safety/domain';

const KEPT_IDLE_MS = 2 * MINUTE;

/** A module that answers its parent's messages. In the build it must be an entry of its own. */
interface Program {
  name: string;
  /** The `import.meta.url` of a module in the same folder. */
  besideUrl: string;
  timeLimitMs: number;
  serialization?: SerializationType;
}

interface Asking<Answer> {
  /** Withdraws a question that is still waiting for its turn. */
  signal?: AbortSignal;
  /** For an answer that comes in parts: hears each, and says whether it is the last. */
  onPart?: (part: Answer) => boolean;
}

/** The work took more time or memory than its process may use. */
export class TooMuchWork extends Error {}

function start({ name, besideUrl, serialization }: Program): ChildProcess {
  // It is TypeScript when run from the source, and JavaScript in the build.
  const extension = extname(besideUrl);
  const execArgv = ['--max-old-space-size=768', ...(extension === '.ts' ? ['--import=tsx'] : [])];
  const path = new URL(name + extension, besideUrl);
  const worker = fork(path, { execArgv, serialization, stdio: 'ignore' });
  // It never keeps the server from exiting, and ends when its channel closes.
  worker.unref();
  worker.channel?.unref();
  // `hear` gets the errors that matter. One that comes after it has given up must not end the server.
  return worker.on('error', () => undefined);
}

/** Processes that start when they are needed, take questions in turn, and end when long idle. */
export class ProcessPool<Question extends object, Answer> {
  private running = 0;
  private readonly queue: (() => void)[] = [];
  private readonly idle: { worker: ChildProcess; retirement: NodeJS.Timeout }[] = [];

  constructor(
    readonly size: number,
    private readonly program: Program,
  ) {}

  get waiting(): number {
    return this.queue.length;
  }

  async ask(
    question: Question,
    { signal, onPart = () => true }: Asking<Answer> = {},
  ): Promise<Answer> {
    if (this.running < this.size) this.running++;
    else await new Promise<void>((resolve) => this.queue.push(resolve));
    try {
      signal?.throwIfAborted();
      const worker = this.take();
      worker.send(question);
      const answer = await this.hear(worker, onPart);
      this.idle.push({ worker, retirement: setTimeout(() => worker.kill(), KEPT_IDLE_MS).unref() });
      return answer;
    } finally {
      const next = this.queue.shift();
      if (next) next();
      else this.running--;
    }
  }

  /** Ends the processes that have no work, for the memory that they hold. */
  dismissIdle(): void {
    for (const { worker } of this.idle) worker.kill();
  }

  private take(): ChildProcess {
    for (let last = this.idle.pop(); last; last = this.idle.pop()) {
      clearTimeout(last.retirement);
      if (last.worker.connected && !last.worker.killed) return last.worker;
    }
    return start(this.program);
  }

  /** A worker that does not answer is ended, so one that is left alive is fit for the next question. */
  private async hear(worker: ChildProcess, onPart: (part: Answer) => boolean): Promise<Answer> {
    const { name, timeLimitMs } = this.program;
    const waiting = new AbortController();
    const ended = (code: number | null, signal: string | null): void =>
      waiting.abort(new (signal ? TooMuchWork : Error)(`${name} ended with ${signal ?? code}.`));
    const tooLong = (): void => waiting.abort(new TooMuchWork(`${name} took too long.`));
    const limit = setTimeout(tooLong, timeLimitMs);
    const messages = on(worker.once('exit', ended), 'message', { signal: waiting.signal });
    try {
      for await (const [part] of messages as AsyncIterable<[Answer]>) if (onPart(part)) return part;
      throw new Error(`${name} did not answer.`);
    } catch (error) {
      worker.kill('SIGKILL');
      waiting.signal.throwIfAborted();
      throw error;
    } finally {
      clearTimeout(limit);
      worker.off('exit', ended);
    }
  }
}
