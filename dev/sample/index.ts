import { closeFirstSteps, logout } from '@safety/contract';
import { sendInvitation, type Services } from '@safety/server';
import { addActions } from './actions';
import { addAssets } from './assets';
import { addAssignments } from './assignments';
import { addCertificates } from './certificates';
import { addCourses } from './courses';
import { addFolders } from './folders';
import { addPeople, INVITED } from './people';
import { addRequirements } from './requirements';
import { addScans } from './scans';

/** Makes the sample organization in an empty database; later, repeats the invitations still open. */
export async function prepareSample(services: Services): Promise<void> {
  const { db } = services;
  if (await db.selectFrom('organizations').select('id').executeTakeFirst()) {
    const addresses = Object.values(INVITED).map(({ email }) => email);
    const invited = await db
      .selectFrom('users')
      .select('id')
      .where('email', 'in', addresses)
      .orderBy('email')
      .execute();
    for (const { id } of invited) await sendInvitation(services, { userId: id });
    return;
  }

  const sample = await addPeople(services);
  await Promise.all([addFolders(sample), addCertificates(sample), addCourses(sample)]);
  await Promise.all([addRequirements(sample), addAssets(sample), addAssignments(sample)]);
  await Promise.all([addScans(sample), addActions(sample)]);

  const { admin, supervisor, worker, crew } = sample;
  await admin.call(closeFirstSteps, {});
  for (const person of [admin, supervisor, worker, ...crew]) await person.call(logout, {});
}
