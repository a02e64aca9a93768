import type { Feature } from '../../../core/feature';

export const reminders: Feature = {};
