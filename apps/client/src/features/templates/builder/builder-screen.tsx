import { getWorkbench, NoConnection, type Workbench } from '@safety/contract';
import { useQuery } from '@tanstack/react-query';
import { useId, useState, type ReactNode } from 'react';
import { useSync } from '../../../core';
import { Loaded, Notice, Screen } from '../../../ui';
import { decimalMark } from '../../../ui/language/current';
import { Builder } from './builder';
import { DraftSaver, RETRY_MS } from './model/draft-saver';
import { unsentWork, type Unsent } from './model/unsent';
import { useStrings } from './strings';
import { useSaving } from './use-saving';

const ONCE = { staleTime: 'static', gcTime: 0 } as const;

function OpenBuilder({
  id,
  ...start
}: {
  id: string;
  bench: Workbench;
  unsent?: Unsent;
}): ReactNode {
  const sync = useSync();
  const [saver] = useState(() => new DraftSaver(sync, id, decimalMark(), start));
  const saved = useSaving(saver);
  return <Builder key={saved.loads} saver={saver} saved={saved} />;
}

export function BuilderScreen({ id }: { id: string }): ReactNode {
  const t = useStrings();
  const { call, store } = useSync();
  // Both are read once for each visit, never from an earlier one. From then on the saver keeps up.
  const visit = useId();
  const source = useQuery({
    queryKey: [getWorkbench.path, id, visit],
    queryFn: () => call(getWorkbench, { params: { id } }),
    refetchInterval: ({ state }) => state.error instanceof NoConnection && RETRY_MS,
    ...ONCE,
  });
  const { data: rows } = useQuery({
    queryKey: [unsentWork.table, id, visit],
    queryFn: () => store.read(unsentWork),
    throwOnError: true,
    ...ONCE,
  });
  const unsent = rows?.find(({ templateId }) => templateId === id);

  if (source.data && rows) {
    return <OpenBuilder key={id} id={id} bench={source.data} unsent={unsent} />;
  }
  return (
    <Screen kind="form" title={t('builder')} parent="/templates">
      <Loaded source={source}>{() => null}</Loaded>
      {unsent && source.isError && <Notice tone="primary" message={t('waitingHere')} />}
    </Screen>
  );
}
