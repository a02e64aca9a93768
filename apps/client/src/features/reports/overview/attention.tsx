import type { ReactNode } from 'react';
import type { Source } from '../../../ui';
import { Headline } from '../../../ui/charts/headlines';
import { LOOKS } from './looks';
import { useStrings } from './strings';

interface Props<Data> {
  label: string;
  href: string;
  /** Its look while the count is above zero. */
  look: 'stop' | 'late';
  source: Source<Data>;
  /** Gives no count where nothing is set up to be counted, since a zero would pass for good news. */
  read: (data: Data) => { count?: number; note: string };
}

/** A count of things that are wrong. */
export function Attention<Data>({ look, source, read, ...link }: Props<Data>): ReactNode {
  const t = useStrings();
  const { data, error } = source;
  const unknown = { ...link, icon: LOOKS.unset.icon };
  if (data === undefined)
    return <Headline {...unknown} note={t(error ? 'unavailable' : 'loading')} />;
  const { count, note } = read(data);
  if (error) return <Headline {...unknown} count={count} note={t('stale')} />;
  if (count === undefined) return <Headline {...unknown} note={note} />;
  return <Headline {...link} {...LOOKS[count > 0 ? look : 'good']} count={count} note={note} />;
}
