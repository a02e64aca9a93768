import type { Feature } from '../../core/feature';

export const imports: Feature = {};
