import type { Feature } from '../../core/feature';

export const folders: Feature = {};
