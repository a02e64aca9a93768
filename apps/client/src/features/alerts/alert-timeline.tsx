import { listAlertEvents, type Delivery } from '@safety/contract';
import Check from 'lucide-react-native/icons/check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useApiList } from '../../core';
import { useLive } from '../../core/live';
import { Badge, Column, formatMoment, List, Row, Section, Text } from '../../ui';
import { useStrings } from './strings';

const LOOKS = {
  pending: { tone: 'primary', icon: Clock },
  retrying: { tone: 'warning', icon: TriangleAlert },
  sent: { tone: 'valid', icon: Check },
  failed: { tone: 'danger', icon: CircleX },
  not_set_up: { tone: 'muted', icon: CircleMinus },
  no_address: { tone: 'muted', icon: CircleMinus },
} as const;

function DeliveryBadge({ channel, result, error }: Delivery): ReactNode {
  const t = useStrings();
  const state = result === 'pending' && error ? 'retrying' : result;
  const words = state === 'no_address' ? (`no_${channel}` as const) : state;
  return <Badge label={t(words, { channel: t(channel), error: error ?? '' })} {...LOOKS[state]} />;
}

function Deliveries({ deliveries }: { deliveries: readonly Delivery[] }): ReactNode {
  const t = useStrings();
  const people = new Map(deliveries.map(({ userId, name }) => [userId, name]));
  return (
    <Column gap="sm" grow>
      {[...people].map(([id, name]) => (
        <Column key={id} gap="xs">
          <Text variant="label">{t('to', { name })}</Text>
          <Row gap="xs" wrap>
            {deliveries.map(
              (delivery) =>
                delivery.userId === id && <DeliveryBadge key={delivery.id} {...delivery} />,
            )}
          </Row>
        </Column>
      ))}
    </Column>
  );
}

export function AlertTimeline({ id }: { id: string }): ReactNode {
  const t = useStrings();
  const source = useApiList(listAlertEvents, { params: { id }, query: {} });
  useLive(listAlertEvents);
  return (
    <Section title={t('timeline')}>
      <List
        label={t('timeline')}
        source={source}
        row={({ kind, message, at, actorName, deliveries }) => ({
          title: kind === 'raised' || kind === 'updated' ? message : t(kind),
          subtitle: actorName === null ? undefined : t('by', { name: actorName }),
          stamp: formatMoment(at),
          badges: deliveries.length > 0 && <Deliveries deliveries={deliveries} />,
        })}
        empty={null}
      />
    </Section>
  );
}
