import type { Reminder } from '@safety/contract';
import type { CalendarDate } from '@safety/domain';
import { sql, type AliasedRawBuilder } from 'kysely';
import type { Services } from '../../../core/context';
import { databaseZone } from '../../../core/database/time-zone';
import { renewalOf } from '../../certificates';

/** How many days before an expiry each reminder is due. */
export const STEPS = [60, 30, 7, 0];
export const NOTICE_DAYS = Math.max(...STEPS);

interface Lapsing {
  kind: Reminder['kind'];
  recordId: string;
  userId: string;
  title: string;
  expiresOn: CalendarDate;
  /** The day on which the expiry became known. */
  knownOn: CalendarDate;
}

/** The certificates and course passes that have an expiry and are still to be renewed. */
export async function lapsing(
  services: Services,
  orgId: string,
  timeZone: string,
): Promise<AliasedRawBuilder<Lapsing, 'lapsing'>> {
  const zone = await databaseZone(services, timeZone);
  // A verified renewal that is issued later settles the matter, unless it leaves a gap.
  return sql<Lapsing>`(
    select 'certificate'::reminder_kind as kind, id as record_id, user_id, name as title,
      expires_on, expiry_known_on as known_on
    from certificates held
    where org_id = ${orgId} and superseded_by is null and not deleted and rejected_at is null
      and expires_on is not null and ${renewalOf('held', sql`held.expires_on + 1`)} is null
    union all
    select 'course', e.id, user_id, title,
      (passed_on + make_interval(months => valid_months))::date, passed_on
    from enrollments e
    join courses c on (c.org_id, c.id) = (e.org_id, e.course_id),
    lateral (select (passed_at at time zone ${zone})::date as passed_on) pass
    where e.org_id = ${orgId} and passed_at is not null and valid_months is not null
      and not withdrawn and not retired
  )`.as('lapsing');
}
