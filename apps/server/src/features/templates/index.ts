import type { Feature } from '../../core/feature';

export const templates: Feature = {};
