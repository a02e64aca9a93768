import { createHash, randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { readEnvironment, type Environment } from '@safety/server';
import { databaseUrl } from './databases';

const SECRET_FILE = '.dev/secret-key';

/** The environment, with a value that suits one's own machine for each setting that it lacks. */
export function devEnvironment(): Environment {
  if (!existsSync(SECRET_FILE)) {
    mkdirSync('.dev', { recursive: true });
    writeFileSync(SECRET_FILE, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  const secretKey = readFileSync(SECRET_FILE, 'utf8');
  // A database is of no use without its key and files, so each `.dev` folder has its own.
  const tag = createHash('sha256').update(secretKey).digest('hex').slice(0, 8);
  return {
    DATABASE_URL: databaseUrl(`safety_dev_${tag}`),
    SECRET_KEY: secretKey,
    FILES_DIR: '.dev/files',
    MAIL_FROM: 'safety@example.com',
    ...readEnvironment(),
  };
}
