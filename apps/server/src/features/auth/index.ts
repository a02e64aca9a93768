import type { OrgContext } from '../../core/context';
import type { Erasure, Feature } from '../../core/feature';
import { followPerson } from './account-access';
import { PERSONAL_TABLES, removeRows } from './accounts';
import { noticeJob } from './events';
import { invitationJob, resetJob } from './links';
import { routes } from './routes';
import { signInUpkeep } from './upkeep';

export { sendInvitation } from './links';
export { authenticate } from './authenticate';
export { startSession } from './sessions';
export { countAttempt } from './throttles';
export { findUninvited } from './uninvited';

export const auth: Feature = {
  routes,
  jobs: [invitationJob, resetJob, noticeJob, signInUpkeep],
  onPersonChanged: followPerson,
  erase: Object.fromEntries(
    PERSONAL_TABLES.map((table) => [
      table,
      (tx: OrgContext, { userId }: Erasure) =>
        removeRows(tx, { id: userId, orgId: tx.orgId }, table),
    ]),
  ),
};
