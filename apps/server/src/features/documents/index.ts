import type { Feature } from '../../core/feature';
import { setArchived } from './filing';
import { documentFiles, documentSource } from './queries';
import { onTeamChanged } from './requests';
import { routes } from './routes';
import { eraseDrawings, signatureFiles, signOffSource } from './signatures';

export { documentFiles } from './queries';
export { askToSign } from './requests';

export const documents: Feature = {
  routes,
  feeds: [documentSource, signOffSource],
  fileRules: [documentFiles, signatureFiles],
  onTeamChanged,
  setArchived: { document: setArchived },
  erase: {
    documentRevisions: 'kept',
    signOffs: 'kept',
    async documentSignatures(context, { userId, records }) {
      if (records === 'anonymous') await eraseDrawings(context, userId);
    },
  },
};
