import { readiness, type CalendarDate, type Evidence, type Readiness } from '@safety/domain';
import { todayOf, type CallerContext, type OrgContext } from '../../core/context';
import { isAnyOf } from '../../core/database/sql';
import { invalid, notFound } from '../../core/http/refusals';
import { selectRequirements } from './requirements';

/** Today, unless a later day is asked about. Today's records cannot say who was ready before. */
export function dayAsked(context: CallerContext, date?: CalendarDate): CalendarDate {
  const today = todayOf(context);
  if (date && date < today) throw invalid({ date: 'Choose today or a later date.' });
  return date ?? today;
}

/** Reads these people's records, and answers a function that gives each one's. */
export async function readEvidence(
  { db, orgId }: OrgContext,
  userIds: readonly string[],
): Promise<(userId: string) => Evidence> {
  const [certificates, enrollments, signOffs] = await Promise.all([
    db
      .selectFrom('certificates')
      .select(['id', 'userId', 'typeId', 'issuedOn', 'expiresOn'])
      .select(['verifiedAt', 'rejectedAt', 'supersededBy', 'deleted'])
      .where('orgId', '=', orgId)
      .where(isAnyOf('userId', userIds))
      .execute(),
    db
      .selectFrom('enrollments')
      .select(['id', 'userId', 'courseId', 'passedAt'])
      .where('orgId', '=', orgId)
      .where(isAnyOf('userId', userIds))
      .execute(),
    db
      .selectFrom('signOffs')
      .select(['id', 'userId', 'documentId', 'signedRevision'])
      .where('orgId', '=', orgId)
      .where(isAnyOf('userId', userIds))
      .execute(),
  ]);
  return (id) => {
    const isTheirs = ({ userId }: { userId: string }): boolean => userId === id;
    return {
      certificates: certificates.filter(isTheirs),
      enrollments: enrollments.filter(isTheirs),
      signOffs: signOffs.filter(isTheirs),
    };
  };
}

/** At `siteId`, or at their own site if it is null. The caller decides who may ask. */
export async function readinessOf(
  context: CallerContext,
  userId: string,
  siteId: string | null,
  date?: CalendarDate,
): Promise<Readiness> {
  const { db, orgId, caller } = context;
  const asOf = { date: dayAsked(context, date), timeZone: caller.timeZone };
  const [person, requirements, evidenceOf] = await Promise.all([
    db
      .selectFrom('users')
      .select(['jobTitle', 'siteId'])
      .where((eb) => eb.and({ orgId, id: userId }))
      .executeTakeFirstOrThrow(notFound),
    selectRequirements(context).execute(),
    readEvidence(context, [userId]),
  ]);
  const posting = { ...person, siteId: siteId ?? person.siteId };
  return readiness(requirements, posting, evidenceOf(userId), asOf);
}
