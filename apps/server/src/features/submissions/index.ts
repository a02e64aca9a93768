import type { Feature } from '../../core/feature';
import { erase } from './erase';
import { noteSource } from './notes';
import { defaultsSource, submissionFiles, submissionSource } from './queries';
import { routes } from './routes';

export { readNotes } from './notes';
export { filterSubmissions, readableSubmissions } from './queries';

export const submissions: Feature = {
  routes,
  feeds: [submissionSource, defaultsSource, noteSource],
  fileRules: [submissionFiles],
  erase: { ...erase, submissionNotes: 'kept', submissionSigners: 'kept' },
};
