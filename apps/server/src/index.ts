// What the dev entry, the tests and the benchmarks build a server from.
export { foundOrganization } from './commands/create-org';
export type { Services } from './core/context';
export { createPool } from './core/database/connect';
export { migrate } from './core/database/migrate';
export { APP_LINK_PATHS } from './core/http/app-links';
export { builtWebApp } from './core/http/web-app';
export { createLog } from './core/log';
export { parseSettings, readEnvironment, type Environment } from './core/settings';
export { runProgram, StartupError, stopOnSignal } from './core/program';
export { createServer } from './create-server';
export { sweep } from './features/lone-worker';
export type { AssistantRequest, FormAssistant } from './ports/form-assistant';
export type { PushSender, SmsSender } from './ports/senders';
export { sendInvitation, startSession } from './features/auth';
