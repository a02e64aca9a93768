import { createOrg } from './commands/create-org';
import { importCommand } from './commands/import';
import type { Services } from './core/context';
import { createLog } from './core/log';
import { closeServices, openServices } from './core/services';
import { parseSettings, readEnvironment } from './core/settings';
import { runProgram, StartupError } from './core/program';
import { features } from './create-server';

/** Each reads its arguments first, so that a slip is reported before anything is touched. */
const commands = new Map<string, (args: string[]) => (services: Services) => Promise<string>>([
  ['create-org', createOrg],
  ['import', importCommand],
]);

await runProgram(async () => {
  const [name = '', ...args] = process.argv.slice(2);
  const run = commands.get(name)?.(args);
  if (!run) throw new StartupError(`Name a command: ${[...commands.keys()].join(', ')}.`);
  const settings = parseSettings(readEnvironment());
  const services = await openServices({ settings, log: createLog('error') }, features);
  try {
    console.log(await run(services));
  } finally {
    await closeServices(services);
  }
});
