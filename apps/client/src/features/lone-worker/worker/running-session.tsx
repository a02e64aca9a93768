import type { LoneSession } from '@safety/contract';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { isWebBuild } from '../../../platform/build';
import { openAlarmSettings, openSettings } from '../../../platform/notifications';
import { Button, Card, Column, Icon, Notice, Row, Screen, Section, Text } from '../../../ui';
import { formatSpan, formatTime } from '../../../ui/format';
import { Revealed } from '../../../ui/inputs/field';
import { NotificationsNotice } from '../../alerts';
import { SessionFacts } from '../session-facts';
import { useStrings } from '../strings';
import { useMonitor } from './monitor';
import { CallButtons, Responders } from './responders';
import type { StandingView } from './standing';
import { TapButtons } from './tap-buttons';

function StandingCard({ view }: { view: StandingView }): ReactNode {
  const t = useStrings();
  const { tone, icon, title, message, now, dueAt } = view;
  return (
    <Card tone={tone}>
      <Row>
        <Icon glyph={icon} color={tone} size={28} />
        <Text variant="title" color={tone} level={2} aria-live="assertive">
          {title}
        </Text>
      </Row>
      {dueAt !== undefined && view.standing !== 'helpUnsent' && (
        <Column gap="none">
          <Text variant="countdown" color={now < dueAt ? 'text' : 'danger'}>
            {formatSpan(now, dueAt)}
          </Text>
          <Text color="muted">
            {t(now < dueAt ? 'until' : 'since', { due: formatTime(dueAt) })}
          </Text>
        </Column>
      )}
      <Text>{message}</Text>
    </Card>
  );
}

/** The buttons stay put while the card scrolls away, so what became of a tap is said beside them. */
function StandingLine({
  view: { tone, icon, title, urgesCall },
}: {
  view: StandingView;
}): ReactNode {
  return (
    <Column gap="sm">
      <Row gap="sm">
        <Icon glyph={icon} color={tone} />
        <Column grow>
          <Text variant="strong" color={tone}>
            {title}
          </Text>
        </Column>
      </Row>
      {urgesCall && (
        <Row wrap>
          <CallButtons />
        </Row>
      )}
    </Column>
  );
}

/** It asks in place, because a dialog would cover "I need help". */
function Ending(): ReactNode {
  const t = useStrings();
  const { session, begun, unsent, tap } = useMonitor();
  const [asking, setAsking] = useState(false);
  if (!begun || unsent.includes('end')) return null;
  if (session?.finishedAt) return <Notice tone="primary" message={t('endPassedOn')} />;
  if (!asking) {
    const isLastCheckIn = session && session.state !== 'alert' && session.dueAt === session.endsAt;
    const isPastEnd = isLastCheckIn && session.lastCheckIn >= session.dueAt;
    return (
      <Revealed on={isPastEnd ? session.lastCheckIn : undefined}>
        <Row wrap>
          {isLastCheckIn && (
            <Button
              grow
              label={t('keepWorking')}
              onPress={() => tap('checkIn', { keepWorking: true })}
            />
          )}
          <Button grow icon={CircleStop} label={t('end')} onPress={() => setAsking(true)} />
        </Row>
      </Revealed>
    );
  }
  const message = t(session?.state === 'alert' ? 'endDuringAlert' : 'endMessage');
  return (
    <Revealed on="asking">
      <Notice tone="warning" title={t('endQuestion')} message={message}>
        <Button grow label={t('keepSession')} onPress={() => setAsking(false)} />
        <Button
          grow
          variant="primary"
          label={t('end')}
          onPress={() => tap('end').then(() => setAsking(false))}
        />
      </Notice>
    </Revealed>
  );
}

function LocationNotice(): ReactNode {
  const t = useStrings();
  const { state } = useMonitor().position;
  if (!state) return null;
  const isProblem = state === 'refused' || state === 'unavailable';
  return (
    <Notice tone={isProblem ? 'warning' : 'muted'} icon={MapPin} message={t(`location_${state}`)}>
      {state === 'refused' && openSettings && (
        <Button label={t('openSettings')} onPress={openSettings} />
      )}
    </Notice>
  );
}

/** A session's start also counts as a check-in, and help may have started it. */
const hasCheckedInSinceAlarm = ({ alarmAt, lastCheckIn, startedAt }: LoneSession): boolean =>
  alarmAt !== null && lastCheckIn > alarmAt && lastCheckIn !== startedAt;

export function RunningSession({
  view,
  footer,
  children,
}: PropsWithChildren<{ view: StandingView; footer: ReactNode }>): ReactNode {
  const t = useStrings();
  const { session, contacts } = useMonitor();
  const callFirst = view.urgesCall || session?.state === 'alert';
  const responders = <Responders contacts={contacts} />;
  return (
    <Screen
      kind="form"
      title={t('title')}
      notice={view.tone !== 'valid' && <StandingLine view={view} />}
      actions={<TapButtons large />}
    >
      {children}
      <StandingCard view={view} />
      {session && hasCheckedInSinceAlarm(session) ? (
        <Notice
          tone="primary"
          message={t('checkInPassedOn', { time: formatTime(session.lastCheckIn) })}
        />
      ) : null}
      {callFirst && responders}
      <Ending />
      <Section title={t('device')}>
        <NotificationsNotice message={t('withoutNotifications')} />
        {openAlarmSettings && (
          <Notice tone="muted" message={t('exactAlarms')}>
            <Button label={t('openSettings')} onPress={openAlarmSettings} />
          </Notice>
        )}
        <LocationNotice />
        {isWebBuild && <Notice tone="muted" message={t('browserOnly')} />}
      </Section>
      {!callFirst && responders}
      {session && (
        <Section title={t('session')}>
          <Card>
            <SessionFacts session={session} />
          </Card>
        </Section>
      )}
      {footer}
    </Screen>
  );
}
