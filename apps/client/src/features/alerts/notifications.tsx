import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import {
  askToNotify,
  notificationPermission,
  openSettings,
  type ChannelNames,
  type Permission,
} from '../../platform/notifications';
import { onWake } from '../../platform/wake';
import { Button, Notice } from '../../ui';
import { useBannerStrings } from './banner-strings';

export function useChannelNames(): ChannelNames {
  const t = useBannerStrings();
  return { alarms: t('alarmsChannel'), notices: t('noticesChannel') };
}

/** Whether this device may show notifications, and a way to ask that never rejects. */
export function useNotifications(): { permission?: Permission; ask: () => Promise<unknown> } {
  const names = useChannelNames();
  const { data, refetch } = useQuery({
    queryKey: ['notification permission', names],
    queryFn: () => notificationPermission(names),
  });
  useEffect(() => onWake(() => void refetch()), [refetch]);
  const reread = (): Promise<unknown> => refetch();
  return { permission: data, ask: () => askToNotify(names).then(reread, reread) };
}

/** Shown while notifications are not allowed. `message` says what that costs. */
export function NotificationsNotice({ message }: { message: string }): ReactNode {
  const t = useBannerStrings();
  const { permission = 'granted', ask } = useNotifications();
  if (permission === 'granted') return null;
  const remedy =
    permission === 'unasked' ? (
      <Button label={t('allow')} onPress={ask} />
    ) : (
      openSettings && <Button label={t('openSettings')} onPress={openSettings} />
    );
  return (
    <Notice
      tone="warning"
      title={t('notificationsOff')}
      message={remedy ? message : `${message} ${t('inBrowserSettings')}`}
    >
      {remedy}
    </Notice>
  );
}
