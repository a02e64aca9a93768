import { ACTION_STATES, type ActionFilters } from '@safety/contract';
import type { ReactNode } from 'react';
import type { AddressFilters } from '../../../core/address-filters';
import { Select } from '../../../ui';
import { FilterBar } from '../../../ui/inputs/filter-bar';
import { useAssetOptions } from '../../assets';
import { useSiteOptions } from '../../organization';
import { useDirectory, usePersonOptions } from '../../people';
import { useStrings } from './strings';

export function Filters({ active, clear, input }: AddressFilters<ActionFilters>): ReactNode {
  const t = useStrings();
  const people = usePersonOptions(useDirectory()?.all, 'all');
  const assets = useAssetOptions('all');
  const sites = useSiteOptions('all');
  const states = ACTION_STATES.map((value) => ({ value, label: t(value) }));
  const lateness = [
    { value: 'true', label: t('overdue') },
    { value: 'false', label: t('notOverdue') },
  ];
  return (
    <FilterBar active={active} onClear={clear}>
      <Select label={t('state')} options={states} {...input('state')} />
      <Select label={t('due')} options={lateness} {...input('overdue')} />
      <Select label={t('owner')} options={people} {...input('ownerId')} />
      {assets.length > 0 && <Select label={t('asset')} options={assets} {...input('assetId')} />}
      {sites.length > 0 && <Select label={t('site')} options={sites} {...input('siteId')} />}
    </FilterBar>
  );
}
