import { foldText, matcherFor } from '@safety/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { List } from '../lists/list';
import type { RowContent } from '../lists/list-row';
import { useStrings } from '../strings';
import { Text } from '../text';
import { SEARCH_FROM, SearchField } from './search-field';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: RowContent['icon'];
}

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  /** How an option's row behaves. */
  row: (option: Option<Value>) => Partial<RowContent>;
}

/** Options as rows, with a search once there are many. */
export function OptionList<Value extends string>({ label, options, row }: Props<Value>): ReactNode {
  const t = useStrings();
  const [search, setSearch] = useState('');
  const all = useMemo(
    () =>
      options.map((option) => ({
        ...option,
        id: option.value,
        folded: foldText(`${option.label} ${option.detail ?? ''}`),
      })),
    [options],
  );
  const matches = matcherFor(search);
  return (
    <>
      {(all.length >= SEARCH_FROM || search !== '') && (
        <SearchField label={t('search')} value={search} onChange={setSearch} />
      )}
      <List
        key={search}
        search={search}
        label={label}
        source={{ data: all.filter(({ folded }) => matches(folded)) }}
        row={(option) => ({
          title: option.label,
          subtitle: option.detail,
          icon: option.icon,
          ...row(option),
        })}
        empty={<Text color="muted">{t('noMatches')}</Text>}
      />
    </>
  );
}
