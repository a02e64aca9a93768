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
import { route } from '../../core/http/route';
import { readEvents } from './events';
import { openByHand } from './open';
import { filterActions, readableAction, selectActions } from './queries';
import { assign, close, complete, sendBack } from './steps';

/** Answers the action as the step left it, even if the caller gave it to someone out of their sight. */
function take(
  context: CallerContext,
  id: string,
  step: (tx: CallerContext) => Promise<void>,
): Promise<Action> {
  return inTransaction(context, async (tx) => {
    await step(tx);
    return selectActions(tx).where('id', '=', id).executeTakeFirstOrThrow();
  });
}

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

  route(openAction, (context, { body }) => take(context, body.id, (tx) => openByHand(tx, body))),

  route(assignAction, (context, { params: { id }, body }) =>
    take(context, id, (tx) => assign(tx, id, body)),
  ),

  route(completeAction, async (context, { params: { id }, body }) => {
    const counted = await inTransaction(context, (tx) => complete(tx, id, body));
    return { counted, action: (await readableAction(context, id).executeTakeFirst()) ?? null };
  }),

  route(closeAction, (context, { params: { id }, body }) =>
    take(context, id, (tx) => close(tx, id, body)),
  ),

  route(sendActionBack, (context, { params: { id }, body }) =>
    take(context, id, (tx) => sendBack(tx, id, body)),
  ),
];
