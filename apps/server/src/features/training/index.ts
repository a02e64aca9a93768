import type { Feature } from '../../core/feature';

export const training: Feature = {};
