import { accountFeed } from '@safety/contract';
import { feedSource } from '../../core/changes/feed-source';
import type { Feature } from '../../core/feature';
import { routes } from './routes';
import { selectUsers } from './users';

export { inWorkingSet, isReadable } from './scope';
export { addPerson, readUser } from './users';

export const people: Feature = {
  routes,
  feeds: [
    feedSource(accountFeed, (context) =>
      selectUsers(context).select('xid').where('id', '=', context.caller.id),
    ),
  ],
};
