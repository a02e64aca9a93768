import type { Document } from '@safety/contract';
import { deviceFiles } from '@safety/sync';
import { useCallback, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useRow, useRows, useSync } from '../../core';
import { folders, pathFinder } from '../folders';
import { keepOffline, type DownloadProgress } from './keeping';
import { keepChoices, keepRule, newestCopy } from './offline';

export function useNewestCopy(document: Document): string | undefined {
  const { store } = useSync();
  const subscribe = useCallback(
    (onChange: () => void) => store.subscribe(deviceFiles, onChange),
    [store],
  );
  return useSyncExternalStore(subscribe, () => newestCopy(store, document));
}

/**
 * Whether a stored file's bytes are still there: a browser or a restored backup may have dropped
 * them. If so they are fetched again. Undefined until that is known.
 */
export function useHasBytes(key: string | undefined): boolean | undefined {
  const { files } = useSync();
  const file = useRow(deviceFiles, key ?? '');
  const [checked, setChecked] = useState<{ file: object; found: boolean }>();
  useEffect(() => {
    if (!file) return;
    files.fetch(file.id).then(
      () => setChecked({ file, found: true }),
      () => setChecked({ file, found: false }),
    );
  }, [files, file]);
  if (!file) return false;
  return checked?.file === file ? checked.found : undefined;
}

export interface OfflineCopies {
  isKept: ReturnType<typeof keepRule>;
  /** Takes the id of a document or a folder. */
  keep: (id: string) => Promise<void>;
}

/** `progress` is that of all the downloads that `copies.keep` has under way. */
export function useOfflineCopies(): {
  copies: OfflineCopies;
  progress: DownloadProgress | undefined;
} {
  const sync = useSync();
  const choices = useRows(keepChoices);
  const allFolders = useRows(folders);
  const [jobs, setJobs] = useState<readonly (DownloadProgress & { job: symbol })[]>([]);

  const keep = useCallback(
    (id: string) => {
      const job = Symbol(id);
      const others = (all: typeof jobs): typeof jobs => all.filter((other) => other.job !== job);
      return keepOffline(sync, id, (progress) =>
        setJobs((all) => [...others(all), { ...progress, job }]),
      ).finally(() => setJobs(others));
    },
    [sync],
  );
  const copies = useMemo(
    () => ({ keep, isKept: keepRule(choices ?? [], pathFinder(allFolders ?? [])) }),
    [keep, choices, allFolders],
  );

  const sum = (part: keyof DownloadProgress): number =>
    jobs.reduce((bytes, job) => bytes + job[part], 0);
  return {
    copies,
    progress: jobs.length > 0 ? { done: sum('done'), total: sum('total') } : undefined,
  };
}
