import { coordinatesText } from '@safety/domain';
import Check from 'lucide-react-native/icons/check';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { Button } from '../../../ui';
import { useWatchStrings } from '../watch-strings';
import { useMonitor } from './monitor';

/** Help asks no question first: it may be the only tap that the worker can make. */
export function HelpButton({ paired, large }: { paired?: boolean; large?: boolean }): ReactNode {
  const t = useWatchStrings();
  const { tap } = useMonitor();
  const help = (): Promise<void> => tap('help');
  return (
    <Button
      grow
      paired={paired}
      large={large}
      variant="danger"
      icon={Siren}
      label={t('help')}
      onPress={help}
    />
  );
}

export function TapButtons({ large }: { large?: boolean }): ReactNode {
  const t = useWatchStrings();
  const { tap, begun } = useMonitor();
  const checkIn = (): Promise<void> => tap('checkIn');
  return (
    <>
      <Button
        grow
        paired
        large={large}
        variant="primary"
        icon={Check}
        label={t('checkIn')}
        disabled={!begun}
        onPress={checkIn}
      />
      <HelpButton paired large={large} />
    </>
  );
}

/** The words of a text message for when help is not getting through. SMS often works where data does not. */
export function useHelpText(): string {
  const t = useWatchStrings();
  const { session, unsent, position } = useMonitor();
  if (!unsent.includes('help')) return '';
  const place = position.latest() ?? session?.lastLocation;
  return [t('helpText'), session?.note, place && coordinatesText(place)].filter(Boolean).join(' ');
}
