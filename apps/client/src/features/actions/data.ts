import {
  ApiError,
  getAction,
  listActions,
  type Action,
  type ActionFilters,
  type Endpoint,
} from '@safety/contract';
import { dateIn, isActionOverdue } from '@safety/domain';
import { outbox, type Entry } from '@safety/sync';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  useApiList,
  useApiQuery,
  useEntries,
  useIsOffline,
  useMe,
  useOrganization,
  useRows,
  useSync,
  useToday,
} from '../../core';
import { useLive } from '../../core/live';
import type { ListSource, Source } from '../../ui';
import { actions, reportDone, type QueuedCompletion } from './offline';

export interface ShownAction extends Action {
  /** A completion that the server has yet to confirm. */
  entry?: Entry<QueuedCompletion>;
}

function withCompletion(action: Action, entry: Entry<QueuedCompletion>, myId: string): ShownAction {
  const { note, photoKey = null, at, round } = entry.input.body;
  if (entry.failure || action.state !== 'open' || round !== action.round)
    return { ...action, entry };
  const report = { completedAt: at, completionNote: note, completionPhotoKey: photoKey };
  return { ...action, ...report, entry, state: 'completed', completedBy: myId };
}

interface OnDevice {
  /** By due date. Undefined while they are read. */
  held: ShownAction[] | undefined;
  /** A row from the server, with anything later that the device knows of it. */
  show: (action: Action) => ShownAction;
}

export function useHeldActions(): OnDevice {
  const me = useMe();
  const stored = useRows(actions);
  const entries = useEntries(reportDone) as Entry<QueuedCompletion>[];
  const known = [...entries.map(({ input }) => input.action), ...(stored ?? [])];
  const byId = new Map(known.map((action) => [action.id, action]));
  function show(given: Action): ShownAction {
    const own = byId.get(given.id) ?? given;
    const action = own.rowVersion > given.rowVersion ? own : given;
    const entry = entries.find(({ record }) => record === action.id);
    return entry ? withCompletion(action, entry, me.id) : action;
  }
  const held = [...byId.values()].map(show).sort((a, b) => a.dueOn.localeCompare(b.dueOn));
  return { held: stored && held, show };
}

/** Reads the endpoint again every so often, and whenever this device has sent or pulled something. */
export function useFollowed(endpoint: Endpoint): void {
  const { store } = useSync();
  const queries = useQueryClient();
  useLive(endpoint);
  useEffect(() => {
    const refresh = (): void =>
      void queries.invalidateQueries({ queryKey: [endpoint.path] }, { cancelRefetch: false });
    const stops = [store.subscribe(actions, refresh), store.subscribe(outbox, refresh)];
    return () => stops.forEach((stop) => stop());
  }, [store, queries, endpoint]);
}

/** From the server. Offline, those of the device's own that pass the filters. */
export function useActions(filters: ActionFilters): ListSource<ShownAction> {
  const source = useApiList(listActions, { query: filters });
  const { held, show } = useHeldActions();
  const { timeZone } = useOrganization();
  const today = useToday();
  const offline = useIsOffline();
  useFollowed(listActions);
  if (!offline) return { ...source, data: source.data?.map(show) };

  const { overdue, from, to, ...exact } = filters;
  function passes(action: Action): boolean {
    const day = dateIn(timeZone, action.openedAt);
    return (
      Object.entries(exact).every(([name, value]) => action[name as keyof Action] === value) &&
      (!overdue || overdue === String(isActionOverdue(action, today))) &&
      day >= (from ?? day) &&
      day <= (to ?? day)
    );
  }
  return { data: held?.filter(passes) };
}

export function useAction(id: string): Source<ShownAction> {
  const { data, error, refetch } = useApiQuery(getAction, { params: { id } });
  const { held, show } = useHeldActions();
  useFollowed(getAction);
  const own = held?.find((action) => action.id === id);
  if (own) return { data: data ? show(data) : own };
  const withdrawn = error instanceof ApiError && error.status === 404;
  return { data: data && !withdrawn ? show(data) : undefined, error: held && error, refetch };
}
