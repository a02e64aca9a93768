import {
  endAssignment,
  getAssignment,
  getAssignmentTotals,
  listAssignees,
  listAssignmentPeriods,
  listAssignments,
  listDuties,
  listDutiesInPeriod,
  listDutiesOfPerson,
  putAssignment,
} from '@safety/contract';
import type { AccessCase } from '@safety/testing/access-case';
import { publishTemplate } from '@safety/testing/forms';

async function arrange({ admin, supervisor, worker, team }) {
  const template = await publishTemplate(admin, { title: 'Return to work plan' });
  const [id, body] = [
    crypto.randomUUID(),
    { templateId: template.id, teamIds: [team.id], repeat: 'daily' },
  ];
  const { startsOn } = await supervisor.call(putAssignment, { params: { id }, body });
  return {
    params: { id, start: startsOn, userId: worker.id },
    query: { from: startsOn, to: startsOn },
    body,
    secret: template.title,
  };
}
const read = async (org) => ({ ...(await arrange(org)), body: undefined });
const refused = { by: 'supervisor', colleague: 'refused', outsider: 'refused' };
const unaware = { by: 'supervisor', colleague: 'unaware', outsider: 'unaware' };

export const cases: AccessCase[] = [
  { endpoint: putAssignment, arrange, ...refused },
  ...[
    endAssignment,
    getAssignment,
    listAssignmentPeriods,
    listDutiesInPeriod,
    listAssignees,
    listDutiesOfPerson,
  ].map((endpoint) => ({ endpoint, arrange: read, ...refused })),
  { endpoint: listAssignments, arrange: read, ...unaware },
  { endpoint: listDuties, arrange: read, ...unaware },
  {
    endpoint: getAssignmentTotals,
    arrange: async (org) => ({ ...(await read(org)), secret: '"due":1' }),
    ...unaware,
  },
];
