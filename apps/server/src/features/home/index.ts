import type { Feature } from '../../core/feature';
import { routes } from './routes';

export const home: Feature = { routes };
