import { createUser, putTeam } from '@safety/contract';
import { inTransaction } from '../../core/context';
import { route } from '../../core/http/route';
import { saveTeam } from './teams';
import { addPerson } from './users';

export const routes = [
  route(createUser, (context, { body }) => inTransaction(context, (tx) => addPerson(tx, body))),

  route(putTeam, (context, { params, body }) =>
    inTransaction(context, (tx) => saveTeam(tx, { ...body, id: params.id, orgId: tx.orgId })),
  ),
];
