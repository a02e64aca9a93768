import {
  assignAction,
  closeAction,
  completeAction,
  getAction,
  listActionEvents,
  listActions,
  openAction,
  sendActionBack,
  type Action,
} from '@safety/contract';
import { sql } from 'kysely';
import { inTransaction, type CallerContext } from '../../core/context';
import { readPage } from '../../core/database/paging';
import { notFound } from '../../core/http/refusals';
import { route, writeRoute } from '../../core/http/route';
import { readEvents } from './events';
import { openByHand } from './open';
import { filterActions, readableAction, selectActions } from './queries';
import { assign, close, complete, sendBack } from './steps';

/** A step answers the action as it left it, even if the caller gave it to someone out of their sight. */
const readAfterStep = (context: CallerContext, id: string): Promise<Action> =>
  selectActions(context).where('id', '=', id).executeTakeFirstOrThrow();

export const routes = [
  route(listActions, (context, { query }) =>
    readPage(filterActions(context, query), { by: sql`list_order`, id: 'id' }, query.cursor),
  ),

  route(getAction, (context, { params: { id } }) =>
    readableAction(context, id).executeTakeFirstOrThrow(notFound),
  ),

  route(listActionEvents, async (context, { params: { id }, query }) => {
    await readableAction(context, id).executeTakeFirstOrThrow(notFound);
    return readEvents(context, id, query.cursor);
  }),

  writeRoute(openAction, (tx, { body }) =>
    openByHand(tx, body).then(() => readAfterStep(tx, body.id)),
  ),

  writeRoute(assignAction, (tx, { params: { id }, body }) =>
    assign(tx, id, body).then(() => readAfterStep(tx, id)),
  ),

  route(completeAction, async (context, { params: { id }, body }) => {
    const counted = await inTransaction(context, (tx) => complete(tx, id, body));
    return { counted, action: (await readableAction(context, id).executeTakeFirst()) ?? null };
  }),

  writeRoute(closeAction, (tx, { params: { id }, body }) =>
    close(tx, id, body).then(() => readAfterStep(tx, id)),
  ),

  writeRoute(sendActionBack, (tx, { params: { id }, body }) =>
    sendBack(tx, id, body).then(() => readAfterStep(tx, id)),
  ),
];
