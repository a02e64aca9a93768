import {
  acknowledgeAlert,
  closeAlert,
  getAlert,
  listAlertEvents,
  listAlerts,
  putPushToken,
  sendTestAlert,
} from '@safety/contract';
import { route, writeRoute } from '../../core/http/route';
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

  writeRoute(acknowledgeAlert, (tx, { params, body }) => acknowledge(tx, params.id, body.round)),

  writeRoute(closeAlert, (tx, { params, body }) => close(tx, params.id, body)),

  writeRoute(sendTestAlert, async (tx, { body }) =>
    readAlert(tx, await raiseTestAlert(tx, body.recipientId)),
  ),

  writeRoute(putPushToken, (tx, { body }) => savePushToken(tx, body.token)),
];
