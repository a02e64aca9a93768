import type { HistoryFilters } from '@safety/contract';
import type { ReactNode } from 'react';
import type { AddressFilters } from '../../../core/address-filters';
import { Button, Column, compareNames, DateField, Notice, Select } from '../../../ui';
import { FilterBar } from '../../../ui/inputs/filter-bar';
import { useDirectory, usePersonOptions } from '../../people';
import { KINDS } from './kinds';
import { useStrings } from './strings';
import { useWording } from './wording';

export function HistoryFilterBar({
  typed,
  active,
  input,
  clear,
}: AddressFilters<HistoryFilters>): ReactNode {
  const t = useStrings();
  const wording = useWording();
  const people = usePersonOptions(useDirectory()?.all, 'all');
  const kinds = [...new Set([...Object.keys(KINDS), ...(typed.kind ? [typed.kind] : [])])]
    .map((value) => ({ value, label: wording.kind(value) }))
    .sort((a, b) => compareNames(a.label, b.label));
  return (
    <Column>
      <FilterBar active={active} onClear={clear}>
        <Select label={t('kind')} options={kinds} {...input('kind')} />
        <Select label={t('actor')} options={people} {...input('actorId')} />
        <Select label={t('subject')} options={people} {...input('subjectId')} />
        <DateField label={t('from')} {...input('from')} />
        <DateField label={t('to')} {...input('to')} />
      </FilterBar>
      {typed.recordId !== undefined && (
        <Notice tone="primary" message={t('oneRecord')}>
          <Button label={t('allRecords')} onPress={() => input('recordId').onChange(null)} />
        </Notice>
      )}
    </Column>
  );
}
