import type { SubmissionNote } from '@safety/contract';
import type { FieldDef } from '@safety/domain';
import MessageSquare from 'lucide-react-native/icons/message-square';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { Badge, Card, Column, formatMoment, Icon, Row, Section, Text } from '../../../ui';
import { useDirectory } from '../../people';
import { useDetailStrings } from './strings';

interface Props {
  /** Oldest first. */
  notes: readonly SubmissionNote[];
}

export function Notes({ notes, fields }: Props & { fields?: readonly FieldDef[] }): ReactNode {
  const t = useDetailStrings();
  const people = useDirectory();
  if (notes.length === 0) return null;
  const labelOf = (field: string | null): string =>
    fields?.find(({ key }) => key === field)?.label ?? t('answer');
  return (
    <Section title={t('notes')}>
      <Card>
        {notes.map(({ id, authorId, field, value, text, createdAt }) => (
          <Row key={id} align="flex-start">
            <Icon
              glyph={value ? PencilLine : MessageSquare}
              color={value ? 'warning' : 'primary'}
            />
            <Column gap="xs" grow>
              {value ? (
                <Text variant="strong">
                  {t('answerCorrected', { label: labelOf(field), value })}
                </Text>
              ) : null}
              <Text selectable>{text}</Text>
              <Text variant="small" color="muted">
                {[people?.get(authorId)?.name, formatMoment(createdAt)].filter(Boolean).join(' · ')}
              </Text>
            </Column>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

/** Goes under an answer, so that nobody reads the original without its latest correction. */
export function Corrections({ notes }: Props): ReactNode {
  const t = useDetailStrings();
  const value = notes.at(-1)?.value;
  if (!value) return null;
  return <Badge label={t('correctedTo', { value })} icon={PencilLine} tone="warning" />;
}
