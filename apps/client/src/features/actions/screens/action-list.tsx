import { actionFilters, type ActionFilters } from '@safety/contract';
import Plus from 'lucide-react-native/icons/plus';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useIsOffline, useMe } from '../../../core';
import { useAddressFilters } from '../../../core/address-filters';
import {
  Button,
  Empty,
  formatDate,
  List,
  ListDetail,
  Notice,
  Row,
  Screen,
  Text,
  useSelection,
} from '../../../ui';
import { useSites } from '../../organization';
import { useDirectory } from '../../people';
import { ActionBadges, assetOf, useActionRow } from '../action-row';
import { ACTIONS, NEW_ACTION } from '../addresses';
import { useActions, type ShownAction } from '../data';
import { useRowStrings } from '../strings';
import { ActionDetail } from './action-detail';
import { Filters } from './filters';
import { useStrings } from './strings';

function Results({ filters, empty }: { filters: ActionFilters; empty: ReactNode }): ReactNode {
  const t = useStrings();
  const source = useActions(filters);
  const people = useDirectory();
  const sites = useSites();
  const rowOf = useActionRow();
  const { linkTo } = useSelection(ACTIONS);
  const ownerOf = ({ ownerId }: ShownAction): string | undefined => people?.get(ownerId)?.name;
  return (
    <List
      key={JSON.stringify(filters)}
      label={t('title')}
      source={source}
      row={(action) => {
        const row = rowOf(action);
        const subtitle = [row.subtitle, ownerOf(action)].filter(Boolean).join(' · ');
        return { ...row, subtitle, ...linkTo(action.id) };
      }}
      columns={[
        { title: t('action'), weight: 1.6 },
        { title: t('asset'), cell: assetOf },
        { title: t('site'), cell: ({ siteId }) => sites?.get(siteId)?.name, weight: 0.9 },
        { title: t('owner'), cell: ownerOf },
        {
          title: t('due'),
          cell: ({ dueOn }) => <Text variant="stamp">{formatDate(dueOn)}</Text>,
          weight: 0.8,
        },
        {
          title: t('state'),
          cell: (action) => (
            <Row gap="xs" wrap grow>
              <ActionBadges action={action} />
            </Row>
          ),
          weight: 1.5,
        },
      ]}
      empty={empty}
    />
  );
}

interface Props {
  /** A control in the header that works on what the filters choose. */
  accessory?: (filters: ActionFilters) => ReactNode;
}

export function ActionList({ accessory }: Props): ReactNode {
  const t = useStrings();
  const words = useRowStrings();
  const filters = useAddressFilters(actionFilters);
  const offline = useIsOffline();
  const supervises = useMe().role !== 'worker';
  const { selectedId } = useSelection(ACTIONS);
  const showAll = filters.active > 0 && <Button label={t('showAll')} onPress={filters.clear} />;
  const why = offline ? 'noneHeld' : showAll ? 'noMatch' : 'empty';
  const empty = (
    <Empty icon={Wrench} title={t(`${why}Title`)} message={t(`${why}Message`)}>
      {showAll}
    </Empty>
  );
  const list = (
    <Screen
      title={t('title')}
      accessory={filters.value && accessory?.(filters.value)}
      actions={
        supervises && (
          <Button grow variant="primary" label={t('new')} icon={Plus} href={NEW_ACTION} />
        )
      }
    >
      <Filters {...filters} />
      {offline && <Notice tone="muted" message={words('onlyOwn')} />}
      {filters.value ? (
        <Results filters={filters.value} empty={empty} />
      ) : (
        <Notice tone="warning" message={t('badFilters')}>
          {showAll}
        </Notice>
      )}
    </Screen>
  );
  const detail = selectedId && <ActionDetail key={selectedId} id={selectedId} />;
  return <ListDetail list={list} detail={detail} />;
}
