import type {
  Answer,
  getActionOverview,
  getExpiryOverview,
  getReadinessOverview,
} from '@safety/contract';
import { addDays, addMonths, certificateStatus, type CalendarDate } from '@safety/domain';
import { sql } from 'kysely';
import { todayOf, type CallerContext } from '../../../core/context';
import { filterActions } from '../../actions';
import { isReadable } from '../../people';
import { readinessCounts } from '../../qualifications';
import { readNames, withName } from './names';

const MONTHS = 12;

type Readiness = Answer<typeof getReadinessOverview>;
type Group = Readiness['teams'][number];

const byName = new Intl.Collator('en', { numeric: true }).compare;
const share = (group: Group, status: keyof Readiness['all']): number =>
  group[status] / (group.ready + group.notReady + group.unset);

/** People of whom nothing is required are not known to be ready, so they rank as worse than that. */
const worstFirst = (a: Group, b: Group): number =>
  share(b, 'notReady') - share(a, 'notReady') ||
  b.notReady - a.notReady ||
  share(a, 'ready') - share(b, 'ready') ||
  byName(a.name, b.name);

export async function readinessOverview(context: CallerContext): Promise<Readiness> {
  const { all, byTeam, bySite } = await readinessCounts(context, {});
  const ids = [...byTeam.keys(), ...bySite.keys()].filter((id) => id !== null);
  const names = await readNames(context, ids);
  const ranked = (groups: ReadonlyMap<string | null, Readiness['all']>): Group[] =>
    [...groups]
      .flatMap(([id, counts]) => (id ? { ...withName(names, id), ...counts } : []))
      .sort(worstFirst);
  return { all, teams: ranked(byTeam), sites: ranked(bySite) };
}

export async function expiryOverview(
  context: CallerContext,
): Promise<Answer<typeof getExpiryOverview>> {
  const { db, orgId, caller } = context;
  const today = todayOf(context);
  const { rows } = await sql<{ day: CalendarDate; count: number }>`
    select expires_on as day, count(*)
    from certificates c join users u on (u.org_id, u.id) = (c.org_id, c.user_id)
    where c.org_id = ${orgId} and ${isReadable(caller, 'c.userId')} and u.active
      and not deleted and superseded_by is null and expires_on is not null
    group by expires_on`.execute(db);
  const countOn = (wanted: (day: CalendarDate) => boolean): number =>
    rows.reduce((sum, { day, count }) => sum + (wanted(day) ? count : 0), 0);
  const firstOf = (month: number): CalendarDate => addMonths(`${today.slice(0, 8)}01`, month);
  return {
    dated: countOn(() => true),
    expired: countOn((day) => certificateStatus(day, today) === 'expired'),
    expiring: countOn((day) => certificateStatus(day, today) === 'expiring'),
    months: Array.from({ length: MONTHS }, (_, month) => {
      const [from, to] = [month === 0 ? today : firstOf(month), addDays(firstOf(month + 1), -1)];
      return { from, to, count: countOn((day) => day >= from && day <= to) };
    }),
  };
}

export async function actionOverview(
  context: CallerContext,
): Promise<Answer<typeof getActionOverview>> {
  const today = todayOf(context);
  const { rows } = await sql<{ id: string; open: number; overdue: number; completed: number }>`
    select owner_id as id, count(*) filter (where state = 'open') as open,
      count(*) filter (where state = 'open' and due_on < ${today}) as overdue,
      count(*) filter (where state = 'completed') as completed
    from ${filterActions(context, {}).as('readable')}
    where state in ('open', 'completed') group by owner_id`.execute(context.db);
  const owners = rows.filter(({ open }) => open > 0);
  const ownerIds = owners.map(({ id }) => id);
  const names = await readNames(context, ownerIds);
  const total = (count: 'open' | 'overdue' | 'completed'): number =>
    rows.reduce((sum, row) => sum + row[count], 0);
  return {
    open: total('open'),
    overdue: total('overdue'),
    completed: total('completed'),
    owners: owners
      .map((owner) => ({ ...owner, ...withName(names, owner.id) }))
      .sort((a, b) => b.overdue - a.overdue || b.open - a.open || byName(a.name, b.name)),
  };
}
