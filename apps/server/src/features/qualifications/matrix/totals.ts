import {
  MATRIX_STATUSES,
  type MatrixFilter,
  type MatrixStatus,
  type MatrixTotals,
} from '@safety/contract';
import type { CallerContext } from '../../../core/context';
import { hasStatus, survey, type Surveyed } from './survey';

type Counts = Record<MatrixStatus, number>;

const nobody = (): Counts => ({ ready: 0, notReady: 0, expiring: 0, unset: 0 });

function tally(counts: Counts, person: Surveyed): Counts {
  for (const status of MATRIX_STATUSES) if (hasStatus(person, status)) counts[status]++;
  return counts;
}

export async function matrixTotals(
  context: CallerContext,
  filter: MatrixFilter,
): Promise<Required<MatrixTotals>> {
  const surveyed = await survey(context, filter);
  const listed = surveyed.people;
  const columns = surveyed.columns.map((column) => ({ ...column, required: 0, met: 0 }));
  for (const person of listed) {
    for (const total of ['required', 'met'] as const) {
      for (const at of person[total]) {
        const column = columns[at];
        if (column) column[total]++;
      }
    }
  }
  return {
    date: surveyed.date,
    counts: listed.reduce(tally, nobody()),
    people: listed.length,
    columns: columns.filter(({ required }) => required > 0),
    userIds: listed.map(({ id }) => id),
  };
}

export interface ReadinessCounts {
  all: Counts;
  /** A supervisor gets only their own teams. Someone on two teams counts in both. */
  byTeam: Map<string, Counts>;
  /** Null is for those with no site. */
  bySite: Map<string | null, Counts>;
}

/** How many people have each status. The matrix, filtered by that team or site, lists them. */
export async function readinessCounts(
  context: CallerContext,
  filter: MatrixFilter,
): Promise<ReadinessCounts> {
  const { db, orgId, caller } = context;
  const { people } = await survey(context, filter);
  const ownTeams = db
    .selectFrom('teams')
    .select('id')
    .where((eb) => eb.and({ orgId, supervisorId: caller.id }));
  const members = await db
    .selectFrom('teamMembers')
    .select(['teamId', 'userId'])
    .where('orgId', '=', orgId)
    .$if(caller.role !== 'admin', (all) => all.where('teamId', 'in', ownTeams))
    .execute();

  const byId = new Map(people.map((person) => [person.id, person]));
  const byTeam: ReadinessCounts['byTeam'] = new Map();
  const bySite: ReadinessCounts['bySite'] = new Map();
  for (const { teamId, userId } of members) {
    const person = byId.get(userId);
    if (person) byTeam.set(teamId, tally(byTeam.get(teamId) ?? nobody(), person));
  }
  for (const person of people) {
    bySite.set(person.siteId, tally(bySite.get(person.siteId) ?? nobody(), person));
  }
  return { all: people.reduce(tally, nobody()), byTeam, bySite };
}
