import FolderArchive from 'lucide-react-native/icons/folder-archive';
import type { ReactNode } from 'react';
import { Button, Card, Row, Section, Text } from '../../../ui';
import { useStrings } from './strings';

/** For Profile. */
export function MyRecords(): ReactNode {
  const t = useStrings();
  return (
    <Section title={t('mine')}>
      <Card>
        <Text color="muted">{t('mineIntro')}</Text>
        <Row>
          <Button label={t('getMine')} icon={FolderArchive} href="/profile/records" />
        </Row>
      </Card>
    </Section>
  );
}
