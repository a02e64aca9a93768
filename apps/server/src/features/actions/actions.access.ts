import {
  assignAction,
  closeAction,
  completeAction,
  getAction,
  listActionEvents,
  listActions,
  openAction,
  sendActionBack,
} from '@safety/contract';
import type { AccessCase } from '@safety/testing/access-case';
import { actionInput, completionOf, openByHand, reportDone } from '@safety/testing/actions';

const secret = 'Guard the pit';

/** The worker owns it, and their supervisor opened it. */
const onAction = (endpoint, by, inputOf = () => ({}), others = 'refused') => ({
  endpoint,
  by,
  colleague: others,
  outsider: others,
  async arrange(org) {
    const action = await openByHand(org.supervisor, org.worker, { title: secret });
    return { params: { id: action.id }, ...(await inputOf(action, org)), secret };
  },
});

const body = { note: 'Checked on site' };

export const cases: AccessCase[] = [
  {
    endpoint: openAction,
    by: 'supervisor',
    colleague: 'allowed',
    outsider: 'refused',
    // Each call opens its own, since a second person cannot use the first one's id.
    arrange: async (org) => ({ body: { toJSON: () => actionInput(org.worker).body } }),
  },
  onAction(listActions, 'worker', undefined, 'unaware'),
  onAction(getAction, 'worker'),
  onAction(listActionEvents, 'worker'),
  onAction(completeAction, 'worker', (action) => completionOf(action)),
  onAction(assignAction, 'supervisor', () => ({ body: { dueOn: '2100-02-01' } })),
  onAction(closeAction, 'supervisor', () => ({ body })),
  onAction(sendActionBack, 'supervisor', (action, org) =>
    reportDone(org.worker, action).then(() => ({ body })),
  ),
];
