import { onTestFinished, vi } from 'vitest';
import { codeOf } from '../../apps/server/src/ports/failures';

/** Imports a module afresh, set up for this local provider, which stops when the test ends. */
export function loadWith(provider, changes, importModule) {
  for (const [name, value] of Object.entries({ ...provider.settings, ...changes })) {
    vi.stubEnv(name, value);
  }
  onTestFinished(() => {
    vi.unstubAllEnvs();
    provider.close();
  });
  vi.resetModules();
  return importModule();
}

/** All that the server keeps of a rejection. */
export const failureOf = (work: Promise<unknown>) =>
  work.then(
    () => 'no failure',
    (error) => codeOf(error) + (error.permanent ? ' for good' : ''),
  );
