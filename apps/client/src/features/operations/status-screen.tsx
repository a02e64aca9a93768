import type { ChannelStatus, SystemStatus } from '@safety/contract';
import type { PropsWithChildren, ReactNode } from 'react';
import {
  Badge,
  Card,
  Column,
  Facts,
  formatMoment,
  Loaded,
  Row,
  Screen,
  Section,
  Text,
} from '../../ui';
import { conditionOf, CONDITIONS, type Condition } from './conditions';
import { useSystemStatus } from './data';
import { useStrings } from './strings';

const SWEEP_TEXTS = {
  running: 'sweepRunning',
  stopped: 'sweepStopped',
  unknown: 'sweepUnknown',
} as const;

function Part({
  name,
  condition,
  children,
}: PropsWithChildren<{ name: string; condition: Condition }>): ReactNode {
  const t = useStrings();
  return (
    <Card tone={CONDITIONS[condition].tone}>
      <Column gap="sm">
        <Row justify="space-between" wrap>
          <Text variant="strong" level={3}>
            {name}
          </Text>
          <Badge label={t(condition)} {...CONDITIONS[condition]} />
        </Row>
        {children}
      </Column>
    </Card>
  );
}

function Channel({ channel }: { channel: ChannelStatus }): ReactNode {
  const t = useStrings();
  const { id, setUp, waiting, lastFailure } = channel;

  function failureText(): string {
    if (!lastFailure) return t('noFailure');
    const { name, queuedAt, result, error } = lastFailure;
    const fate = result === 'sent' ? 'leftLater' : 'notDelivered';
    return [
      t('failure', { name, when: formatMoment(queuedAt) }),
      t(result === 'pending' ? 'stillTried' : fate),
      ...(error ? [t('failureCode', { error })] : []),
    ].join(' ');
  }
  const waitingText = waiting
    ? t('waitingSince', { count: waiting.count, when: formatMoment(waiting.since) })
    : t('nothingWaiting');

  return (
    <Part name={t(id)} condition={conditionOf(channel)}>
      {!setUp && <Text color="muted">{t(`without_${id}`)}</Text>}
      {(setUp || waiting || lastFailure) && (
        <Facts
          facts={[
            { label: t('waiting'), value: waitingText },
            { label: t('lastFailure'), value: failureText() },
          ]}
        />
      )}
    </Part>
  );
}

function Parts({ sweep, channels, assistantSetUp }: SystemStatus): ReactNode {
  const t = useStrings();
  return (
    <>
      <Section title={t('monitoring')}>
        <Part name={t('sweep')} condition={sweep.state}>
          <Text>{t(SWEEP_TEXTS[sweep.state])}</Text>
          {sweep.at !== null && (
            <Text variant="stamp" color="muted">
              {t('lastRan', { when: formatMoment(sweep.at) })}
            </Text>
          )}
        </Part>
      </Section>
      <Section title={t('channels')}>
        {channels.map((channel) => (
          <Channel key={channel.id} channel={channel} />
        ))}
      </Section>
      <Section title={t('forms')}>
        <Part name={t('assistant')} condition={assistantSetUp ? 'setUp' : 'notSetUp'}>
          <Text color="muted">{t(assistantSetUp ? 'withAssistant' : 'withoutAssistant')}</Text>
        </Part>
      </Section>
      <Text variant="small" color="muted">
        {t('operator')}
      </Text>
    </>
  );
}

export function StatusScreen(): ReactNode {
  const t = useStrings();
  return (
    <Screen kind="form" title={t('title')} subtitle={t('live')} parent="/organization">
      <Loaded source={useSystemStatus()}>{(status) => <Parts {...status} />}</Loaded>
    </Screen>
  );
}
