import type { Feature } from '../../core/feature';

export const assistant: Feature = {};
