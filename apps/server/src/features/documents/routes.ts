import {
  fileDocument,
  getSigningProgress,
  listDocumentSignatures,
  listOwedSignatures,
  publishRevision,
  putDocument,
  requestSignatures,
  signDocument,
  withdrawSignatureRequests,
} from '@safety/contract';
import { inTransaction } from '../../core/context';
import { route } from '../../core/http/route';
import { saveFiling } from './filing';
import { readOwing, readProgress, readSignatures } from './progress';
import { request, withdraw } from './requests';
import { saveDocument, saveRevision } from './revisions';
import { saveSignature } from './signatures';

export const routes = [
  route(putDocument, (context, { params, body }) =>
    inTransaction(context, (tx) => saveDocument(tx, params.id, body)),
  ),

  route(fileDocument, (context, { params, body }) =>
    inTransaction(context, (tx) => saveFiling(tx, params.id, body)),
  ),

  route(publishRevision, (context, { params, body }) =>
    inTransaction(context, (tx) => saveRevision(tx, params.id, body)),
  ),

  route(requestSignatures, async (context, { params, body }) => {
    await inTransaction(context, (tx) => request(tx, params.id, body));
    return { ok: true } as const;
  }),

  route(withdrawSignatureRequests, async (context, { params, body }) => {
    await inTransaction(context, (tx) => withdraw(tx, params.id, body));
    return { ok: true } as const;
  }),

  route(signDocument, (context, { params, body }) =>
    inTransaction(context, (tx) => saveSignature(tx, params.id, body)),
  ),

  route(getSigningProgress, (context, { params }) => readProgress(context, params.id)),

  route(listOwedSignatures, (context, { params, query }) => readOwing(context, params.id, query)),

  route(listDocumentSignatures, (context, { params, query }) =>
    readSignatures(context, params.id, query),
  ),
];
