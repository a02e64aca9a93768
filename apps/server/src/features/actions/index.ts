import type { Feature } from '../../core/feature';

export const actions: Feature = {};
