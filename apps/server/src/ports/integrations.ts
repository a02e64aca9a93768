import { pathToFileURL } from 'node:url';
import { StartupError } from '../core/program';
import type { Senders } from './senders';

/** Loads the modules that INTEGRATIONS names. A broken one stops the server: alerts would go unsent. */
export async function loadIntegrations(paths: string): Promise<Senders> {
  const senders: Senders = {};
  for (const path of paths
    .split(',')
    .map((name) => name.trim())
    .filter(Boolean)) {
    const { push, sms } = (await import(pathToFileURL(path).href).catch((error: Error) => {
      throw new StartupError(`Cannot load ${path} (${error.message}): correct INTEGRATIONS.`);
    })) as Senders;
    if (!push?.send && !sms?.send) {
      throw new StartupError(`${path} exports no sender named push or sms: correct INTEGRATIONS.`);
    }
    senders.push ??= push;
    senders.sms ??= sms;
  }
  return senders;
}
