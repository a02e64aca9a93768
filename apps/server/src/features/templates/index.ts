import type { Feature } from '../../core/feature';
import { templateSource } from './queries';
import { routes } from './routes';

export { publishedForm } from './published-forms';

export const templates: Feature = { routes, feeds: [templateSource] };
