import { outbox } from '@safety/sync';
import { useMemo } from 'react';
import { useMe, useRows } from '../../core';
import { assets, stops } from './offline';
import { buildRegister, type Register } from './register';

/** Undefined while it is read. It reads every asset from the disk, so Home asks only when it must. */
export function useRegister(): Register | undefined {
  const { id: myId } = useMe();
  const stored = useRows(assets);
  const storedStops = useRows(stops);
  const entries = useRows(outbox);
  return useMemo(
    () => stored && storedStops && entries && buildRegister(stored, storedStops, entries, myId),
    [stored, storedStops, entries, myId],
  );
}
