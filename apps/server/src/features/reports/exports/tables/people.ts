import { exportPeople } from '@safety/contract';
import { sql } from 'kysely';
import { FIELD_HEADINGS, ROLE_WORDS } from '../../../../core/cells';
import { filterUsers, isReadable } from '../../../people';
import { inBatches } from '../batches';
import { nameOf, translated, yesOrNo } from '../columns';
import { exportRoute, table } from '../export-route';

const teams = sql<string[]>`array(
  select t.name from team_members m join teams t on (t.org_id, t.id) = (m.org_id, m.team_id)
  where (m.org_id, m.user_id) = (users.org_id, users.id) and not t.deleted order by t.name)`;

const listed = (name: string): string =>
  /^"|;/.test(name) ? `"${name.replaceAll('"', '""')}"` : name;

export const people = exportRoute(exportPeople, 'People', (context, filters) => {
  const { t } = context;
  const [roles, answer] = [translated(t, ROLE_WORDS), yesOrNo(t)];
  const chosen = filterUsers(context, filters)
    .select([nameOf(context, 'sites', 'users.siteId').as('site'), teams.as('teams')])
    .where(isReadable(context.caller, 'users.id'))
    .orderBy('searchText')
    .orderBy('id');
  return table(inBatches(context, chosen, 'id'), [
    [t(FIELD_HEADINGS.person), (row) => row.name],
    [t(FIELD_HEADINGS.email), (row) => row.email],
    [t(FIELD_HEADINGS.employeeNumber), (row) => row.employeeNumber],
    [t(FIELD_HEADINGS.jobTitle), (row) => row.jobTitle],
    [t(FIELD_HEADINGS.phone), (row) => row.phone],
    [t(FIELD_HEADINGS.site), (row) => row.site],
    [t(FIELD_HEADINGS.teams), (row) => row.teams.map(listed).join('; ')],
    [t(FIELD_HEADINGS.role), (row) => roles[row.role]],
    [t(FIELD_HEADINGS.active), (row) => answer(row.active)],
    [t(FIELD_HEADINGS.personId), (row) => row.id],
  ]);
});
