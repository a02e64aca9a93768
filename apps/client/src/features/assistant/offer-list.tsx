import { offersOf, rowsOf, type Offer } from '@safety/domain';
import { useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { Button, Card, Column, Notice, Row, Section, Text } from '../../ui';
import { ControlGroup } from '../../ui/inputs/field';
import type { Consultation, Standing } from './consultation';
import { useStrings } from './strings';
import { useValueText } from './value-text';

/** A value longer than this would be a tall, narrow column beside another on a phone. */
const SHORT = 60;

function Value({
  label,
  text,
  color,
}: {
  label: string;
  text: string;
  color: 'muted' | 'primary';
}): ReactNode {
  return (
    <Column gap="none">
      <Text variant="eyebrow" color={color}>
        {label}
      </Text>
      <Text variant={color === 'primary' ? 'strong' : 'body'}>{text}</Text>
    </Column>
  );
}

function OfferCard({
  offer,
  consultation,
}: {
  offer: Offer;
  consultation: Consultation;
}): ReactNode {
  const t = useStrings();
  const textOf = useValueText(consultation.state.decimalMark);
  const { id, field, current, value, accepted } = offer;
  const isRow = field.type === 'group';
  const rows = rowsOf(current).length;
  const now = isRow && rows > 0 ? t('entries', { rows }) : textOf(field, current);
  const suggested = textOf(field, value);
  const before = <Value label={t('now')} text={now || t('blank')} color="muted" />;
  const after = (
    <Value label={t(isRow ? 'newEntry' : 'suggested')} text={suggested} color="primary" />
  );
  return (
    <ControlGroup aria-label={field.label} aria-invalid={false} aria-describedby={undefined}>
      <Card>
        <Text variant="strong">{field.label}</Text>
        {Math.max(now.length, suggested.length) > SHORT ? (
          <Column>
            {before}
            {after}
          </Column>
        ) : (
          <Row align="flex-start">
            <Column grow>{before}</Column>
            <Column grow>{after}</Column>
          </Row>
        )}
        {accepted === undefined && <Text color="warning">{t('noRoom')}</Text>}
        <Row wrap>
          <Button grow label={t('dismiss')} onPress={() => consultation.dismiss(id)} />
          <Button
            grow
            variant="primary"
            label={t('accept')}
            disabled={accepted === undefined}
            onPress={() => consultation.accept(id)}
          />
        </Row>
      </Card>
    </ControlGroup>
  );
}

interface Props {
  consultation: Consultation;
  standing: Standing;
}

export function OfferList({ consultation, standing: { open, found } }: Props): ReactNode {
  const t = useStrings();
  const { state } = consultation;
  const { form, decimalMark } = state;
  const answers = useSyncExternalStore(state.subscribe, () => state.answers);
  const offers = useMemo(
    () => offersOf({ form, answers, decimalMark }, open),
    [form, answers, decimalMark, open],
  );

  if (offers.length === 0) {
    return found && <Notice tone="primary" title={t('allSeen')} message={t('allSeenMessage')} />;
  }
  return (
    <Section title={t('suggestions', { offers: offers.length })}>
      {offers.map((offer) => (
        <OfferCard key={offer.id} offer={offer} consultation={consultation} />
      ))}
    </Section>
  );
}
