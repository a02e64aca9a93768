import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Screen, Text } from '../ui';
import { useStrings } from './strings';

/** Takes the place of one screen, inside the app's frame. */
export function CrashedScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const t = useStrings();
  return (
    <Screen
      kind="form"
      title={t('crashed')}
      actions={<Button grow variant="primary" label={t('tryAgain')} onPress={retry} />}
    >
      <Text>{t('crashedMessage')}</Text>
    </Screen>
  );
}
