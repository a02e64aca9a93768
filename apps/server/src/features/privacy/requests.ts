import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { DeletionRequest, KeptRecords } from '@safety/contract';
import type { SelectQueryBuilder } from 'kysely';
import { inTransaction, type CallerContext } from '../../core/context';
import type { DB } from '../../core/database/tables';
import { recordHistory } from '../../core/history';
import { conflict, forbidden, notFound } from '../../core/http/refusals';
import { lockPeople, readUser } from '../people';
import { erasePerson } from './erasure';
import { tellAdmins, tellPerson } from './mail';

export function readableRequests({
  db,
  orgId,
  caller,
}: CallerContext): SelectQueryBuilder<DB, 'deletionRequests' | 'users', DeletionRequest> {
  const all = db
    .selectFrom('deletionRequests')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('deletionRequests')
    .select(['name', 'email'])
    .where('deletionRequests.orgId', '=', orgId);
  return caller.role === 'admin' ? all : all.where('userId', '=', caller.id);
}

export function readRequest(context: CallerContext, id: string): Promise<DeletionRequest> {
  return readableRequests(context)
    .where('deletionRequests.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
}

/** The reason and the answer stay out of the history, since an approval erases them. */
async function record(
  context: CallerContext,
  id: string,
  action: string,
): Promise<DeletionRequest> {
  const request = await readRequest(context, id);
  await recordHistory(context, {
    kind: 'deletion request',
    recordId: id,
    subjectId: request.userId,
    action,
  });
  return request;
}

/** Asking again while a request is open answers with that one. */
export async function openRequest(
  context: CallerContext,
  { userId = context.caller.id, reason }: { userId?: string; reason: string },
): Promise<DeletionRequest> {
  const { db, orgId, caller, now } = context;
  if (userId !== caller.id && caller.role !== 'admin') {
    throw forbidden('Only an admin can ask for someone else.');
  }
  await lockPeople(context);
  const { anonymous } = await readUser(context, userId);
  if (anonymous) throw conflict('This person has already been made anonymous.');
  const waiting = await readableRequests(context)
    .where((eb) => eb.and({ userId, state: 'open' }))
    .executeTakeFirst();
  if (waiting) return waiting;

  const id = randomUUID();
  await db
    .insertInto('deletionRequests')
    .values({ orgId, id, userId, reason, requestedBy: caller.id, requestedAt: now, state: 'open' })
    .execute();
  await tellAdmins(context, id);
  return record(context, id, 'created');
}

type Outcome =
  | { state: 'withdrawn' }
  | { state: 'declined'; answer: string }
  | { state: 'approved'; records: KeptRecords };

export function closeRequest(
  context: CallerContext,
  id: string,
  outcome: Outcome,
): Promise<DeletionRequest> {
  const { orgId, caller, now } = context;
  return inTransaction(context, async (tx) => {
    await lockPeople(tx);
    const asked = await readRequest(tx, id);
    const madeByAnother = asked.requestedBy === asked.userId && asked.userId !== caller.id;
    if (outcome.state === 'withdrawn' && madeByAnother) {
      throw forbidden('Only the person who asked can withdraw this. You can decline it.');
    }
    if (asked.state !== 'open') {
      // The same decision again, as after an answer that was lost.
      if (isDeepStrictEqual({ ...asked, ...outcome }, asked)) return asked;
      throw conflict('This request has already been decided or withdrawn.');
    }
    await tx.db
      .updateTable('deletionRequests')
      .set({ ...outcome, closedBy: caller.id, closedAt: now })
      .where((eb) => eb.and({ orgId, id }))
      .execute();
    const person = await readUser(tx, asked.userId);
    if (outcome.state === 'approved') {
      const anonymousName = tx.t('Former employee');
      await erasePerson(tx, { userId: person.id, records: outcome.records, anonymousName });
    }
    const closed = await record(tx, id, outcome.state);
    if (outcome.state !== 'withdrawn') await tellPerson(tx, person, closed);
    return closed;
  });
}
