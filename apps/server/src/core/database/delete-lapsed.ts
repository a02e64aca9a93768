import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from './connect';
import type { DB } from './tables';

const PER_STATEMENT = 1000;

/** Deletes the rows that have `lapsed`, in batches. One that is in use is left for the next time. */
export async function deleteLapsed(
  db: Database,
  table: keyof DB,
  lapsed: Expression<SqlBool>,
): Promise<void> {
  const batch = sql`
    delete from ${sql.table(table)} where ctid = any(array(
      select ctid from ${sql.table(table)} where ${lapsed}
      limit ${PER_STATEMENT} for update skip locked
    ))`;
  for (let deleted = PER_STATEMENT; deleted === PER_STATEMENT;) {
    deleted = Number((await batch.execute(db)).numAffectedRows);
  }
}
