import { putTeam, type Input, type Team } from '@safety/contract';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useApiWrite, useSync } from '../../core';
import { editedFields } from '../../core/edits';
import { teams } from './data';

type Details = Input<typeof putTeam>['body'];

/** What was edited since `opened`, laid over the team as it is now. */
function withEdits(latest: Team, opened: Team, saved: Details): Details {
  const edits = editedFields<Pick<Team, keyof Details>>(opened, saved);
  const [was, is] = [new Set(opened.memberIds), new Set(saved.memberIds)];
  const kept = latest.memberIds.filter((id) => is.has(id) || !was.has(id));
  const added = saved.memberIds.filter((id) => !was.has(id));
  return {
    name: edits.name ?? latest.name,
    // If theirs has since been deactivated, the server asks for another.
    supervisorId: edits.supervisorId ?? latest.supervisorId ?? saved.supervisorId,
    memberIds: [...new Set([...kept, ...added])],
  };
}

/** The API takes a whole team, so a form left open would otherwise undo another admin's changes. */
export function useSaveTeam(team: Team | undefined): (saved: Details) => Promise<Team> {
  const sync = useSync();
  const write = useApiWrite();
  const [opened] = useState(team);
  const [id] = useState(() => team?.id ?? uuid());
  return async (saved) => {
    if (opened) await sync.pull();
    const latest = sync.store.get(teams, id);
    const body = opened && latest ? withEdits(latest, opened, saved) : saved;
    return write(putTeam, { params: { id }, body });
  };
}
