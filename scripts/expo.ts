import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

export const CLIENT = resolve('apps/client');

/** Finds a file of one of the app's dependencies. */
export const resolveFromClient = createRequire(`${CLIENT}/`).resolve;

const CLI = resolveFromClient('expo/bin/cli');

/** Keeps Expo's command line from calling Expo's servers. */
const optionsWith = (env?: NodeJS.ProcessEnv): { cwd: string; env: NodeJS.ProcessEnv } => ({
  cwd: CLIENT,
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
});

export function spawnExpo(args: string[], env?: NodeJS.ProcessEnv): ChildProcess {
  return spawn(process.execPath, [CLI, ...args], {
    ...optionsWith(env),
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

/** Answers what the command printed. */
export async function runExpo(args: string[], env?: NodeJS.ProcessEnv): Promise<string> {
  return (await promisify(execFile)(process.execPath, [CLI, ...args], optionsWith(env))).stdout;
}

/** Metro would leave one of two cores idle. */
export function exportBundles(args: string[], env?: NodeJS.ProcessEnv): Promise<string> {
  const workers = Math.min(availableParallelism(), 8);
  return runExpo(['export', '--max-workers', String(workers), ...args], env);
}
