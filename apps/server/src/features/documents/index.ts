import type { Feature } from '../../core/feature';

export const documents: Feature = {};
