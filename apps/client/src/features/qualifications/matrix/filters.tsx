import { calendarDate, MATRIX_STATUSES, type MatrixFilter } from '@safety/contract';
import { jobTitleKey } from '@safety/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { useToday } from '../../../core';
import { DateField, Field, SearchField, Select, useIsRoomy } from '../../../ui';
import { FilterBar } from '../../../ui/inputs/filter-bar';
import type { Option } from '../../../ui/inputs/option-list';
import { useSiteOptions } from '../../organization';
import { useJobTitles, useTeamOptions } from '../../people';
import { clearFilter, setFilter, useFilter } from './address';
import { useStrings } from './strings';

const PAUSE_MS = 250;

/** What is being typed for a filter. It reaches the address after a pause, if it is `usable`. */
function useTyped(
  name: 'search' | 'date',
  usable: (text: string) => boolean,
): [text: string, onChange: (text: string | null) => void] {
  const applied = useFilter()[name] ?? '';
  const [typed, setTyped] = useState<string>();
  if (typed === applied) setTyped(undefined);
  const ready = typed !== undefined && usable(typed);
  useEffect(() => {
    if (!ready) return;
    const timer = setTimeout(() => setFilter({ [name]: typed || undefined }), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [name, typed, ready]);
  return [typed ?? applied, (text) => setTyped(text ?? '')];
}

function Search(): ReactNode {
  const [value, onChange] = useTyped('search', (text) => text.length <= 200);
  return <SearchField label={useStrings()('search')} value={value} onChange={onChange} />;
}

function LapsedBy(): ReactNode {
  const t = useStrings();
  const today = useToday();
  const usable = (text: string): boolean =>
    text === '' || (calendarDate.safeParse(text).success && text >= today);
  const [value, onChange] = useTyped('date', usable);
  return (
    <DateField
      label={t('date')}
      value={value || null}
      onChange={onChange}
      error={usable(value) ? undefined : t('notBefore')}
    />
  );
}

type Chosen = Extract<keyof MatrixFilter, 'teamId' | 'siteId' | 'jobTitle' | 'status'>;

export function Filters(): ReactNode {
  const t = useStrings();
  const roomy = useIsRoomy();
  const filter = useFilter();
  const titles = new Map(useJobTitles());
  if (filter.jobTitle) {
    const key = jobTitleKey(filter.jobTitle);
    titles.set(key, { people: 0, ...titles.get(key), title: filter.jobTitle });
  }

  const options: Record<Chosen, Option<string>[]> = {
    teamId: useTeamOptions(),
    siteId: useSiteOptions('all'),
    jobTitle: [...titles.values()].map(({ title, people }) => ({
      value: title,
      label: title,
      detail: t('people', { count: people }),
    })),
    status: MATRIX_STATUSES.map((value) => ({ value, label: t(value) })),
  };
  const names = Object.keys(options) as Chosen[];
  const count = ([...names, 'date', 'lacking'] as const).filter((name) => filter[name]).length;
  return (
    <FilterBar active={count} onClear={clearFilter} search={<Search />}>
      {roomy && <Field label={t('name')}>{() => <Search />}</Field>}
      {names.map((name) => (
        <Select
          key={name}
          label={t(name)}
          options={options[name]}
          value={filter[name] ?? null}
          onChange={(value) => setFilter({ [name]: value ?? undefined })}
        />
      ))}
      <LapsedBy />
    </FilterBar>
  );
}
