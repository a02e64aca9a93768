import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { saveText } from '../../../platform/save-text';
import { Button, Card, Column, Text } from '../../../ui';
import { useStrings } from './strings';

export function RecoveryCodes({ codes }: { codes: readonly string[] }): ReactNode {
  const t = useStrings();
  const lines = codes.join('\n');
  return (
    <Column>
      <Text>{t('codesMessage')}</Text>
      <Card>
        <Text variant="stamp" selectable centered>
          {lines}
        </Text>
        <Button
          label={t('saveCodes')}
          icon={Download}
          onPress={() => saveText(t('codesFile'), `${t('codesFile')}\n\n${lines}\n`)}
        />
      </Card>
    </Column>
  );
}
