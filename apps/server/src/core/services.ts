import type { Logger } from 'pino';
import type { Clock, Services } from './context';
import { connect } from './database/connect';
import { migrate } from './database/migrate';
import type { Feature } from './feature';
import { openFileStore } from './files/file-store';
import { noteUpload } from './files/upkeep';
import { createMailer } from './mailer';
import type { Settings } from './settings';
import { createTokens } from './tokens';

export interface ServiceOptions extends Partial<Pick<Services, 'assistant' | 'senders'>> {
  settings: Settings;
  log: Logger;
  clock?: Clock;
}

/** Connects to the database and the file store, and migrates. `closeServices` undoes it. */
export async function openServices(
  {
    settings,
    log,
    assistant,
    senders = {},
    clock = () => new Date().toISOString(),
  }: ServiceOptions,
  features: readonly Feature[],
): Promise<Services> {
  const { db, pool } = connect(settings.DATABASE_URL, log);
  const files = await openFileStore(settings.FILES_DIR, (file) => noteUpload({ db, clock }, file));
  await migrate(settings.DATABASE_URL, log);
  return {
    db,
    pool,
    reserve: connect(settings.DATABASE_URL, log, 2),
    settings,
    clock,
    log,
    files,
    features,
    assistant,
    senders,
    mailer: createMailer(settings),
    tokens: createTokens(settings.SECRET_KEY, clock),
  };
}

export async function closeServices({ pool, reserve }: Services): Promise<void> {
  await Promise.all([pool.end(), reserve.pool.end()]);
}
