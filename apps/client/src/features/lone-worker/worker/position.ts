import { reportPosition, type LoneSession, type Position } from '@safety/contract';
import { later, SECOND, type Instant } from '@safety/domain';
import { ownCollection, put, type Change } from '@safety/sync';
import { useEffect, useRef, useState } from 'react';
import { z } from 'zod';
import { useRow, useSync } from '../../../core';
import { every } from '../../../platform/wake';
import { watchLocation, type Fix, type LocationProblem } from '../../../platform/location';

const REPORT_EVERY_MS = 30 * SECOND;

const lastTap = ownCollection(
  'loneWorkerTap',
  z.object({ id: z.literal('last'), sessionId: z.string(), at: z.string() }),
);

/** Marks this device as the one that the worker has with them. */
export const tappedHere = (sessionId: string, at: Instant): Change =>
  put(lastTap, { id: 'last', sessionId, at });

export type LocationState = LocationProblem | 'elsewhere' | 'waiting' | 'on';

/** A browser left open in the office must not say that the worker is there. */
function useIsCarried(session: LoneSession | null | undefined): boolean {
  const tap = useRow(lastTap, 'last');
  if (!session || !tap) return false;
  const { id, startedAt, lastCheckIn } = session;
  return tap.at >= lastCheckIn || (tap.sessionId === id && lastCheckIn === startedAt);
}

/** Shares the position while a session runs. `latest` answers at once with whatever there is. */
export function usePosition(session: LoneSession | null | undefined): {
  /** Absent while no session runs. */
  state?: LocationState;
  latest: () => Position | null;
} {
  const sync = useSync();
  const [state, setState] = useState<LocationState>('waiting');
  const latest = useRef<Position | null>(null);
  const sessionId = useIsCarried(session) ? session?.id : undefined;

  useEffect(() => {
    if (!sessionId) return undefined;
    let reported: Position | undefined;
    const report = (): void => {
      const location = latest.current;
      if (!location || location === reported) return;
      sync.call(reportPosition, { body: { sessionId, location } }).then(
        () => (reported = location),
        () => undefined,
      );
    };
    const onFix = ({ coords, timestamp }: Fix): void => {
      const isFirst = !latest.current;
      const at = later(sync.now(), Math.min(0, timestamp - Date.now()));
      const accuracy = coords.accuracy !== null && coords.accuracy >= 0 ? coords.accuracy : null;
      latest.current = { lat: coords.latitude, lng: coords.longitude, accuracy, at };
      setState('on');
      if (isFirst) report();
    };
    const stops = [watchLocation(onFix, setState), every(REPORT_EVERY_MS, report)];
    return () => {
      for (const stop of stops) stop();
      latest.current = null;
      setState('waiting');
    };
  }, [sessionId, sync]);

  const elsewhere = session ? 'elsewhere' : undefined;
  return { state: sessionId ? state : elsewhere, latest: () => latest.current };
}
