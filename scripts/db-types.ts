// Writes the tables' types from the migrations. With --verify, fails if they are out of date.
import { createLog, migrate, runProgram } from '@safety/server';
import { Cli } from 'kysely-codegen';
import { createScratchDatabase } from '../dev/databases';

await runProgram(async () => {
  const database = await createScratchDatabase();
  try {
    await migrate(database.url, createLog('error'));
    await new Cli().generate({
      url: database.url,
      dialect: 'postgres',
      camelCase: true,
      includePattern: 'public.*',
      // As core/database/connect.ts parses them.
      typeMapping: { date: 'string', timestamptz: 'string', int8: 'number' },
      outFile: 'apps/server/src/core/database/tables.ts',
      verify: process.argv.includes('--verify'),
    });
  } finally {
    await database.drop();
  }
});
