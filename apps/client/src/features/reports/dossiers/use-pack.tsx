import {
  getAuditPackProgress,
  makeAuditPack,
  NoConnection,
  type PackProgress,
  type PackScope,
} from '@safety/contract';
import { SECOND } from '@safety/domain';
import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import { useSync } from '../../../core';
import { useDownload } from '../../../core/files/use-download';
import { formatSize, Notice, Progress } from '../../../ui';
import { useStrings } from './strings';

interface Packing {
  make: (scope: PackScope) => Promise<void>;
  /** Set while a pack is being made. */
  stop?: () => void;
  /** How far it has got, or how it ended. */
  status: ReactNode;
}

export function usePack(name: string): Packing {
  const t = useStrings();
  const { call } = useSync();
  const download = useDownload();
  const [running, setRunning] = useState<AbortController>();
  const [heard, setHeard] = useState<PackProgress & { of: AbortController; size: string }>();
  const [ending, setEnding] = useState<ComponentProps<typeof Notice>>();
  useEffect(() => () => running?.abort(), [running]);

  async function make(body: PackScope): Promise<void> {
    const params = { id: uuid() };
    const ask = (): Promise<PackProgress | undefined> =>
      call(getAuditPackProgress, { params }).catch(() => undefined);
    // The transfer aborts by itself too, when it stalls. That is a failure, and not a stop.
    const [stopper, abort] = [new AbortController(), new AbortController()];
    stopper.signal.addEventListener('abort', () => abort.abort());
    let size = formatSize(0);
    const watch = setInterval(
      () => void ask().then((progress) => progress && setHeard({ ...progress, of: stopper, size })),
      SECOND,
    );
    setEnding(undefined);
    setRunning(stopper);
    try {
      const watcher = { abort, onBytes: (bytes: number) => void (size = formatSize(bytes)) };
      await download(makeAuditPack, { params, body }, { name, type: 'application/zip' }, watcher);
      const { finished, problems: count } = (await ask()) ?? {};
      if (!finished) setEnding({ tone: 'warning', message: t('unconfirmed') });
      else if (count) setEnding({ tone: 'warning', message: t('problems', { count }) });
      else setEnding({ tone: 'valid', message: t('whole') });
    } catch (error) {
      if (stopper.signal.aborted) setEnding({ tone: 'muted', message: t('stopped') });
      else if (error instanceof NoConnection) setEnding({ tone: 'danger', message: t('brokeOff') });
      else throw error;
    } finally {
      clearInterval(watch);
      setRunning(undefined);
    }
  }

  if (!running) return { make, status: ending && <Notice {...ending} /> };
  const { done = 0, records = 0, size = '' } = heard?.of === running ? heard : {};
  const label = records > 0 ? t('progress', { done, records, size }) : t('starting');
  return {
    make,
    stop: () => running.abort(),
    status: <Progress label={label} fraction={done / Math.max(1, records)} />,
  };
}
