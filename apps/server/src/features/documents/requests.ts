import type { DocumentSigners } from '@safety/contract';
import { sql } from 'kysely';
import type { CallerContext, OrgContext } from '../../core/context';
import { isAnyOf } from '../../core/database/sql';
import { recordHistory } from '../../core/history';
import { conflict } from '../../core/http/refusals';
import { lockPeople, requiredOf, resolvePeople } from '../people';
import { readDocument } from './queries';

async function record(
  context: OrgContext,
  recordId: string,
  action: 'requested' | 'withdrawn',
  who: keyof DocumentSigners,
  changed: readonly { id: string }[],
): Promise<void> {
  if (changed.length === 0) return;
  const data = { [who]: changed.map(({ id }) => id) };
  await recordHistory(context, { kind: 'document', recordId, action, data });
}

/** Asks these people by name, in the caller's transaction. It is safe to repeat. */
export async function askToSign(
  context: OrgContext,
  documentId: string,
  userIds: readonly string[],
): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    insert into sign_offs (org_id, document_id, user_id, asked_by_name)
    select distinct ${context.orgId}::uuid, ${documentId}::uuid, unnest(${userIds}::uuid[]), true
    order by 3
    on conflict (org_id, document_id, user_id) do update
      set asked_by_name = true where not sign_offs.asked_by_name
    returning user_id as id
  `.execute(context.db);
  await record(context, documentId, 'requested', 'userIds', rows);
}

/** Asks whoever is now on one of the document's teams, and stops asking whoever no longer is. */
async function followTeams(
  { db, orgId }: OrgContext,
  documentId: string,
  onlyUserIds?: readonly string[],
): Promise<void> {
  const concerned = onlyUserIds ? isAnyOf('userId', onlyUserIds) : sql`true`;
  await sql`
    with members as (
      select user_id from asked_teams join team_members using (org_id, team_id)
      where org_id = ${orgId} and document_id = ${documentId} and ${concerned}
    ), asked as (
      select user_id from sign_offs
      where org_id = ${orgId} and document_id = ${documentId} and asked_by_team and ${concerned}
    )
    insert into sign_offs (org_id, document_id, user_id, asked_by_team)
    select ${orgId}, ${documentId}, * from (
      select user_id, true from (table members except table asked) joined
      union all
      select user_id, false from (table asked except table members) gone
    ) moved (user_id, is_member)
    order by user_id
    on conflict (org_id, document_id, user_id) do update set asked_by_team = excluded.asked_by_team
  `.execute(db);
}

export async function onTeamChanged(
  context: OrgContext,
  teamId: string,
  userIds: string[],
): Promise<void> {
  const requests = await context.db
    .selectFrom('askedTeams')
    .select('documentId')
    .where((eb) => eb.and({ orgId: context.orgId, teamId }))
    .execute();
  for (const { documentId } of requests) await followTeams(context, documentId, userIds);
}

export async function request(
  context: CallerContext,
  documentId: string,
  signers: DocumentSigners,
): Promise<void> {
  // Changes to teams take the same turn, so nobody who joins at this moment is missed.
  await lockPeople(context);
  const { archived } = await readDocument(context, documentId);
  if (archived) throw conflict('This document is archived, so nobody can be asked to sign it.');
  await resolvePeople(context, signers);

  await askToSign(context, documentId, signers.userIds);
  const { rows } = await sql<{ id: string }>`
    insert into asked_teams
    select ${context.orgId}, ${documentId}, unnest(${signers.teamIds}::uuid[])
    on conflict do nothing returning team_id as id
  `.execute(context.db);
  await record(context, documentId, 'requested', 'teamIds', rows);
  await followTeams(context, documentId);
}

export async function withdraw(
  context: OrgContext,
  documentId: string,
  { userIds, teamIds, everyone }: DocumentSigners & { everyone: boolean },
): Promise<void> {
  const { db, orgId } = context;
  await lockPeople(context);
  const { archived } = await readDocument(context, documentId);
  // They would be Not ready, and nothing would ask them to sign.
  const among = everyone ? undefined : userIds;
  const bound = archived ? [] : await requiredOf(context, { documentId }, among);
  if (among && bound.length > 0) {
    throw conflict('This procedure is required of them. You can change that under Requirements.');
  }
  const people = await db
    .updateTable('signOffs')
    .set({ askedByName: false })
    .where((eb) => eb.and({ orgId, documentId, askedByName: true }))
    .where((eb) => (among ? isAnyOf('userId', among) : eb.not(isAnyOf('userId', bound))))
    .returning('userId as id')
    .execute();
  await record(context, documentId, 'withdrawn', 'userIds', people);
  const teams = await db
    .deleteFrom('askedTeams')
    .where((eb) => eb.and({ orgId, documentId }))
    .$if(!everyone, (all) => all.where(isAnyOf('teamId', teamIds)))
    .returning('teamId as id')
    .execute();
  await record(context, documentId, 'withdrawn', 'teamIds', teams);
  await followTeams(context, documentId);
}
