import { endSignIn, listSignIns, type SignIn } from '@safety/contract';
import Check from 'lucide-react-native/icons/check';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useApiList, useApiWrite } from '../../../core';
import {
  Badge,
  formatMoment,
  IconButton,
  List,
  useConfirm,
  useOverlays,
  type RowContent,
} from '../../../ui';
import { useStrings } from './strings';

export function DeviceList(): ReactNode {
  const t = useStrings();
  const source = useApiList(listSignIns, { query: {} });
  const write = useApiWrite();
  const confirm = useConfirm();
  const { toast } = useOverlays();

  async function signOut(id: string, name: string): Promise<void> {
    const agreed = await confirm({
      title: t('signOutQuestion', { name }),
      message: t('signOutMessage'),
      confirmLabel: t('signOut'),
    });
    if (!agreed) return;
    await write(endSignIn, { params: { id } });
    toast(t('signedOut', { name }));
  }

  function row({ id, device, createdAt, renewedAt, current }: SignIn): RowContent {
    const name = device ?? t('unnamedDevice');
    const since = t('signedInAt', { time: formatMoment(createdAt) });
    if (current) {
      const badges = <Badge label={t('thisDevice')} icon={Check} tone="primary" />;
      return { title: name, subtitle: since, badges };
    }
    return {
      title: name,
      subtitle: `${since}\n${t('lastUsed', { time: formatMoment(renewedAt) })}`,
      accessory: (
        <IconButton
          label={t('signOutDevice', { name })}
          icon={LogOut}
          onPress={() => signOut(id, name)}
        />
      ),
    };
  }

  return <List label={t('devices')} source={source} row={row} empty={null} />;
}
