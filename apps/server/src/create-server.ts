import type { FastifyPluginAsync } from 'fastify';
import type { Services } from './core/context';
import type { Feature } from './core/feature';
import { listen } from './core/http/listen';
import { startJobs } from './core/job-runner';
import { closeServices, openServices, type ServiceOptions } from './core/services';
import { actions } from './features/actions';
import { alerts } from './features/alerts';
import { assets } from './features/assets';
import { assignments } from './features/assignments';
import { assistant } from './features/assistant';
import { auth, authenticate } from './features/auth';
import { certificates } from './features/certificates';
import { documents } from './features/documents';
import { folders } from './features/folders';
import { home } from './features/home';
import { imports } from './features/imports';
import { loneWorker } from './features/lone-worker';
import { operations } from './features/operations';
import { organization } from './features/organization';
import { people } from './features/people';
import { privacy } from './features/privacy';
import { qualifications } from './features/qualifications';
import { reports } from './features/reports';
import { submissions } from './features/submissions';
import { templates } from './features/templates';
import { training } from './features/training';

export const features: readonly Feature[] = [
  organization,
  people,
  auth,
  alerts,
  folders,
  certificates,
  templates,
  documents,
  training,
  loneWorker,
  qualifications,
  assets,
  actions,
  assistant,
  submissions,
  assignments,
  imports,
  reports,
  privacy,
  operations,
  home,
];

export interface ServerOptions extends ServiceOptions {
  /** Answers every address outside `/api`. */
  webApp?: FastifyPluginAsync;
}

export interface Server {
  services: Services;
  /** Stops taking work, finishes what is under way, and lets go of the database. */
  close(): Promise<void>;
}

/** Migrates, listens and starts the jobs. */
export async function createServer(options: ServerOptions): Promise<Server> {
  const services = await openServices(options, features);
  const stops = [() => closeServices(services)];
  async function close(): Promise<void> {
    for (const stop of stops.splice(0).reverse()) await stop();
  }
  try {
    stops.push(await listen(services, authenticate, options.webApp));
    stops.push(startJobs(services));
    for (const { start } of features) {
      if (start) stops.push(await start(services));
    }
  } catch (error) {
    await close();
    throw error;
  }
  return { services, close };
}
