import { listAlerts, putPushToken, type Alert } from '@safety/contract';
import { MINUTE, SECOND } from '@safety/domain';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useMe, useSync } from '../../core';
import { useLive } from '../../core/live';
import { isWebBuild } from '../../platform/build';
import { askToNotify } from '../../platform/notifications';
import { onDeviceToken, onNotificationTap, readPushToken } from '../../platform/push';
import { useBannerStrings } from './banner-strings';
import { useChannelNames } from './notifications';

/** The urgent alerts that are not closed, unanswered ones first. It also keeps the inbox current. */
export function useAlarms(): { alarms: Alert[]; failing: boolean } {
  const { call } = useSync();
  const isResponder = useMe().role !== 'worker';
  useLive(listAlerts);
  const { data, isError } = useQuery({
    queryKey: [listAlerts.path, 'alarms', isResponder],
    queryFn: () => call(listAlerts, { query: {} }, { timeoutMs: 9 * SECOND }),
    enabled: isResponder,
  });
  const alarms = data?.items.filter(({ urgent, state }) => urgent && state !== 'closed') ?? [];
  return { alarms, failing: isError };
}

export function useHeadline(): (alert: Alert) => string {
  const t = useBannerStrings();
  return ({ subjectName: name, title }) => (name === null ? title : t('about', { name, title }));
}

/** Gives the server this phone's token at sign-in and when it changes. True while that fails. */
export function usePushRegistration(): boolean {
  const { call } = useSync();
  const isResponder = useMe().role !== 'worker';
  const channelNames = useChannelNames();
  const [deviceToken, setDeviceToken] = useState('');
  useEffect(() => onDeviceToken(setDeviceToken), []);
  return useQuery({
    queryKey: [putPushToken.path, deviceToken, isResponder],
    async queryFn() {
      if (isResponder && !isWebBuild) await askToNotify(channelNames);
      const token = await readPushToken();
      return token === null ? null : call(putPushToken, { body: { token } });
    },
    staleTime: 'static',
    refetchInterval: ({ state }) => state.status === 'error' && MINUTE,
  }).isError;
}

/** A push names its alert. Any other notification is a reminder, and leads to `reminderHref`. */
export function useNotificationTaps(reminderHref: string): void {
  useEffect(
    () =>
      onNotificationTap(({ alertId: id }) =>
        router.push(
          typeof id === 'string' ? { pathname: '/alerts', params: { id } } : reminderHref,
        ),
      ),
    [reminderHref],
  );
}
