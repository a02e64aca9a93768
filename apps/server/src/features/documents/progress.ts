import type { DocumentSignature, OwedSignature, Page, SigningProgress } from '@safety/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { CallerContext } from '../../core/context';
import { readPage } from '../../core/database/paging';
import type { DB } from '../../core/database/tables';
import { isReadable, matchesSearch, NAME_ORDER } from '../people';
import { readDocument } from './queries';

interface PeopleQuery {
  search?: string;
  cursor?: string;
}

const BY_NAME = { by: NAME_ORDER, id: 'users.id' };
const PERSON = ['users.id', 'name', 'jobTitle', 'askedByName', 'askedByTeam'] as const;

const owes = (revision: number): RawBuilder<boolean> =>
  sql`coalesce(signed_revision, 0) < ${revision}`;

/** Those who were asked or have signed, among the people whose records the caller may read. */
function selectSigners(
  { db, orgId, caller }: CallerContext,
  documentId: string,
  search = '',
): SelectQueryBuilder<DB, 'signOffs' | 'users', object> {
  return db
    .selectFrom('signOffs')
    .innerJoin('users', (join) =>
      join.onRef('users.orgId', '=', 'signOffs.orgId').onRef('users.id', '=', 'signOffs.userId'),
    )
    .where('signOffs.orgId', '=', orgId)
    .where('signOffs.documentId', '=', documentId)
    .where(isReadable(caller, 'signOffs.userId'))
    .where(matchesSearch(search));
}

export async function readProgress(
  context: CallerContext,
  documentId: string,
): Promise<SigningProgress> {
  const { db, orgId, caller } = context;
  const { revision } = await readDocument(context, documentId);
  const counts = await selectSigners(context, documentId)
    .select(({ fn }) => [
      fn.countAll<number>().as('asked'),
      fn.countAll<number>().filterWhere(owes(revision)).as('owing'),
    ])
    .where((eb) => eb.and({ asked: true, active: true }))
    .executeTakeFirstOrThrow();
  const signatures = await db
    .selectFrom('documentSignatures')
    .select(({ fn }) => ['revision', fn.countAll<number>().as('count')])
    .where((eb) => eb.and({ orgId, documentId }))
    .where(isReadable(caller, 'userId'))
    .groupBy('revision')
    .orderBy('revision')
    .execute();
  const teams = await db
    .selectFrom('askedTeams')
    .innerJoin('teams', (join) =>
      join.onRef('teams.orgId', '=', 'askedTeams.orgId').onRef('id', '=', 'teamId'),
    )
    .select('id')
    .where((eb) => eb.and({ 'teams.orgId': orgId, documentId, deleted: false }))
    .$if(caller.role !== 'admin', (all) => all.where('supervisorId', '=', caller.id))
    .execute();
  return { ...counts, signatures, teamIds: teams.map(({ id }) => id) };
}

export async function readOwing(
  context: CallerContext,
  documentId: string,
  { search, cursor }: PeopleQuery,
): Promise<Page<OwedSignature>> {
  const { revision } = await readDocument(context, documentId);
  const owing = selectSigners(context, documentId, search)
    .select([...PERSON, 'signedRevision', sql<boolean>`email is not null`.as('canSignIn')])
    .where((eb) => eb.and({ asked: true, active: true }))
    .where(owes(revision));
  return readPage(owing, BY_NAME, cursor);
}

export async function readSignatures(
  context: CallerContext,
  documentId: string,
  { revision, search, cursor }: PeopleQuery & { revision: number },
): Promise<Page<DocumentSignature>> {
  await readDocument(context, documentId);
  const signatures = selectSigners(context, documentId, search)
    .innerJoin('documentSignatures as s', (join) =>
      join
        .onRef('s.orgId', '=', 'signOffs.orgId')
        .onRef('s.documentId', '=', 'signOffs.documentId')
        .onRef('s.userId', '=', 'signOffs.userId'),
    )
    .select([...PERSON, 'revision', 'collectedBy', 'fileKey', 's.signedAt', 'receivedAt'])
    .where('revision', '=', revision);
  return readPage(signatures, BY_NAME, cursor);
}
