import { putFolder } from '@safety/contract';
import { inTransaction } from '../../core/context';
import { route } from '../../core/http/route';
import { saveFolder } from './tree';

export const routes = [
  route(putFolder, (context, { params, body }) =>
    inTransaction(context, (tx) => saveFolder(tx, { ...body, id: params.id, orgId: tx.orgId })),
  ),
];
