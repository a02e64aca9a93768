import type { Answer, getMfaPolicy } from '@safety/contract';
import { inTransaction, type CallerContext, type OrgContext } from '../../core/context';
import { takeLock } from '../../core/database/locks';
import { recordHistory } from '../../core/history';
import { conflict } from '../../core/http/refusals';
import { holdAccount } from './accounts';

export async function isMfaRequired({ db, orgId }: OrgContext): Promise<boolean> {
  const rows = await db.selectFrom('mfaPolicies').selectAll().where('orgId', '=', orgId).execute();
  return rows.length > 0;
}

export async function readPolicy(context: OrgContext): Promise<Answer<typeof getMfaPolicy>> {
  const count = await context.db
    .selectFrom('users as u')
    .leftJoin('mfaFactors as f', (join) =>
      join.onRef('f.orgId', '=', 'u.orgId').onRef('f.userId', '=', 'u.id'),
    )
    .select((eb) => eb.fn.countAll<number>().as('peopleWithout'))
    .where('u.orgId', '=', context.orgId)
    .where('u.active', '=', true)
    .where('u.email', 'is not', null)
    .where('f.userId', 'is', null)
    .executeTakeFirstOrThrow();
  return { ...count, required: await isMfaRequired(context) };
}

export function setPolicy(context: CallerContext, required: boolean): Promise<void> {
  return inTransaction(context, async (tx) => {
    const { db, orgId, caller } = tx;
    await takeLock(tx, 'mfa policy');
    if (required === (await isMfaRequired(tx))) return;
    if (required) {
      // Otherwise the admin would shut themselves out of the very setting that undoes it.
      const admin = await holdAccount(tx, caller.id);
      if (!admin?.mfaMethod) throw conflict('Set up multi-factor sign-in for yourself first.');
      await db.insertInto('mfaPolicies').values({ orgId }).execute();
    } else {
      await db.deleteFrom('mfaPolicies').where('orgId', '=', orgId).execute();
    }
    await recordHistory(tx, {
      kind: 'organization',
      recordId: orgId,
      action: 'changed',
      data: { mfaRequired: required },
    });
  });
}
