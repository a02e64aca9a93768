import {
  acknowledgeAlert,
  closeAlert,
  getAlert,
  listAlertEvents,
  listAlerts,
  putPushToken,
  sendTestAlert,
} from '@safety/contract';
import { inTransaction } from '../../core/context';
import { route } from '../../core/http/route';
import { savePushToken } from './push-tokens';
import { readAlert, readEvents, readInbox } from './queries';
import { raiseTestAlert } from './raise';
import { acknowledge, close } from './respond';

export const routes = [
  route(listAlerts, (context, { query }) => readInbox(context, query.cursor)),

  route(getAlert, (context, { params }) => readAlert(context, params.id)),

  route(listAlertEvents, async (context, { params, query }) =>
    readEvents(context, (await readAlert(context, params.id)).id, query.cursor),
  ),

  route(acknowledgeAlert, (context, { params, body }) =>
    inTransaction(context, (tx) => acknowledge(tx, params.id, body.round)),
  ),

  route(closeAlert, (context, { params, body }) =>
    inTransaction(context, (tx) => close(tx, params.id, body)),
  ),

  route(sendTestAlert, (context, { body }) =>
    inTransaction(context, async (tx) => readAlert(tx, await raiseTestAlert(tx, body.recipientId))),
  ),

  route(putPushToken, async (context, { body }) => {
    await inTransaction(context, (tx) => savePushToken(tx, body.token));
    return { ok: true } as const;
  }),
];
