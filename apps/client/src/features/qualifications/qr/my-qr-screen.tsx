import { HOUR, later } from '@safety/domain';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactNode } from 'react';
import { useMe, useOrganization, useRow, useSync } from '../../../core';
import { useNow } from '../../../core/live';
import {
  Button,
  Card,
  Empty,
  formatMoment,
  Loading,
  Notice,
  Screen,
  Text,
  useOverlays,
} from '../../../ui';
import { QrCode } from '../../../ui/qr-code';
import { Identity } from './identity';
import { myCode } from './offline';
import { useStrings } from './strings';

const SOON_MS = 2 * HOUR;

function MyCode(): ReactNode {
  const t = useStrings();
  const sync = useSync();
  const { toast } = useOverlays();
  const held = useRow(myCode, 'mine');
  const now = useNow();
  if (held === undefined) return <Loading />;

  if (held && held.expiresAt > now) {
    return (
      <>
        <QrCode sturdy label={t('myCode')} value={held.code} size={270} />
        <Text variant="stamp" centered>
          {t('goodUntil', { time: formatMoment(held.expiresAt) })}
        </Text>
        {held.expiresAt < later(now, SOON_MS) && <Notice tone="warning" message={t('endsSoon')} />}
      </>
    );
  }

  async function renew(): Promise<void> {
    await sync.pull();
    if (sync.store.get(myCode, 'mine')?.code === held?.code) toast(t('notRenewed'), 'warning');
  }

  return (
    <Empty
      icon={ClockAlert}
      title={t(held ? 'myCodeExpired' : 'noCode')}
      message={
        held
          ? t('myCodeExpiredMessage', { time: formatMoment(held.expiresAt) })
          : t('noCodeMessage')
      }
    >
      <Button label={t('renew')} onPress={renew} />
    </Empty>
  );
}

export function MyQrScreen(): ReactNode {
  const t = useStrings();
  return (
    <Screen kind="form" title={t('myQr')}>
      <Card>
        <MyCode />
        <Identity person={useMe()}>{useOrganization().name}</Identity>
      </Card>
      <Text variant="small" color="muted" centered>
        {t('showIt')}
      </Text>
    </Screen>
  );
}
