import type { Feature } from '../../../core/feature';

export const qr: Feature = {};
