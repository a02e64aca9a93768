import type { Feature } from '../../core/feature';

export const assignments: Feature = {};
