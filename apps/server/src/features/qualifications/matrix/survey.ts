import type { MatrixFilter, MatrixStatus, Requirement } from '@safety/contract';
import {
  appliesTo,
  distinctQualifications,
  EXPIRING_WITHIN_DAYS,
  readinessStatus,
  type CalendarDate,
  type Posting,
  type ReadinessStatus,
} from '@safety/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../../core/context';
import { isAnyOf, jsonb } from '../../../core/database/sql';
import { dayAsked } from '../readiness';
import { selectRequirements } from '../requirements';
import { NAME_ORDER, peopleMatching } from './people';

/** For more people than this, reading the whole organization's records is quicker than finding theirs. */
const FEW = 2000;

export interface Surveyed extends Posting {
  id: string;
  status: ReadinessStatus;
  expiring: boolean;
  /** The columns that are required of them, and those of them that they meet, by position. */
  required: readonly number[];
  met: readonly number[];
}

export interface Survey {
  date: CalendarDate;
  columns: Requirement[];
  people: Surveyed[];
}

/** A digit for each column, which is 1 if they have it: on the day, and also 30 days beyond it. */
interface Holdings {
  userId: string;
  held: string;
  lasting: string | null;
}

/** `isMet(standingOn(…))` for everyone at once. A test holds the two to the same answers. */
async function readHoldings(
  { db, orgId, caller }: CallerContext,
  columns: readonly Requirement[],
  userIds: readonly string[],
  date: CalendarDate,
): Promise<Map<string, Holdings>> {
  const theirs = sql`org_id = ${orgId} and ${userIds.length > FEW || isAnyOf('userId', userIds)}`;
  const { rows } = await sql<Holdings>`
    with wanted as materialized (
      select kind, "targetId" as target_id, "validMonths" as months, revision,
        set_bit(repeat('0', ${columns.length})::varbit, n::int - 1, 1) as digit
      from rows from (
        jsonb_to_recordset(${jsonb(columns)})
          as (kind text, "targetId" uuid, "validMonths" int, revision int)
      ) with ordinality as w (kind, "targetId", "validMonths", revision, n)
    )
    select user_id, bit_or(digit) as held,
      bit_or(digit) filter (where good_through > ${date}::date + ${EXPIRING_WITHIN_DAYS}::int) as lasting
    from (
      select user_id, digit, coalesce(expires_on, 'infinity') as good_through
      from certificates join wanted on type_id = target_id
      where ${theirs} and verified_at is not null and superseded_by is null and not deleted
        and (issued_on is null or issued_on <= ${date})
      union all
      select user_id, digit, coalesce(
        ((passed_at at time zone ${caller.timeZone}) + make_interval(months => months))::date,
        'infinity')
      from enrollments join wanted on course_id = target_id
      where ${theirs} and passed_at is not null
      union all
      select user_id, digit, 'infinity'
      from sign_offs join wanted on (document_id, signed_revision) = (target_id, revision)
      where ${theirs}
    ) evidence
    where good_through >= ${date}
    group by user_id
  `.execute(db);
  return new Map(rows.map((row) => [row.userId, row]));
}

/** Everyone's status, by name, without their reasons. It ignores `status` and `lacking`. */
export async function survey(context: CallerContext, filter: MatrixFilter): Promise<Survey> {
  const date = dayAsked(context, filter.date);
  const requirements = await selectRequirements(context).execute();
  const columns = distinctQualifications(requirements);
  const found = await context.db
    .selectFrom('users')
    .select(['id', 'jobTitle', 'siteId'])
    .where(await peopleMatching(context, filter))
    .orderBy(NAME_ORDER)
    .orderBy('id')
    .execute();
  const userIds = found.map(({ id }) => id);
  const holdings = await readHoldings(context, columns, userIds, date);

  function columnsFor(posting: Posting): number[] {
    const theirs = requirements.filter((one) => appliesTo(one, posting));
    const targets = new Set(theirs.map(({ targetId }) => targetId));
    return columns.flatMap(({ targetId }, at) => (targets.has(targetId) ? at : []));
  }
  const byPosting = new Map<string, number[]>();
  const people = found.map(({ id, jobTitle, siteId }) => {
    const posting = [siteId, jobTitle].join();
    const required = byPosting.get(posting) ?? columnsFor({ jobTitle, siteId });
    byPosting.set(posting, required);
    const { held, lasting } = holdings.get(id) ?? {};
    const met = required.filter((at) => held?.[at] === '1');
    const expiring = met.some((at) => lasting?.[at] !== '1');
    const status = readinessStatus(required.length, met.length);
    return { id, jobTitle, siteId, required, met, expiring, status };
  });
  return { date, columns, people };
}

export const hasStatus = (person: Surveyed, status: MatrixStatus): boolean =>
  status === 'expiring' ? person.expiring : person.status === status;

export function narrow({ columns, people }: Survey, { status, lacking }: MatrixFilter): Surveyed[] {
  const at = columns.findIndex(({ targetId }) => targetId === lacking);
  return people.filter(
    (person) =>
      (!status || hasStatus(person, status)) &&
      (!lacking || (person.required.includes(at) && !person.met.includes(at))),
  );
}
