import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FileViewer } from '../../core';
import { Screen } from '../../ui';
import { SUBMISSIONS } from './addresses';
import { useStrings } from './strings';

export function AttachmentScreen(): ReactNode {
  const t = useStrings();
  const { fileKey } = useLocalSearchParams<{ fileKey: string }>();
  return (
    <Screen kind="fill" title={t('attachment')} parent={SUBMISSIONS}>
      <FileViewer fileKey={fileKey} label={t('attachment')} />
    </Screen>
  );
}
