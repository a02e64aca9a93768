import type { NewOrganization, Organization } from '@safety/contract';
import type { Plan } from '@safety/domain';
import type { OrgContext } from '../../core/context';
import { recordHistory } from '../../core/history';

export async function createOrganization(
  context: OrgContext,
  details: NewOrganization,
): Promise<void> {
  const { db, orgId } = context;
  const data = { ...details, planActive: true };
  await db
    .insertInto('organizations')
    .values({ ...data, id: orgId, firstStepsOpen: true })
    .execute();
  await recordHistory(context, { kind: 'organization', recordId: orgId, action: 'created', data });
}

export async function endFirstSteps({ db, orgId }: OrgContext): Promise<void> {
  await db
    .updateTable('organizations')
    .set({ firstStepsOpen: false })
    .where((eb) => eb.and({ id: orgId, firstStepsOpen: true }))
    .execute();
}

export async function changeOrganization(
  context: OrgContext,
  data: Plan | Pick<Organization, 'name' | 'timeZone'>,
): Promise<Organization & Plan> {
  const { db, orgId } = context;
  const changed = await db
    .updateTable('organizations')
    .set(data)
    .where('id', '=', orgId)
    .returningAll()
    .executeTakeFirstOrThrow();
  await recordHistory(context, { kind: 'organization', recordId: orgId, action: 'changed', data });
  return changed;
}

/** For work that has no caller, whose own `timeZone` would say it. */
export async function timeZoneOf({ db, orgId }: OrgContext): Promise<string> {
  const { timeZone } = await db
    .selectFrom('organizations')
    .select('timeZone')
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  return timeZone;
}
