import type { Feature } from '../../core/feature';
import { routes } from './routes';

export const assistant: Feature = { routes };
