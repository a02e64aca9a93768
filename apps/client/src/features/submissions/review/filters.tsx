import type { SubmissionFilters } from '@safety/contract';
import type { ReactNode } from 'react';
import type { AddressFilters } from '../../../core/address-filters';
import { compareNames, DateField, Select } from '../../../ui';
import { FilterBar } from '../../../ui/inputs/filter-bar';
import { useSiteOptions } from '../../organization';
import { useManagedPeople, usePersonOptions } from '../../people';
import { useAllTemplates } from '../../templates';
import { useReviewStrings } from './strings';

export function SubmissionFilterBar({
  active,
  input,
  clear,
}: AddressFilters<SubmissionFilters>): ReactNode {
  const t = useReviewStrings();
  const templates = useAllTemplates() ?? [];
  const sites = useSiteOptions('all');
  const people = usePersonOptions(useManagedPeople()?.all, 'all');

  const forms = templates
    .map(({ id, title, retired }) => ({
      value: id,
      label: title,
      detail: retired ? t('retired') : undefined,
    }))
    .sort((a, b) => compareNames(a.label, b.label));

  return (
    <FilterBar active={active} onClear={clear}>
      <Select label={t('form')} options={forms} {...input('templateId')} />
      <Select label={t('person')} options={people} {...input('userId')} />
      {sites.length > 0 && <Select label={t('site')} options={sites} {...input('siteId')} />}
      <DateField label={t('from')} {...input('from')} />
      <DateField label={t('to')} {...input('to')} />
    </FilterBar>
  );
}
