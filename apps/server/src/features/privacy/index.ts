import type { Feature } from '../../core/feature';
import { removeBytesJob } from '../../core/files/erase-files';

export const privacy: Feature = { jobs: [removeBytesJob] };
