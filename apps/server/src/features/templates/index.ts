import type { Feature } from '../../core/feature';
import { saveFiling, templateSource } from './queries';
import { routes } from './routes';

export { publishedForm } from './published-forms';

export const templates: Feature = {
  routes,
  feeds: [templateSource],
  setArchived: {
    async template(context, ids, retired) {
      for (const id of ids) await saveFiling(context, id, { retired });
    },
  },
  erase: { templateDrafts: 'kept' },
};
