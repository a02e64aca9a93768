import { calendarDate, MATRIX_STATUSES, type MatrixFilter } from '@safety/contract';
import { jobTitleKey } from '@safety/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { useToday } from '../../../core';
import { Column, DateField, Field, SearchField, Select } from '../../../ui';
import { GridFilters } from '../../../ui/grid/grid-page';
import { FilterBar } from '../../../ui/inputs/filter-bar';
import type { Option } from '../../../ui/inputs/option-list';
import { useSiteOptions } from '../../organization';
import { useManagedTeams } from '../../people';
import { useJobTitles } from '../job-titles';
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

function Search({ label }: { label: string }): ReactNode {
  const [value, onChange] = useTyped('search', (text) => text.length <= 200);
  return <SearchField label={label} value={value} onChange={onChange} />;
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

/** On a phone, all but the search are behind a button. */
export function Filters({ folded }: { folded: boolean }): ReactNode {
  const t = useStrings();
  const filter = useFilter();
  const teams = useManagedTeams();
  const titles = new Map(useJobTitles());
  if (filter.jobTitle) {
    const key = jobTitleKey(filter.jobTitle);
    titles.set(key, { people: 0, ...titles.get(key), title: filter.jobTitle });
  }

  const options: Record<Chosen, Option<string>[]> = {
    teamId: teams?.map(({ id, name }) => ({ value: id, label: name })) ?? [],
    siteId: useSiteOptions('all'),
    jobTitle: [...titles.values()].map(({ title, people }) => ({
      value: title,
      label: title,
      detail: t('people', { count: people }),
    })),
    status: MATRIX_STATUSES.map((value) => ({ value, label: t(value) })),
  };
  const names = Object.keys(options) as Chosen[];
  const selects = names.map((name) => (
    <Select
      key={name}
      label={t(name)}
      clearable={false}
      options={[{ value: '', label: t('all') }, ...options[name]]}
      value={filter[name] ?? ''}
      onChange={(value) => setFilter({ [name]: value === '' ? undefined : value })}
    />
  ));
  if (!folded) {
    return (
      <GridFilters>
        <Field label={t('name')}>{() => <Search label={t('search')} />}</Field>
        {selects}
        <LapsedBy />
      </GridFilters>
    );
  }

  const count = ([...names, 'date', 'lacking'] as const).filter((name) => filter[name]).length;
  return (
    <Column>
      <Search label={t('searchByName')} />
      <FilterBar active={count} onClear={clearFilter}>
        {selects}
        <LapsedBy />
      </FilterBar>
    </Column>
  );
}
