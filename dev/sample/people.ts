import { randomUUID } from 'node:crypto';
import { createUser, putSite, putTeam, updateUser, type Input } from '@safety/contract';
import { dateIn, type CalendarDate } from '@safety/domain';
import { foundOrganization, type Services } from '@safety/server';
import { actAs, type Actor } from '../act-as';

// The company and its people are made up.
export const INVITED = {
  admin: { name: 'Alex Morgan', email: 'admin@example.com' },
  supervisor: { name: 'Sam Okafor', email: 'supervisor@example.com' },
  worker: { name: 'Wren Tremblay', email: 'worker@example.com' },
};
const CREW = [
  { name: 'Priya Nair', jobTitle: 'Electrician', site: 'bridge' },
  { name: 'José Álvarez', jobTitle: 'Equipment operator', site: 'yard' },
  { name: 'Dana Kowalski', jobTitle: 'Scaffolder', site: 'bridge' },
  { name: 'Lee Chen', jobTitle: 'Labourer', site: 'yard' },
] as const;

/** Numbers from 555-0100 to 555-0199 are set aside for fiction. */
function numbered(number: number): { employeeNumber: string; phone: string } {
  return { employeeNumber: `0${100 + number}`, phone: `+1 604 555 0${100 + number}` };
}

export interface Sample {
  admin: Actor;
  supervisor: Actor;
  worker: Actor;
  /** Team members with no e-mail address. */
  crew: Actor[];
  teamId: string;
  siteIds: { yard: string; bridge: string };
  today: CalendarDate;
}

export async function addPeople(services: Services): Promise<Sample> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const organization = { name: 'Ridgeline Construction', timeZone, plan: 'pro' } as const;
  const admin = await actAs(
    services,
    await foundOrganization(services, organization, INVITED.admin),
  );
  const add = async (body: Input<typeof createUser>['body']): Promise<Actor> =>
    actAs(services, await admin.call(createUser, { body }));

  const addSite = async (name: string): Promise<string> =>
    (await admin.call(putSite, { params: { id: randomUUID() }, body: { name } })).id;
  const siteIds = {
    yard: await addSite('North yard'),
    bridge: await addSite('Cedar Creek bridge'),
  };
  const atYard = (number: number, jobTitle: string): object => ({
    ...numbered(number),
    jobTitle,
    siteId: siteIds.yard,
  });

  const details = await admin.call(updateUser, {
    params: { id: admin.id },
    body: atYard(1, 'Safety manager'),
  });
  const supervisor = await add({
    ...INVITED.supervisor,
    ...atYard(2, 'Crew lead'),
    role: 'supervisor',
  });
  const worker = await add({ ...INVITED.worker, ...atYard(3, 'Labourer'), role: 'worker' });
  const crew = await Promise.all(
    CREW.map(({ site, ...person }, index) =>
      add({ ...person, ...numbered(4 + index), siteId: siteIds[site], role: 'worker' }),
    ),
  );
  const team = await admin.call(putTeam, {
    params: { id: randomUUID() },
    body: {
      name: 'North yard crew',
      supervisorId: supervisor.id,
      memberIds: [worker, ...crew].map(({ id }) => id),
    },
  });
  return {
    admin: { ...admin, ...details },
    supervisor,
    worker,
    crew,
    teamId: team.id,
    siteIds,
    today: dateIn(timeZone, services.clock()),
  };
}
