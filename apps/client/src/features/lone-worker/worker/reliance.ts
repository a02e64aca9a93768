import { ownCollection, put } from '@safety/sync';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { useRow, useSync } from '../../../core';

const reliance = ownCollection(
  'loneWorkerReliance',
  z.object({ id: z.literal('mine'), relies: z.boolean() }),
);

/** Whether the worker believes that they are monitored. It is stored, since the app may be closed when that stops being true. */
export function useReliance(): [relies: boolean, set: (relies: boolean) => void] {
  const { store } = useSync();
  const stored = useRow(reliance, 'mine');
  const [relies, setRelies] = useState<boolean>();
  useEffect(() => {
    if (relies === undefined) return;
    store.write([put(reliance, { id: 'mine', relies })]).catch(() => undefined);
  }, [store, relies]);
  return [relies ?? stored?.relies ?? false, setRelies];
}
