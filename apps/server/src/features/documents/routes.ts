import { putDocument } from '@safety/contract';
import { inTransaction } from '../../core/context';
import { route } from '../../core/http/route';
import { saveDocument } from './queries';

export const routes = [
  route(putDocument, (context, { params, body }) =>
    inTransaction(context, (tx) => saveDocument(tx, params.id, body)),
  ),
];
