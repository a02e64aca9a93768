import { exportPeople } from '@safety/contract';
import { sql } from 'kysely';
import { filterUsers, isReadable } from '../../../people';
import { inBatches } from '../batches';
import { nameOf } from '../columns';
import { exportRoute, table } from '../export-route';

const teams = sql<string[]>`array(
  select t.name from team_members m join teams t on (t.org_id, t.id) = (m.org_id, m.team_id)
  where (m.org_id, m.user_id) = (users.org_id, users.id) and not t.deleted order by t.name)`;

const listed = (name: string): string =>
  /^"|;/.test(name) ? `"${name.replaceAll('"', '""')}"` : name;

export const people = exportRoute(exportPeople, 'People', (context, filters) => {
  const chosen = filterUsers(context, filters)
    .select([nameOf(context, 'sites', 'users.siteId').as('site'), teams.as('teams')])
    .where(isReadable(context.caller, 'users.id'))
    .orderBy('searchText')
    .orderBy('id');
  return table(inBatches(context, chosen, 'id'), [
    ['Name', (row) => row.name],
    ['E-mail', (row) => row.email],
    ['Employee number', (row) => row.employeeNumber],
    ['Job title', (row) => row.jobTitle],
    ['Phone', (row) => row.phone],
    ['Site', (row) => row.site],
    ['Teams', (row) => row.teams.map(listed).join('; ')],
    ['Role', (row) => row.role],
    ['Active', (row) => (row.active ? 'Yes' : 'No')],
    ['Person record ID', (row) => row.id],
  ]);
});
