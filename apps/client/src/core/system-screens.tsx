import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { watchForUpdates } from '../platform/app-updates';
import { Banner, Button, EntryScreen } from '../ui';
import { useStrings } from './strings';

export function NotFoundScreen(): ReactNode {
  const t = useStrings();
  return (
    <EntryScreen title={t('notFound')} message={t('notFoundMessage')}>
      <Button variant="primary" label={t('goHome')} href="/" />
    </EntryScreen>
  );
}

export function CrashScreen({ retry }: Pick<ErrorBoundaryProps, 'retry'>): ReactNode {
  const t = useStrings();
  return (
    <EntryScreen title={t('crashed')} message={t('crashedMessage')}>
      <UpdateBanner />
      <Button variant="primary" label={t('tryAgain')} onPress={retry} />
    </EntryScreen>
  );
}

export function NotFetchedScreen({ retry }: Pick<ErrorBoundaryProps, 'retry'>): ReactNode {
  const t = useStrings();
  return (
    <EntryScreen title={t('notFetched')} message={t('notFetchedMessage')}>
      <Button variant="primary" label={t('tryAgain')} onPress={retry} />
    </EntryScreen>
  );
}

export function UpdateBanner(): ReactNode {
  const t = useStrings();
  const [update, setUpdate] = useState<{ apply: () => void }>();
  useEffect(() => watchForUpdates((apply) => setUpdate({ apply })), []);
  return (
    update && (
      <Banner tone="primary" message={t('updateReady')}>
        <Button label={t('reload')} onPress={update.apply} />
      </Banner>
    )
  );
}
