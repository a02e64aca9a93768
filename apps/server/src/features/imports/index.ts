import type { Feature } from '../../core/feature';
import { routes } from './routes';

export { runImport } from './run';

export const imports: Feature = { routes, erase: { imports: 'kept' } };
