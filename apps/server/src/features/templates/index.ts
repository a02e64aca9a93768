import type { Feature } from '../../core/feature';
import { templateSource } from './queries';
import { routes } from './routes';

export const templates: Feature = { routes, feeds: [templateSource] };
