import { SECOND } from '@safety/domain';
import { useGlobalSearchParams } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import { useEffect, useState, type ReactNode } from 'react';
import { useIsOffline } from '../../core';
import { every } from '../../platform/wake';
import { playAlarm } from '../../platform/alarm-sound';
import { notifyIfHidden } from '../../platform/notifications';
import { Banner, Button } from '../../ui';
import { formatTime } from '../../ui/format';
import { AlarmBar } from '../../ui/status/alarm-bar';
import { useBannerStrings } from './banner-strings';
import { useAlarms, useHeadline, useNotificationTaps, usePushRegistration } from './data';

/** Repeats the alarm while `on`. If the device keeps it silent, answers a function to try from a tap. */
function useSiren(on: boolean): (() => void) | undefined {
  const [heard, setHeard] = useState(true);
  useEffect(() => {
    if (!on) return undefined;
    const play = (): void => void playAlarm().then(setHeard);
    play();
    return every(4 * SECOND, play);
  }, [on]);
  return on && !heard ? () => void playAlarm().then(setHeard) : undefined;
}

/** Belongs above every screen. It sounds until someone acknowledges, and stays until someone closes. */
export function AlertBanner({ reminderHref }: { reminderHref: string }): ReactNode {
  const t = useBannerStrings();
  const headlineOf = useHeadline();
  const { alarms, failing } = useAlarms();
  const offline = useIsOffline();
  const { id: idOnScreen } = useGlobalSearchParams<{ id?: string }>();
  usePushRegistration();
  useNotificationTaps(reminderHref);

  const unanswered = alarms.find(({ state }) => state === 'open');
  // With no connection an alarm cannot be acknowledged, and its siren would drown a phone call.
  const [silenced, setSilenced] = useState(false);
  if (silenced && !failing) setSilenced(false);
  const sounding = unanswered !== undefined && !silenced;
  const allowSound = useSiren(sounding);
  const title = unanswered && headlineOf(unanswered);
  useEffect(() => {
    if (title) notifyIfHidden({ title, body: t('unanswered') });
  }, [title, unanswered?.round, t]);

  const maySilence = sounding && failing;
  const [first, ...others] = alarms.filter(({ id }) => maySilence || id !== idOnScreen);
  const cannotCheck = failing && !offline && <Banner tone="warning" message={t('deaf')} />;
  if (!first) return cannotCheck;
  const { id, state, raisedAt, acknowledgedByName: name } = first;
  const href = `/alerts?id=${id}`;
  const standing = name ? t('takenBy', { name }) : t('since', { time: formatTime(raisedAt) });
  const more = others.length > 0 && t('more', { count: others.length });
  return (
    <>
      <AlarmBar
        label={t('alarm')}
        tone={state === 'open' ? 'danger' : 'warning'}
        loud={state === 'open'}
        icon={Siren}
        title={headlineOf(first)}
        detail={[standing, more, failing && t('lastKnown')].filter(Boolean).join(' · ')}
        href={href}
      >
        {allowSound && <Button grow label={t('allowSound')} onPress={allowSound} />}
        {maySilence && !allowSound && (
          <Button grow label={t('silence')} onPress={() => setSilenced(true)} />
        )}
        {id !== idOnScreen && <Button grow label={t('open')} href={href} />}
      </AlarmBar>
      {cannotCheck}
    </>
  );
}
