import { assetTitle } from '@safety/domain';
import { sql } from 'kysely';
import type { OrgContext } from '../../../core/context';
import { isAnyOf } from '../../../core/database/sql';

const titleIn = (table: string, key: string, column = 'title'): string =>
  `(select ${column} from ${table} where (org_id, id) = (r.org_id, r.${key}))`;

/** For each table, the SQL that names its row `r`. */
const TABLES: Record<string, { name: string; tag?: string; deleted?: string }> = {
  actions: { name: 'title' },
  assets: { name: 'name', tag: 'tag' },
  assignments: { name: titleIn('templates', 'template_id') },
  certificates: { name: 'name', deleted: 'deleted' },
  certificateTypes: { name: 'name' },
  courses: { name: 'title' },
  documents: { name: 'title' },
  documentSignatures: { name: titleIn('documents', 'document_id') },
  enrollments: { name: titleIn('courses', 'course_id') },
  folders: { name: 'name' },
  requirements: {
    name: `coalesce(${titleIn('certificate_types', 'target_id', 'name')},
      ${titleIn('courses', 'target_id')}, ${titleIn('documents', 'target_id')})`,
    deleted: 'deleted',
  },
  sites: { name: 'name' },
  submissionNotes: { name: 'text' },
  submissions: { name: 'title' },
  teams: { name: 'name', deleted: 'deleted' },
  templates: { name: 'title' },
  users: { name: 'name' },
};

interface Named {
  name: string;
  deleted: boolean;
}
export type Names = ReadonlyMap<string, Named>;

/** What these ids stand for, whatever their kind. Names are today's, so an erased one stays erased. */
export async function readNames({ db, orgId }: OrgContext, ids: readonly string[]): Promise<Names> {
  const sources = Object.entries(TABLES).map(
    ([table, { name, tag = "''", deleted = 'false' }]) => sql`
      select org_id, id, ${sql.raw(`${name} as name, ${tag}::text as tag, ${deleted} as deleted`)}
      from ${sql.table(table)} r`,
  );
  const { rows } = await sql<Named & { id: string; tag: string }>`
    select * from (${sql.join(sources, sql` union all `)}) named
    where org_id = ${orgId} and ${isAnyOf('id', [...new Set(ids)])}`.execute(db);
  return new Map(rows.map((row) => [row.id, { name: assetTitle(row), deleted: row.deleted }]));
}

export function withName(names: Names, id: string): { id: string; name: string } {
  return { id, name: names.get(id)?.name ?? '' };
}
