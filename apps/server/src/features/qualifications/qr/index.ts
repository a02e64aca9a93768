import type { Feature } from '../../../core/feature';
import { routes } from './routes';
import { erase } from './scan-log';

export const qr: Feature = { routes, erase };
