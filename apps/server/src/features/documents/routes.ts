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
import { route, writeRoute } from '../../core/http/route';
import { saveFiling } from './filing';
import { readOwing, readProgress, readSignatures } from './progress';
import { request, withdraw } from './requests';
import { saveDocument, saveRevision } from './revisions';
import { saveSignature } from './signatures';

export const routes = [
  writeRoute(putDocument, (tx, { params, body }) => saveDocument(tx, params.id, body)),

  writeRoute(fileDocument, (tx, { params, body }) => saveFiling(tx, params.id, body)),

  writeRoute(publishRevision, (tx, { params, body }) => saveRevision(tx, params.id, body)),

  writeRoute(requestSignatures, (tx, { params, body }) => request(tx, params.id, body)),

  writeRoute(withdrawSignatureRequests, (tx, { params, body }) => withdraw(tx, params.id, body)),

  writeRoute(signDocument, (tx, { params, body }) => saveSignature(tx, params.id, body)),

  route(getSigningProgress, (context, { params }) => readProgress(context, params.id)),

  route(listOwedSignatures, (context, { params, query }) => readOwing(context, params.id, query)),

  route(listDocumentSignatures, (context, { params, query }) =>
    readSignatures(context, params.id, query),
  ),
];
