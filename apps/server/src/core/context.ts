import type { Role } from '@safety/contract';
import { dateIn, type CalendarDate, type Instant, type Plan } from '@safety/domain';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { FormAssistant } from '../ports/form-assistant';
import type { Senders } from '../ports/senders';
import type { Database } from './database/connect';
import type { Feature } from './feature';
import type { FileStore } from './files/file-store';
import type { Translate } from './language';
import type { Mailer } from './mailer';
import type { Settings } from './settings';
import type { Tokens } from './tokens';

export type Clock = () => Instant;

/** What every handler, job and hook works with. */
export interface Services {
  settings: Settings;
  clock: Clock;
  log: Logger;
  db: Database;
  pool: Pool;
  /** Connections that only vital requests take, when the others are in use. */
  reserve: { db: Database; pool: Pool };
  files: FileStore;
  mailer: Mailer;
  tokens: Tokens;
  features: readonly Feature[];
  /** Absent if none was handed in. */
  assistant?: FormAssistant;
  /** Without any, alerts go to the inbox and by e-mail. */
  senders: Senders;
}

export interface Caller extends Plan {
  id: string;
  orgId: string;
  role: Role;
  siteId: string | null;
  sessionId: string;
  timeZone: string;
  /** The organization requires MFA, and this person has not set it up. */
  owesMfa: boolean;
}

/** Work done in one organization at one moment. `actorId` is null for the operator and for jobs. */
export interface OrgContext extends Services {
  orgId: string;
  actorId: string | null;
  now: Instant;
}

export interface CallerContext extends OrgContext {
  caller: Caller;
  /** In the language that the request asks for. */
  t: Translate;
}

/** For work that nobody asked for: a job's, or the operator's. */
export function systemContext(
  services: Services,
  orgId: string,
  now = services.clock(),
): OrgContext {
  return { ...services, orgId, actorId: null, now };
}

/** The date in the organization's time zone. */
export const todayOf = ({ caller, now }: CallerContext): CalendarDate =>
  dateIn(caller.timeZone, now);

/** Runs `work` with a context whose `db` is one transaction, joining the caller's if it has one. */
export function inTransaction<C extends Services, T>(
  context: C,
  work: (context: C) => Promise<T>,
): Promise<T> {
  if (context.db.isTransaction) return work(context);
  return context.db.transaction().execute((db) => work({ ...context, db }));
}
