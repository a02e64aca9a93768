import type { Feature } from '../../core/feature';

export const loneWorker: Feature = {};
