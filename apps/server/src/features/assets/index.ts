import type { Feature } from '../../core/feature';

export const assets: Feature = {};
