import type { Feature } from '../../core/feature';
import { invitationJob } from './invitations';
import { routes } from './routes';

export { sendInvitation } from './invitations';
export { authenticate, startSession } from './sessions';

export const auth: Feature = {
  routes,
  jobs: [invitationJob],
  async onPersonChanged(context, { before, after }) {
    if (after.email && after.email !== before?.email) {
      await invitationJob.enqueue(context, { userId: after.id });
    }
  },
};
