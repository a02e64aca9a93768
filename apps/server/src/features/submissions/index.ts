import type { Feature } from '../../core/feature';

export const submissions: Feature = {};
