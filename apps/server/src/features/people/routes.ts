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
import { attachFiles } from '../../core/files/attachments';
import { route } from '../../core/http/route';
import { addPerson, changePerson } from './changes';
import { photoFiles } from './photos';
import { removeTeam, saveTeam } from './teams';
import { findUsers, readUser, selectSupervisors } from './users';

function update(context: CallerContext, id: string, changes: UserChanges): Promise<User> {
  return inTransaction(context, async (tx) => {
    await attachFiles(tx, photoFiles, id, changes.photoKey ? [changes.photoKey] : []);
    return changePerson(tx, id, changes);
  });
}

export const routes = [
  route(createUser, (context, { body }) => inTransaction(context, (tx) => addPerson(tx, body))),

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
