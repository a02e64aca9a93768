import { capAt, type Instant } from '@safety/domain';
import { sql } from 'kysely';
import type { OrgContext } from './context';
import { jsonb } from './database/sql';
import { sha256 } from './tokens';

interface Subject {
  kind: string;
  recordId: string;
  /** The person whose record it is. */
  subjectId?: string;
}

interface HistoryEntry extends Subject {
  /** A past participle: created, changed, deleted, … */
  action: string;
  /** The values that the change gave the record. Never a secret. */
  data?: object;
  fingerprint?: string;
}

/** Call it in the transaction that makes the change. */
export async function recordHistory(
  { db, orgId, actorId, now }: OrgContext,
  { data, ...entry }: HistoryEntry,
): Promise<void> {
  await db
    .insertInto('history')
    .values({ ...entry, orgId, actorId, at: now, data: data && jsonb(data) })
    .execute();
}

/** For an erasure rule: takes these fields out of the history of a person's records. */
export async function scrubHistory(
  { db, orgId }: OrgContext,
  whose: { subjectId: string; kind?: string },
  fields: readonly string[],
): Promise<void> {
  await db
    .updateTable('history')
    // A fingerprint is a hash of the values, so it would confirm a guess at them.
    .set({ data: sql`data - ${fields}::text[]`, fingerprint: null })
    .where((eb) => eb.and({ ...whose, orgId }))
    .where(sql<boolean>`data ?| ${fields}::text[]`)
    .execute();
}

/** The fingerprint of a device's write, and its `action` if the history has that write already. */
export async function findWrite(
  { db, orgId, actorId }: OrgContext,
  recordId: string,
  write: object,
): Promise<{ fingerprint: string; recordedAs: string | undefined }> {
  const fingerprint = sha256(JSON.stringify([actorId, write]));
  const repeat = await db
    .selectFrom('history')
    .select('action')
    .where((eb) => eb.and({ orgId, recordId, fingerprint }))
    .executeTakeFirst();
  return { fingerprint, recordedAs: repeat?.action };
}

/**
 * The fingerprint to record with a device's write, or null if the history has that write already.
 * A time from a fast clock is capped anew on each arrival, so a repeat could otherwise win twice.
 */
export async function newFingerprint(
  context: OrgContext,
  recordId: string,
  write: object,
): Promise<string | null> {
  const { fingerprint, recordedAs } = await findWrite(context, recordId, write);
  return recordedAs ? null : fingerprint;
}

interface DeviceWrite extends Subject {
  write: { updatedAt: string; deleted?: boolean };
  /** The stored row, read after `takeLock`. */
  current: { updatedAt: Instant } | undefined;
}

/**
 * Judges a device's write by last-writer-wins and puts it in the history, also when it loses.
 * Answers the `updatedAt` to store, or null if the stored row stands.
 */
export async function judgeWrite(
  context: OrgContext,
  { write, current, ...subject }: DeviceWrite,
): Promise<Instant | null> {
  const fingerprint = await newFingerprint(context, subject.recordId, write);
  if (!fingerprint) return null;

  const updatedAt = capAt(write.updatedAt, context.now);
  const wins = !current || updatedAt >= current.updatedAt;
  const change = write.deleted ? 'deleted' : current ? 'changed' : 'created';
  const action = wins ? change : 'overtaken';
  await recordHistory(context, { ...subject, action, data: write, fingerprint });
  return wins ? updatedAt : null;
}
