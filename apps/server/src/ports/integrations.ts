import { pathToFileURL } from 'node:url';
import { StartupError } from '../core/program';
import type { FormAssistant } from './form-assistant';
import type { Senders } from './senders';

export interface Integrations extends Senders {
  assistant?: FormAssistant;
}

/** Loads the modules that INTEGRATIONS names. A broken one stops the server: alerts would go unsent. */
export async function loadIntegrations(paths: string): Promise<Integrations> {
  const loaded: Integrations = {};
  for (const path of paths
    .split(',')
    .map((name) => name.trim())
    .filter(Boolean)) {
    const { push, sms, assistant } = (await import(pathToFileURL(path).href).catch(
      (error: Error) => {
        throw new StartupError(`Cannot load ${path}, which INTEGRATIONS names. ${error.message}`);
      },
    )) as Integrations;
    if (!push?.send && !sms?.send && !assistant?.suggest) {
      throw new StartupError(`${path} exports no push, sms or assistant: correct INTEGRATIONS.`);
    }
    loaded.push ??= push;
    loaded.sms ??= sms;
    loaded.assistant ??= assistant;
  }
  return loaded;
}
