import { getPlan } from '@safety/contract';
import { cachedCollection, pullState, put } from '@safety/sync';
import { useEffect } from 'react';
import { z } from 'zod';
import { useRow } from './rows';
import { useSync } from './sync-context';

/** The plan as it was last read, with the version that the organization's row had then. */
export const knownPlan = cachedCollection(
  'plan',
  getPlan.response.extend({ id: z.literal('plan'), organizationVersion: z.int() }),
);

/** Reads the plan when the organization's row has changed, and after each pull until that works. */
export function useKeptPlan(organizationVersion: number | undefined): void {
  const { call, store } = useSync();
  const known = useRow(knownPlan, 'plan');
  const pulled = useRow(pullState, 'pull');
  const behind = known !== undefined && known?.organizationVersion !== organizationVersion;

  useEffect(() => {
    if (!behind || !pulled || organizationVersion === undefined) return;
    call(getPlan, {})
      .then((plan) => store.write([put(knownPlan, { ...plan, id: 'plan', organizationVersion })]))
      // The last known plan stands.
      .catch(() => undefined);
  }, [behind, pulled, organizationVersion, call, store]);
}
