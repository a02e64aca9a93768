import type { Sample } from './people';

export const addAssets = (sample: Sample): Promise<unknown> => Promise.resolve(sample);
