import type { SubmissionFilters } from '@safety/contract';
import { useMemo, type ReactNode } from 'react';
import { useMe } from '../../../core';
import type { AddressFilters } from '../../../core/address-filters';
import { compareNames, DateField, Select } from '../../../ui';
import { FilterBar } from '../../../ui/filter-bar';
import { useSites } from '../../organization';
import { useDirectory, useMembers } from '../../people';
import { useAllTemplates } from '../../templates';
import { useReviewStrings } from './strings';

export function SubmissionFilterBar({
  typed,
  input,
  clear,
}: AddressFilters<SubmissionFilters>): ReactNode {
  const t = useReviewStrings();
  const templates = useAllTemplates() ?? [];
  const sites = useSites()?.all ?? [];
  const [everyone, members] = [useDirectory(), useMembers()];
  const people = (useMe().role === 'admin' ? everyone : members)?.all;

  const forms = templates
    .map(({ id, title, retired }) => ({
      value: id,
      label: title,
      detail: retired ? t('retired') : undefined,
    }))
    .sort((a, b) => compareNames(a.label, b.label));
  const submitters = useMemo(
    () =>
      people?.map(({ id, name, jobTitle, active }) => ({
        value: id,
        label: name,
        detail: active ? (jobTitle ?? undefined) : t('deactivated'),
      })),
    [people, t],
  );
  const places = sites.map(({ id, name, closed }) => ({
    value: id,
    label: name,
    detail: closed ? t('closed') : undefined,
  }));

  return (
    <FilterBar active={Object.keys(typed).length} onClear={clear}>
      <Select label={t('form')} options={forms} {...input('templateId')} />
      <Select label={t('person')} options={submitters ?? []} {...input('userId')} />
      {places.length > 0 && <Select label={t('site')} options={places} {...input('siteId')} />}
      <DateField label={t('from')} {...input('from')} />
      <DateField label={t('to')} {...input('to')} />
    </FilterBar>
  );
}
