import { fork, type ChildProcess, type ForkOptions } from 'node:child_process';
import { extname } from 'node:path';

/**
 * Runs the module `name`, which lies beside the one at `besideUrl`, in a process with limited memory.
 * It is TypeScript when run from the source, and JavaScript in the build, where it must be an entry.
 */
export function forkModule(
  name: string,
  besideUrl: string,
  { args = [], ...options }: ForkOptions & { args?: string[] },
): ChildProcess {
  const extension = extname(besideUrl);
  const execArgv = ['--max-old-space-size=768', ...(extension === '.ts' ? ['--import=tsx'] : [])];
  return fork(new URL(name + extension, besideUrl), args, {
    execArgv,
    stdio: 'ignore',
    ...options,
  });
}
