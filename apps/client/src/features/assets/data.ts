import { outbox } from '@safety/sync';
import { useMemo } from 'react';
import { useMe, useRows } from '../../core';
import { isStillOffered, type StillOffered } from '../../core/named-rows';
import { useLookup } from '../../core/rows';
import type { Option } from '../../ui/inputs/option-list';
import { assetOptions } from './listing';
import { assets, stops } from './offline';
import { buildRegister, type Register } from './register';

/** Undefined while it is read. It reads every asset from the disk, so Home asks only when it must. */
export function useRegister(): Register | undefined {
  const { id: myId } = useMe();
  const stored = useLookup(assets);
  const storedStops = useRows(stops);
  const entries = useRows(outbox);
  return useMemo(
    () => stored && storedStops && entries && buildRegister(stored, storedStops, entries, myId),
    [stored, storedStops, entries, myId],
  );
}

/** For a picker: the assets in use, and `also` some that are retired. */
export function useAssetOptions(also?: StillOffered): Option<string>[] {
  const all = useRegister()?.all;
  return useMemo(
    () =>
      assetOptions((all ?? []).filter(({ id, retired }) => !retired || isStillOffered(id, also))),
    [all, also],
  );
}
