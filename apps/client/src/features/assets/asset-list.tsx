import {
  ASSET_VIEW_NAMES,
  assetMatcherFor,
  assetTitle,
  isInAssetView,
  type AssetView,
} from '@safety/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Forklift from 'lucide-react-native/icons/forklift';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { useMe } from '../../core';
import {
  Button,
  Column,
  Empty,
  List,
  ListDetail,
  Screen,
  Section,
  Select,
  SideBySide,
  Text,
  useSelection,
} from '../../ui';
import { useDirectory } from '../people';
import { AssetDetail, type AssetSlots } from './asset-detail';
import { AssetSearch } from './asset-search';
import { AssetBadges, useAssetRow } from './asset-status';
import { LabelsButton } from './labels-button';
import { listingOf } from './listing';
import type { Register } from './register';
import { useStrings } from './strings';
import { ASSETS, WithRegister } from './with-register';

interface Props extends AssetSlots {
  /** A control that acts on what the filters show. */
  accessory: (filters: { show: AssetView; search: string }) => ReactNode;
}

interface Query {
  register: Register;
  filter: AssetView;
  search: string;
}

const Results = memo(function Results({ register, filter, search }: Query): ReactNode {
  const t = useStrings();
  const { id: myId, role } = useMe();
  const directory = useDirectory();
  const rowOf = useAssetRow(register);
  const { linkTo } = useSelection(ASSETS);
  const index = useMemo(
    () =>
      listingOf(
        register.all.filter((asset) =>
          isInAssetView(filter, asset, { stopped: register.stopsOf(asset.id).length > 0, myId }),
        ),
      ),
    [register, filter, myId],
  );
  const matches = assetMatcherFor(search, directory?.all ?? []);
  const data = index.filter(({ text, asset }) => matches(text, asset)).map(({ asset }) => asset);
  const emptyMessage = t(role === 'worker' ? 'emptyForWorker' : 'emptyMessage');

  return (
    <Section
      title={t('count', { count: data.length })}
      action={data.length > 0 && <LabelsButton label={t('printLabels')} assets={data} />}
    >
      <List
        key={`${filter} ${search === ''}`}
        search={search}
        label={t('title')}
        source={{ data }}
        row={(asset) => ({ ...rowOf(asset, true), ...linkTo(asset.id) })}
        columns={[
          { title: t('name'), weight: 1.5 },
          { title: t('tag'), weight: 0.7, cell: ({ tag }) => <Text variant="stamp">{tag}</Text> },
          { title: t('serial'), cell: ({ serial }) => <Text variant="stamp">{serial}</Text> },
          {
            title: t('partOf'),
            cell: ({ parentId }) => register.lineOf(parentId).map(assetTitle)[0],
          },
          { title: t('assignedTo'), cell: (asset) => directory?.get(asset.assignedUserId)?.name },
          {
            title: t('status'),
            weight: 1.4,
            cell: (asset) => <AssetBadges asset={asset} register={register} />,
          },
        ]}
        empty={
          register.all.length > 0 ? (
            <Empty icon={Forklift} title={t('noMatchTitle')} message={t('noMatchMessage')} />
          ) : (
            <Empty icon={Forklift} title={t('emptyTitle')} message={emptyMessage} />
          )
        }
      />
    </Section>
  );
});

function Assets({ register, accessory, ...slots }: Props & { register: Register }): ReactNode {
  const t = useStrings();
  const mayAdd = useMe().role !== 'worker';
  const { selectedId, linkTo } = useSelection(ASSETS);
  const { show } = useLocalSearchParams<{ show?: string }>();
  const filter = ASSET_VIEW_NAMES.find((name) => name === show) ?? 'all';
  const [search, setSearch] = useState('');

  const list = (
    <Screen
      title={t('title')}
      accessory={accessory({ show: filter, search })}
      actions={
        mayAdd && (
          <Button grow variant="primary" label={t('add')} icon={Plus} href={`${ASSETS}/new`} />
        )
      }
    >
      <Column gap="sm">
        <SideBySide
          gap="sm"
          weight={1.5}
          first={<AssetSearch onSearch={setSearch} />}
          second={
            <Select
              unlabelled
              clearable={false}
              label={t('show')}
              options={ASSET_VIEW_NAMES.map((value) => ({ value, label: t(value) }))}
              value={filter}
              onChange={(chosen) =>
                router.setParams({ show: chosen === 'all' ? undefined : chosen })
              }
            />
          }
        />
        <Results register={register} filter={filter} search={search} />
      </Column>
    </Screen>
  );
  const detail = selectedId && (
    <AssetDetail key={selectedId} id={selectedId} register={register} linkTo={linkTo} {...slots} />
  );
  return <ListDetail list={list} detail={detail} />;
}

export function AssetList(props: Props): ReactNode {
  const { selectedId } = useSelection(ASSETS);
  return (
    <WithRegister assetId={selectedId}>
      {(register) => <Assets {...props} register={register} />}
    </WithRegister>
  );
}
