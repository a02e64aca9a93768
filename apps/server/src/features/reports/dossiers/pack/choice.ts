// Which records a scope means. Each query holds the read rule of its record.
import { PACK_LIMITS, type PackScope } from '@safety/contract';
import { addDays, startOfDay } from '@safety/domain';
import { sql, type RawBuilder } from 'kysely';
import type { CallerContext } from '../../../../core/context';
import { isAnyOf } from '../../../../core/database/sql';
import { invalid } from '../../../../core/http/refusals';
import { filterActions } from '../../../actions';
import { selectStops } from '../../../assets';
import { isReadable, resolvePeople } from '../../../people';
import { filterSubmissions } from '../../../submissions';
import { siteName } from '../printing';

const SIGNATURES_A_SHEET = 200;
/** A session names no site. A visitor is taken to be at one for a shift before and after each form. */
export const VISIT_HOURS = 12;

export interface Choice extends Record<
  'training' | 'submissions' | 'sessions' | 'actions' | 'stops',
  string[]
> {
  procedures: { signatureIds: string[]; sheet: number }[];
}

/** One more than a pack holds, which is enough to refuse it. */
async function idsOf(query: {
  limit(count: number): { execute(): Promise<{ id: string }[]> };
}): Promise<string[]> {
  return (await query.limit(PACK_LIMITS.records + 1).execute()).map(({ id }) => id);
}

/** People who have left count too: an audit is about the past. */
function peopleWhere(
  { db, orgId, caller }: CallerContext,
  condition: RawBuilder<boolean>,
): Promise<string[]> {
  const people = db.selectFrom('users').select('id').where('orgId', '=', orgId);
  return idsOf(people.where(isReadable(caller, 'id')).where(condition).orderBy('name'));
}

async function peopleOf(
  context: CallerContext,
  { of, userIds, teamIds, siteId }: PackScope,
): Promise<string[]> {
  if (of === 'me') return [context.caller.id];
  if (of === 'all') return peopleWhere(context, sql`true`);
  if (of === 'site') {
    if (!(await siteName(context, siteId))) throw invalid({ siteId: 'Choose a site.' });
    return peopleWhere(context, sql`site_id = ${siteId}`);
  }
  // It refuses a team that the caller does not look after.
  await resolvePeople(context, { userIds: [], teamIds });
  const members = sql`select user_id from team_members where org_id = ${context.orgId} and ${isAnyOf('teamId', teamIds)}`;
  const found = new Set(
    await peopleWhere(context, sql`(${isAnyOf('id', userIds)} or id in (${members}))`),
  );
  if (!userIds.every((id) => found.has(id)))
    throw invalid({ userIds: 'Choose people whom you look after.' });
  return [...found];
}

/** A stop's site is its form's. Without one, it goes by who made it and where its asset was checked. */
function isStopAt(
  context: CallerContext,
  siteId: string,
  based: string[],
  submissions: string[],
): RawBuilder<boolean> {
  const { orgId } = context;
  const formsThere = filterSubmissions(context, { siteId }).clearSelect().select('id');
  const site = sql`select site_id from submissions where org_id = ${orgId} and id = asset_stops.submission_id`;
  const checked = sql`select asset_id from submissions where org_id = ${orgId} and ${isAnyOf('id', submissions)}`;
  return sql`(submission_id in ${formsThere}
    or ((${site}) is null and (${isAnyOf('userId', based)} or asset_id in (${checked}))))`;
}

export async function choose(context: CallerContext, scope: PackScope): Promise<Choice> {
  const { db, orgId, caller } = context;
  const [from, to] = [scope.from ?? undefined, scope.to ?? undefined];
  const siteId = (scope.of === 'site' && scope.siteId) || undefined;
  const start = from ? startOfDay(caller.timeZone, from) : '-infinity';
  const end = to ? startOfDay(caller.timeZone, addDays(to, 1)) : 'infinity';
  const people = await peopleOf(context, scope);

  let forms = filterSubmissions(context, { from, to, siteId }).clearSelect().select('id');
  let actions = filterActions(context, { to, siteId }).clearSelect().select('id');
  if (scope.of === 'people') {
    forms = forms.where(sql<boolean>`id in (
      select submission_id from form_credits
      where org_id = ${orgId} and ${isAnyOf('userId', people)} and submitted_at >= ${start} and submitted_at < ${end}
    )`);
    actions = actions.where((eb) =>
      eb.or([isAnyOf('ownerId', people), isAnyOf('openedBy', people)]),
    );
  }
  const submissions = await idsOf(forms.orderBy('submittedAt'));

  // Whoever put their name to a form at a site worked there, wherever they are based.
  const visitors = sql`select unnest(user_id || signer_ids) from submissions
    where org_id = ${orgId} and ${isAnyOf('id', submissions)}`;
  const training = siteId
    ? await peopleWhere(context, sql`(site_id = ${siteId} or id in (${visitors}))`)
    : people;

  // A signature from before the period counts if it was still the person's latest when the period began.
  const procedures = await sql<Choice['procedures'][number]>`
    select array_agg(id) as signature_ids, sheet from (
      select id, document_id, revision,
        (row_number() over (partition by document_id, revision order by signed_at, id) - 1) / ${SIGNATURES_A_SHEET} as sheet
      from (
        select * from document_signatures s
        where org_id = ${orgId} and ${isAnyOf('userId', training)} and signed_at < ${end}
          and not exists (
            select from document_signatures later
            where (later.org_id, later.user_id, later.document_id) = (s.org_id, s.user_id, s.document_id)
              and later.revision > s.revision and later.signed_at < ${start} and s.signed_at < ${start}
          )
        limit ${PACK_LIMITS.files + 1}
      ) signatures
    ) numbered
    group by document_id, revision, sheet order by document_id, revision, sheet`.execute(db);

  const shift = sql`make_interval(hours => ${VISIT_HOURS})`;
  const onVisits = sql`select l.id from submissions s
    cross join unnest(s.user_id || s.signer_ids) visitor
    join users u on u.id = visitor and u.site_id is distinct from s.site_id
    join lone_sessions l on l.user_id = visitor and l.started_at <= s.submitted_at + ${shift}
      and (l.ended_at < s.submitted_at - ${shift}) is not true
    where s.org_id = ${orgId} and ${isAnyOf('s.id', submissions)}`;
  const sessions = db
    .selectFrom('loneSessions')
    .select('id')
    .where('orgId', '=', orgId)
    .where(isAnyOf('userId', training))
    .$if(siteId !== undefined, (all) =>
      all.where(sql<boolean>`(${isAnyOf('userId', people)} or id in (${onVisits}))`),
    )
    .where('startedAt', '<', end)
    .where(sql<boolean>`(ended_at < ${start}) is not true`);
  const stops = selectStops(context)
    .where((eb) =>
      siteId
        ? isStopAt(context, siteId, people, submissions)
        : eb.or([isAnyOf('userId', people), isAnyOf('returnedBy', people)]),
    )
    .where('at', '<', end)
    .where(sql<boolean>`(returned_at < ${start}) is not true`);
  return {
    training,
    submissions,
    procedures: procedures.rows,
    sessions: await idsOf(sessions.orderBy('startedAt')),
    actions: await idsOf(
      actions.where(sql<boolean>`(closed_at < ${start}) is not true`).orderBy('openedAt'),
    ),
    stops: await idsOf(stops.orderBy('at')),
  };
}
