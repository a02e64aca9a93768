import type { Feature } from '../../core/feature';
import { documentFiles, documentSource } from './queries';
import { routes } from './routes';

export const documents: Feature = { routes, feeds: [documentSource], fileRules: [documentFiles] };
