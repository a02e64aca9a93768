import { assetTitle } from '@safety/domain';
import Forklift from 'lucide-react-native/icons/forklift';
import type { ReactNode } from 'react';
import { useMe } from '../../../core';
import { Card, Column, Icon, Loading, Notice, Row, Text } from '../../../ui';
import { useRegister } from '../data';
import { OperatorNotice } from './operator-notice';
import { ServiceNotices } from './service-notices';
import { useNoticeStrings } from './strings';

/** For the top of a linked form: which asset it is about, and any reason not to use it. */
export function AssetBanner({ assetId }: { assetId: string }): ReactNode {
  const t = useNoticeStrings();
  const me = useMe();
  const register = useRegister();
  if (!register) return <Loading />;
  const asset = register.get(assetId);
  if (!asset) return <Notice tone="warning" message={t('notHere')} />;
  return (
    <Column gap="sm">
      <Card>
        <Row>
          <Icon glyph={Forklift} color="primary" size={24} />
          <Column gap="none" grow>
            <Text variant="eyebrow" color="muted">
              {t('asset')}
            </Text>
            <Text variant="strong">{assetTitle(asset)}</Text>
            {asset.serial !== '' && (
              <Text variant="small" color="muted">
                {t('serialIs', { serial: asset.serial })}
              </Text>
            )}
          </Column>
        </Row>
      </Card>
      {asset.retired && <Notice tone="warning" message={t('isRetired')} />}
      <ServiceNotices asset={asset} register={register} />
      <OperatorNotice asset={asset} userId={me.id} />
    </Column>
  );
}
