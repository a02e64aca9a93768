import { accountFeed, directoryFeed, membersFeed, teamsFeed } from '@safety/contract';
import { feedSource } from '../../core/changes/feed-source';
import { inWorkingSet } from './scope';
import { selectTeams, teamIdsOf } from './teams';
import { selectDirectory, selectUsers } from './users';

export const feeds = [
  feedSource(accountFeed, (context) =>
    selectUsers(context).select('xid').where('id', '=', context.caller.id),
  ),

  feedSource(directoryFeed, (context) => selectDirectory(context).select('xid')),

  feedSource(membersFeed, (context) =>
    selectUsers(context).select('xid').where(inWorkingSet(context.caller, 'id')),
  ),

  feedSource(teamsFeed, (context) => {
    const { id, role } = context.caller;
    const all = selectTeams(context).select(['xid', 'deleted as gone']);
    if (role === 'admin') return all;
    return all.where((eb) => eb('supervisorId', '=', id).or('id', 'in', teamIdsOf(context, id)));
  }),
];
