import type { Feature } from '../../core/feature';
import { routes } from './routes';
import { previewUpkeep } from './upkeep';

export { runImport } from './run';

export const imports: Feature = { routes, jobs: [previewUpkeep], erase: { imports: 'kept' } };
