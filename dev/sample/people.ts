import { randomUUID } from 'node:crypto';
import { createUser, putTeam, type Input } from '@safety/contract';
import { dateIn, type CalendarDate } from '@safety/domain';
import { foundOrganization, type Services } from '@safety/server';
import { actAs, type Actor } from '../act-as';

// The company and its people are made up.
export const INVITED = {
  admin: { name: 'Alex Morgan', email: 'admin@example.com' },
  supervisor: { name: 'Sam Okafor', email: 'supervisor@example.com' },
  worker: { name: 'Wren Tremblay', email: 'worker@example.com' },
};
const CREW = ['Priya Nair', 'José Álvarez', 'Dana Kowalski', 'Lee Chen'];

export interface Sample {
  admin: Actor;
  supervisor: Actor;
  worker: Actor;
  /** Team members with no e-mail address. */
  crew: Actor[];
  teamId: string;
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

  const supervisor = await add({ ...INVITED.supervisor, role: 'supervisor' });
  const worker = await add({ ...INVITED.worker, role: 'worker' });
  const crew = await Promise.all(CREW.map((name) => add({ name, role: 'worker' })));
  const team = await admin.call(putTeam, {
    params: { id: randomUUID() },
    body: {
      name: 'North yard crew',
      supervisorId: supervisor.id,
      memberIds: [worker, ...crew].map(({ id }) => id),
    },
  });
  return {
    admin,
    supervisor,
    worker,
    crew,
    teamId: team.id,
    today: dateIn(timeZone, services.clock()),
  };
}
