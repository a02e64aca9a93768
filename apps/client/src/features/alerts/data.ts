import { alertSchema, listAlerts, putPushToken, type Alert } from '@safety/contract';
import { MINUTE, SECOND } from '@safety/domain';
import { cachedCollection, put } from '@safety/sync';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { useMe, useRow, useSync } from '../../core';
import { useLive } from '../../core/live';
import { isWebBuild } from '../../platform/build';
import { askToNotify } from '../../platform/notifications';
import { onDeviceToken, onNotificationTap, readPushToken } from '../../platform/push';
import { useBannerStrings } from './banner-strings';
import { useChannelNames } from './notifications';

const knownAlarms = cachedCollection(
  'alarms',
  z.object({ id: z.literal('mine'), items: z.array(alertSchema) }),
);

/** As the device last heard of them. */
export const useKnownAlarms = (): Alert[] | undefined => useRow(knownAlarms, 'mine')?.items;

const alarmsIn = ({ items }: { items: Alert[] }): Alert[] =>
  items.filter(({ urgent, state }) => urgent && state !== 'closed');

/**
 * The urgent alerts that are not closed, unanswered ones first: while `failing`, as the device last
 * heard of them. It also keeps the inbox current.
 */
export function useAlarms(): { alarms: Alert[]; failing: boolean } {
  const { call, store } = useSync();
  const isResponder = useMe().role !== 'worker';
  const known = useKnownAlarms();
  useLive(listAlerts);
  const { data, isError, isFetched } = useQuery({
    queryKey: [listAlerts.path, 'alarms', isResponder],
    queryFn: () => call(listAlerts, { query: {} }, { timeoutMs: 9 * SECOND }),
    select: alarmsIn,
    enabled: isResponder,
  });
  useEffect(() => {
    if (data) store.write([put(knownAlarms, { id: 'mine', items: data })]).catch(() => undefined);
  }, [data, store]);
  if (data) return { alarms: data, failing: isError };
  // The server is tried first, or each start would sound an alarm that has since been closed.
  return { alarms: isFetched ? (known ?? []) : [], failing: isFetched };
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
