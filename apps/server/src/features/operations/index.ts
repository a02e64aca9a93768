import type { Feature } from '../../core/feature';
import { fileUpkeep } from '../../core/files/upkeep';
import { routes } from './routes';

export const operations: Feature = { routes, jobs: [fileUpkeep] };
