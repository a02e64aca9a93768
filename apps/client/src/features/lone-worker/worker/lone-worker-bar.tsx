import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../../ui';
import { useIsTypingOnPhone } from '../../../ui/layout/room';
import { AlarmBar } from '../../../ui/status/alarm-bar';
import { ContactButtons } from '../contact-buttons';
import { useWatchStrings } from '../watch-strings';
import { useMonitor } from './monitor';
import { useStanding, type StandingView } from './standing';
import { TapButtons, useHelpText } from './tap-buttons';

export function StandingButtons({
  view: { standing, urgesCall },
}: {
  view: StandingView;
}): ReactNode {
  const t = useWatchStrings();
  const { contacts, dismiss } = useMonitor();
  const helpText = useHelpText();
  const givesWay = useIsTypingOnPhone() && standing !== 'helpUnsent';
  const contact = urgesCall && !givesWay && contacts?.find(({ phone }) => phone);
  return (
    <>
      {standing === 'refused' || standing === 'stopped' ? (
        <Button grow label={t('dismiss')} onPress={dismiss} />
      ) : (
        <TapButtons />
      )}
      {contact && <ContactButtons contact={contact} text={helpText} />}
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
