import { randomUUID } from 'node:crypto';
import {
  createUser,
  deleteTeam,
  getUser,
  listSupervisors,
  listUsers,
  putTeam,
  updateProfile,
  updateUser,
  type User,
  type UserChanges,
} from '@safety/contract';
import type { CallerContext } from '../../core/context';
import { forbidden } from '../../core/http/refusals';
import { route, writeRoute } from '../../core/http/route';
import { addPerson, changePerson } from './changes';
import { attachPhoto } from './photos';
import { removeTeam, saveTeam, setTeamsOf } from './teams';
import { findUsers, lockPeople, readUser, selectSupervisors } from './users';

async function update(tx: CallerContext, id: string, changes: UserChanges): Promise<User> {
  await lockPeople(tx);
  // A request that was let in just before its sender was shut out or erased must not undo that.
  const { active, role } = await readUser(tx, tx.caller.id);
  if (!active || role !== tx.caller.role) throw forbidden('Your access has just been changed.');
  await attachPhoto(tx, id, changes);
  return changePerson(tx, id, changes);
}

export const routes = [
  writeRoute(createUser, async (tx, { body: { teamIds, ...details } }) => {
    const id = randomUUID();
    await lockPeople(tx);
    await attachPhoto(tx, id, details);
    const person = await addPerson(tx, { language: tx.t.language, ...details }, id);
    if (teamIds) await setTeamsOf(tx, id, teamIds);
    return person;
  }),

  writeRoute(updateUser, async (tx, { params: { id }, body: { teamIds, ...changes } }) => {
    const person = await update(tx, id, changes);
    if (teamIds && !person.anonymous) await setTeamsOf(tx, id, teamIds);
    return person;
  }),

  writeRoute(updateProfile, (tx, { body }) => update(tx, tx.caller.id, body)),

  route(getUser, (context, { params }) => readUser(context, params.id)),

  route(listUsers, (context, { query }) => findUsers(context, query)),

  route(listSupervisors, async (context) => ({
    items: await selectSupervisors(context).orderBy('searchText').execute(),
    nextCursor: null,
  })),

  writeRoute(putTeam, (tx, { params, body }) =>
    saveTeam(tx, { ...body, id: params.id, orgId: tx.orgId }),
  ),

  writeRoute(deleteTeam, (tx, { params }) => removeTeam(tx, params.id)),
];
