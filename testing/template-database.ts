// Runs once before the tests. Each test server then gets a copy of this database.
import { createLog, migrate } from '@safety/server';
import { createScratchDatabase } from '../dev/databases';

export default async function setup() {
  const template = await createScratchDatabase();
  await migrate(template.url, createLog('error')).catch(async (error) => {
    await template.drop();
    throw error;
  });
  process.env.TEMPLATE_DATABASE_URL = template.url;
  return () => template.drop();
}
