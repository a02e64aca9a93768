import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FileViewer } from '../../../core';
import { Screen } from '../../../ui';
import { ACTIONS } from '../addresses';
import { useStrings } from './strings';

export function PhotoScreen(): ReactNode {
  const title = useStrings()('photo');
  const { fileKey } = useLocalSearchParams<{ fileKey: string }>();
  return (
    <Screen kind="fill" title={title} parent={ACTIONS}>
      <FileViewer fileKey={fileKey} label={title} />
    </Screen>
  );
}
