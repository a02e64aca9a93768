import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { SearchField } from '../../ui';
import { useStrings } from './strings';

const PAUSE_MS = 150;

/** Keeps the text to itself until typing pauses, so that a key redraws the box and not the list. */
export function AssetSearch({ onSearch }: { onSearch: (search: string) => void }): ReactNode {
  const t = useStrings();
  const [typed, setTyped] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => onSearch(typed)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, onSearch]);
  return <SearchField label={t('search')} value={typed} onChange={setTyped} />;
}
