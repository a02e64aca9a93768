import type { Feature } from '../../core/feature';

export const alerts: Feature = {};
