import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useMe } from '../../../core';
import { Button, Row, Section } from '../../../ui';
import { useStrings } from './strings';

/** Draws nothing for anyone but an admin. */
export function RecordHistory({ recordId }: { recordId: string }): ReactNode {
  const t = useStrings();
  if (useMe().role !== 'admin') return null;
  return <Button label={t('ofRecord')} icon={ScrollText} href={`/history?recordId=${recordId}`} />;
}

export function PersonHistory({ userId }: { userId: string }): ReactNode {
  const t = useStrings();
  return (
    <Section title={t('title')}>
      <Row gap="sm" wrap>
        <Button grow label={t('ofSubject')} href={`/history?subjectId=${userId}`} />
        <Button grow label={t('ofActor')} href={`/history?actorId=${userId}`} />
      </Row>
    </Section>
  );
}
