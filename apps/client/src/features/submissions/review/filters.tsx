import { check, submissionFilters, type Problem, type SubmissionFilters } from '@safety/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useMe } from '../../../core';
import { compareNames, DateField, Select, useProblemText, type InputProps } from '../../../ui';
import { FilterBar } from '../../../ui/filter-bar';
import { useSites } from '../../organization';
import { useDirectory, useMembers } from '../../people';
import { useAllTemplates } from '../../templates';
import { useReviewStrings } from './strings';

type Name = keyof SubmissionFilters;
const NAMES = submissionFilters.keyof().options;

interface FiltersInAddress {
  /** Undefined while one of them is wrong. */
  value?: SubmissionFilters;
  problems?: Record<string, Problem>;
  typed: Partial<Record<Name, string>>;
  clear: () => void;
}

/** The filters are kept in the address, so that a reload, Back or a link shows the same forms. */
export function useSubmissionFilters(): FiltersInAddress {
  const params = useLocalSearchParams<Partial<Record<Name, string>>>();
  const given = NAMES.filter((name) => params[name]);
  const typed = Object.fromEntries(given.map((name) => [name, params[name]]));
  const clear = (): void =>
    router.setParams(Object.fromEntries(given.map((name) => [name, undefined])));
  return { ...check(submissionFilters, typed), typed, clear };
}

export function SubmissionFilterBar({ typed, problems, clear }: FiltersInAddress): ReactNode {
  const t = useReviewStrings();
  const problemText = useProblemText();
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
  const input = (name: Name): Omit<InputProps<string | null>, 'label'> => ({
    value: typed[name] ?? null,
    onChange: (value) => router.setParams({ [name]: value ?? undefined }),
    error: problems?.[name] && problemText(problems[name]),
  });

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
