import type { Sample } from './people';

export const addRequirements = (sample: Sample): Promise<unknown> => Promise.resolve(sample);
