import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../../ui';
import { useIsTypingOnPhone } from '../../../ui/layout/room';
import { AlarmBar } from '../../../ui/status/alarm-bar';
import { useWatchStrings } from '../watch-strings';
import { useMonitor } from './monitor';
import { CallButtons } from './responders';
import { useStanding, type StandingView } from './standing';
import { TapButtons } from './tap-buttons';

export function StandingButtons({
  view: { standing, urgesCall },
}: {
  view: StandingView;
}): ReactNode {
  const t = useWatchStrings();
  const { dismiss } = useMonitor();
  const givesWay = useIsTypingOnPhone() && standing !== 'helpUnsent';
  return (
    <>
      {standing === 'refused' || standing === 'stopped' ? (
        <Button grow label={t('dismiss')} onPress={dismiss} />
      ) : (
        <TapButtons />
      )}
      {urgesCall && !givesWay && <CallButtons />}
    </>
  );
}

/** Keeps the countdown and both buttons above every screen but the one that has them itself. */
export function LoneWorkerBar(): ReactNode {
  const t = useWatchStrings();
  const view = useStanding();
  const pathname = usePathname();
  if (!view || pathname === '/lone-worker') return null;

  const { standing, tone, icon, title, countdown } = view;
  return (
    <AlarmBar
      label={t('title')}
      href="/lone-worker"
      tone={tone}
      icon={icon}
      title={title}
      detail={standing === 'helpUnsent' ? t('stillTrying') : countdown}
    >
      <StandingButtons view={view} />
    </AlarmBar>
  );
}
