import type { Feature } from '../../core/feature';
import { eraseAttachments } from '../../core/files/erase-files';
import { scrubHistory } from '../../core/history';
import { certificateFiles } from './queries';

export const erase: Feature['erase'] = {
  // A certificate's file bears its holder's name, and so may the reason for a rejection.
  async certificates(context, { userId, records }) {
    if (records === 'named') return;
    const held = await context.db
      .updateTable('certificates')
      .set({ fileKey: null, rejectionReason: null })
      .where((eb) => eb.and({ orgId: context.orgId, userId }))
      .returning('id')
      .execute();
    const ids = held.map(({ id }) => id);
    await eraseAttachments(context, certificateFiles, ids);
    await scrubHistory(context, { subjectId: userId, kind: 'certificate' }, ['fileKey', 'reason']);
  },
};
