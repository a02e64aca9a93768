import { getPlan, putPlan } from '@safety/contract';
import { inTransaction } from '../../core/context';
import { route } from '../../core/http/route';
import { changeOrganization } from './queries';

export const routes = [
  route(getPlan, ({ caller }) => Promise.resolve(caller)),

  route(putPlan, async (context, { body }) => {
    await inTransaction(context, (tx) => changeOrganization(tx, body));
    return body;
  }),
];
