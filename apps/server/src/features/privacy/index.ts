import type { Feature } from '../../core/feature';

export const privacy: Feature = {};
