import { requirementsFeed, type Requirement } from '@safety/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { feedSource, type Stamped } from '../../core/changes/feed-source';
import type { OrgContext } from '../../core/context';
import type { DB } from '../../core/database/tables';

type Described = Requirement & Required<Stamped>;
type Selection = SelectQueryBuilder<DB & { described: Described }, 'described', Described>;

function selectDescribed({ db, orgId }: OrgContext): Selection {
  const described = sql<Described>`(
    select r.id, r.xid, r.deleted as gone, r.target_id, r.job_title, r.site_id,
      case r.target_id when t.id then 'certificate' when c.id then 'course' else 'procedure' end
        as kind,
      coalesce(t.name, c.title, d.title) as name,
      coalesce(t.topic, c.topic, '') as topic,
      coalesce(t.retired, c.retired, d.archived) as retired,
      c.valid_months, d.revision
    from requirements r
      left join certificate_types t on (t.org_id, t.id) = (r.org_id, r.certificate_type_id)
      left join courses c on (c.org_id, c.id) = (r.org_id, r.course_id)
      left join documents d on (d.org_id, d.id) = (r.org_id, r.document_id)
    where r.org_id = ${orgId}
  )`;
  return db.selectFrom(described.as('described')).selectAll();
}

/** Those in force, each with what the readiness rule needs to know of the thing that it asks for. */
export const selectRequirements = (context: OrgContext): Selection =>
  selectDescribed(context).where('gone', '=', false);

export const requirementSource = feedSource(requirementsFeed, selectDescribed);
