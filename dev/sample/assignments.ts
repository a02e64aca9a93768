import type { Sample } from './people';

export const addAssignments = (sample: Sample): Promise<unknown> => Promise.resolve(sample);
