import { sql } from 'kysely';
import type { OrgContext } from '../../core/context';
import type { Erasure, Feature } from '../../core/feature';
import { eraseLooseFiles } from '../../core/files/erase-files';
import { recordHistory, scrubHistory } from '../../core/history';
import { changePerson } from '../people';

/** No record of the person keeps these in its history. Not `photoKey`: an action's shows the work. */
const PERSONAL_FIELDS = ['email', 'phone', 'location', 'lastLocation'];

/** For this feature's table and core's. They run last, and clear up after the others. */
export const closingRules: Feature['erase'] = {
  deletionRequests: ({ db, orgId }, { userId }) =>
    db
      .updateTable('deletionRequests')
      .set({ reason: '', answer: '' })
      .where((eb) => eb.and({ orgId, userId }))
      .execute(),
  files: (context, { userId }) => eraseLooseFiles(context, sql`uploader_id = ${userId}`),
  history: (context, { userId }) => scrubHistory(context, { subjectId: userId }, PERSONAL_FIELDS),
};

/** Call it in a transaction, so that it is done in full or not at all. */
export async function erasePerson(context: OrgContext, erasure: Erasure): Promise<void> {
  const { userId, records } = erasure;
  await changePerson(context, userId, { active: false });
  await sql`select set_config('app.erasing', 'on', true)`.execute(context.db);
  // Later features go first, so that each still finds the rows of those that it builds on.
  const others = context.features.map(({ erase }) => erase).filter((one) => one !== closingRules);
  for (const rules of [...others.reverse(), closingRules]) {
    for (const rule of Object.values(rules ?? {})) {
      if (rule !== 'kept') await rule(context, erasure);
    }
  }
  await recordHistory(context, {
    kind: 'user',
    recordId: userId,
    subjectId: userId,
    action: 'erased',
    data: { records },
  });
}
