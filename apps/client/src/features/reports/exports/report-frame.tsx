import type { HolderFilters } from '@safety/contract';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useMe } from '../../../core';
import type { AddressFilters } from '../../../core/address-filters';
import { Button, Empty, Notice, Screen, Select, type InputProps } from '../../../ui';
import { FilterBar } from '../../../ui/inputs/filter-bar';
import { useSites } from '../../organization';
import { useManagedTeams } from '../../people';
import { ExportButton } from './export-action';
import { useStrings } from './strings';

interface AnyOfProps extends InputProps<string | null> {
  choices: readonly { id: string; name: string }[] | undefined;
  /** What to call it when nothing is chosen. */
  unset?: string;
}

export function AnyOf({ choices = [], unset, value, ...input }: AnyOfProps): ReactNode {
  const t = useStrings();
  const options = [{ id: '', name: unset ?? t('all') }, ...choices].map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  return <Select {...input} clearable={false} options={options} value={value ?? ''} />;
}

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
  const sites = useSites()?.all;
  const teams = useManagedTeams();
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
        <AnyOf label={t('team')} choices={teams} {...input('teamId')} />
        <AnyOf label={t('site')} choices={sites} {...input('siteId')} />
        <AnyOf
          label={t('show')}
          unset={t(`${kind}Current`)}
          choices={[{ id: 'past', name: t(`${kind}Past`) }]}
          {...input('include')}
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
