import type { HolderFilters } from '@safety/contract';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useMe } from '../../../core';
import type { AddressFilters } from '../../../core/address-filters';
import { Button, Empty, Notice, Screen, Select } from '../../../ui';
import { FilterBar } from '../../../ui/inputs/filter-bar';
import { useSiteOptions } from '../../organization';
import { useTeamOptions } from '../../people';
import { ExportButton } from './export-action';
import { useStrings } from './strings';

interface Props<Filters> {
  kind: 'certificates' | 'courses';
  filters: AddressFilters<Filters>;
  /** The inputs of the filters that only this report has. */
  inputs: ReactNode[];
  children: (filters: Filters, empty: ReactNode) => ReactNode;
}

/** A list of people's records, with its filters and its Export button. */
export function ReportFrame<Filters extends HolderFilters>({
  kind,
  filters: { value, active, input, clear },
  inputs,
  children,
}: Props<Filters>): ReactNode {
  const t = useStrings();
  const isAdmin = useMe().role === 'admin';
  const sites = useSiteOptions('all');
  const teams = useTeamOptions();
  const showAll = <Button label={t('showAll')} onPress={clear} />;
  const empty =
    active > 0 ? (
      <Empty icon={SearchX} title={t('noMatch')} message={t('noMatchMessage')}>
        {showAll}
      </Empty>
    ) : (
      <Empty icon={SearchX} title={t(`${kind}Empty`)} message={t(`${kind}EmptyMessage`)} />
    );

  return (
    <Screen
      title={t(kind)}
      subtitle={isAdmin ? undefined : t('ofYourTeams')}
      parent="/reports"
      accessory={value && <ExportButton kind={kind} filters={value} />}
    >
      <FilterBar active={active} onClear={clear}>
        {inputs}
        <Select label={t('team')} options={teams} {...input('teamId')} />
        {sites.length > 0 && <Select label={t('site')} options={sites} {...input('siteId')} />}
        <Select
          label={t('show')}
          clearable={false}
          options={[
            { value: '', label: t(`${kind}Current`) },
            { value: 'past', label: t(`${kind}Past`) },
          ]}
          {...input('include')}
          value={input('include').value ?? ''}
        />
      </FilterBar>
      {value ? (
        children(value, empty)
      ) : (
        <Notice tone="warning" message={t('badFilters')}>
          {showAll}
        </Notice>
      )}
    </Screen>
  );
}
