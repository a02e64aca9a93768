import { DAY, later } from '@safety/domain';
import { sql } from 'kysely';
import { deleteLapsed } from '../../core/database/delete-lapsed';
import { recurring } from '../../core/jobs';

/** A preview removes its own row, unless its server is killed. */
export const previewUpkeep = recurring('preview-upkeep', ({ db, clock }) =>
  deleteLapsed(db, 'imports', sql`dry_run and heard_at < ${later(clock(), -DAY)}`),
);
