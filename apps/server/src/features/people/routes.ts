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
import { inTransaction, type CallerContext } from '../../core/context';
import { takeTurn } from '../../core/database/sql';
import { forbidden } from '../../core/http/refusals';
import { route } from '../../core/http/route';
import { addPerson, changePerson } from './changes';
import { attachPhoto } from './photos';
import { removeTeam, saveTeam } from './teams';
import { findUsers, readUser, selectSupervisors } from './users';

function update(context: CallerContext, id: string, changes: UserChanges): Promise<User> {
  return inTransaction(context, async (tx) => {
    await takeTurn(tx, 'people');
    // A request that was let in just before its sender was shut out or erased must not undo that.
    const { active, role } = await readUser(tx, tx.caller.id);
    if (!active || role !== tx.caller.role) throw forbidden('Your access has just been changed.');
    await attachPhoto(tx, id, changes);
    return changePerson(tx, id, changes);
  });
}

export const routes = [
  route(createUser, (context, { body }) =>
    inTransaction(context, async (tx) => {
      const id = randomUUID();
      await attachPhoto(tx, id, body);
      return addPerson(tx, { language: context.t.language, ...body }, id);
    }),
  ),

  route(updateUser, (context, { params, body }) => update(context, params.id, body)),

  route(updateProfile, (context, { body }) => update(context, context.caller.id, body)),

  route(getUser, (context, { params }) => readUser(context, params.id)),

  route(listUsers, (context, { query }) => findUsers(context, query)),

  route(listSupervisors, async (context) => ({
    items: await selectSupervisors(context).orderBy('searchText').execute(),
    nextCursor: null,
  })),

  route(putTeam, (context, { params, body }) =>
    inTransaction(context, (tx) => saveTeam(tx, { ...body, id: params.id, orgId: tx.orgId })),
  ),

  route(deleteTeam, async (context, { params }) => {
    await inTransaction(context, (tx) => removeTeam(tx, params.id));
    return { ok: true } as const;
  }),
];
