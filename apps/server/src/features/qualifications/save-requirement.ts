import type { Requirement, RequirementWrite } from '@safety/contract';
import { appliesTo } from '@safety/domain';
import type { OrgContext } from '../../core/context';
import { checkReferences } from '../../core/database/references';
import { recordHistory } from '../../core/history';
import { invalid, notFound } from '../../core/http/refusals';
import { lockPeople } from '../people';
import { assignTargets } from './assigning';
import { selectRequirements } from './requirements';

const TABLES = {
  certificate: 'certificateTypes',
  course: 'courses',
  procedure: 'documents',
} as const;

/** Call it in a transaction. */
export async function saveRequirement(
  context: OrgContext,
  id: string,
  write: RequirementWrite,
): Promise<Requirement> {
  const { db, orgId } = context;
  const { kind, targetId, jobTitle, siteId } = write;
  await checkReferences(context, write);
  await lockPeople(context);
  // Held, so that a revision published at this moment finds the requirement and restamps it.
  await db
    .selectFrom(TABLES[kind])
    .select('id')
    .where('orgId', '=', orgId)
    .where('id', '=', targetId)
    .forShare()
    .executeTakeFirstOrThrow(() => invalid({ targetId: 'Choose one from the list.' }));

  const alike = await selectRequirements(context).where('targetId', '=', targetId).execute();
  const same = alike.find((other) => appliesTo(other, write) && appliesTo(write, other));
  if (same?.id === id) return same;
  if (same) throw invalid({ targetId: 'This is already required of these people.' });

  const values = {
    certificateTypeId: kind === 'certificate' ? targetId : null,
    courseId: kind === 'course' ? targetId : null,
    documentId: kind === 'procedure' ? targetId : null,
    jobTitle,
    siteId,
    deleted: false,
  };
  const { rowVersion } = await db
    .insertInto('requirements')
    .values({ ...values, orgId, id })
    .onConflict((row) => row.columns(['orgId', 'id']).doUpdateSet(values))
    .returning('rowVersion')
    .executeTakeFirstOrThrow();
  const saved = await selectRequirements(context).where('id', '=', id).executeTakeFirstOrThrow();
  if (saved.retired) throw invalid({ targetId: 'This is retired or archived. Choose another.' });
  await recordHistory(context, {
    kind: 'requirement',
    recordId: id,
    action: rowVersion === 1 ? 'created' : 'changed',
    data: { ...write, name: saved.name },
  });
  await assignTargets(context, [targetId]);
  return saved;
}

/** Call it in a transaction. */
export async function removeRequirement(context: OrgContext, id: string): Promise<void> {
  const { db, orgId } = context;
  const { deleted } = await db
    .selectFrom('requirements')
    .select('deleted')
    .where((eb) => eb.and({ orgId, id }))
    .forUpdate()
    .executeTakeFirstOrThrow(notFound);
  if (deleted) return;
  await db
    .updateTable('requirements')
    .set({ deleted: true })
    .where((eb) => eb.and({ orgId, id }))
    .execute();
  await recordHistory(context, { kind: 'requirement', recordId: id, action: 'deleted' });
}
