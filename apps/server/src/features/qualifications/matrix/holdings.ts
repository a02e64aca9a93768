import type { Requirement } from '@safety/contract';
import { EXPIRING_WITHIN_DAYS, type CalendarDate } from '@safety/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../../core/context';
import { isAnyOf, jsonb } from '../../../core/database/sql';
import { databaseZone } from '../../../core/database/time-zone';

/** For more people than this, reading the whole organization's records is quicker than finding theirs. */
const FEW = 2000;

/** A digit for each column, which is 1 if they have it: on the day, and also 30 days beyond it. */
interface Holdings {
  userId: string;
  held: string;
  lasting: string | null;
}

/** `isMet(standingOn(…))` for everyone at once. A test holds the two to the same answers. */
export async function readHoldings(
  context: CallerContext,
  columns: readonly Requirement[],
  userIds: readonly string[],
  date: CalendarDate,
): Promise<Map<string, Holdings>> {
  const { db, orgId, caller } = context;
  const zone = await databaseZone(context, caller.timeZone);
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
        ((passed_at at time zone ${zone}) + make_interval(months => months))::date,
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
