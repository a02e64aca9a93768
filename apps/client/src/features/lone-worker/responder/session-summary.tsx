import { getLoneSession, type LoneSession } from '@safety/contract';
import { ageText, coordinatesText, mapUrl, SECOND, type Instant } from '@safety/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useApiQuery, useMe } from '../../../core';
import { useLive, useNow } from '../../../core/live';
import {
  Badge,
  Button,
  Card,
  Column,
  formatMoment,
  Loaded,
  OutsideLink,
  Row,
  Section,
  Text,
} from '../../../ui';
import { useMembers } from '../../people';
import { ContactButtons } from '../contact-buttons';
import { NameAndPhone } from '../name-and-phone';
import { SessionFacts } from '../session-facts';
import { useStrings } from '../strings';
import { useSessionStatus } from './session-status';

function LastPosition({ session, now }: { session: LoneSession; now: Instant }): ReactNode {
  const t = useStrings();
  const position = session.lastLocation;
  if (!position) return <Text color="muted">{t('noPosition')}</Text>;
  const { at, accuracy } = position;
  const coordinates = coordinatesText(position);
  const quality = [
    session.state !== 'ended' && t('positionAge', { age: ageText(at, now) }),
    accuracy && t('accuracy', { metres: Math.ceil(accuracy) }),
  ];
  return (
    <Row justify="space-between" wrap>
      <Column gap="xs">
        <Text variant="strong">{quality.filter(Boolean).join(', ')}</Text>
        <Text variant="stamp" selectable>
          {coordinates}
        </Text>
        <Text variant="stamp" color="muted">
          {formatMoment(at)}
        </Text>
      </Column>
      <OutsideLink icon={MapPin} label={t('map')} href={mapUrl(position)} fallback={coordinates} />
    </Row>
  );
}

/** From the device's copy of the team, since a call often gets through where data do not. */
function StoredContact({ id }: { id?: string | null }): ReactNode {
  const member = useMembers()?.get(id);
  if (!member?.phone) return null;
  return (
    <Card>
      <Row>
        <ContactButtons contact={member} />
      </Row>
      <NameAndPhone {...member} />
    </Card>
  );
}

/** Who, doing what, where, and how to reach them. */
export function SessionSummary({
  id,
  workerId,
  linkToAlert,
}: {
  id: string;
  workerId?: string | null;
  linkToAlert?: boolean;
}): ReactNode {
  const t = useStrings();
  const me = useMe();
  const now = useNow(5 * SECOND);
  const source = useApiQuery(getLoneSession, { params: { id } });
  useLive(getLoneSession);
  const statusOf = useSessionStatus(now, Boolean(source.error));

  const draw = (session: LoneSession): ReactNode => (
    <>
      {linkToAlert && session.alertId !== null && session.userId !== me.id && (
        <Button
          variant="danger"
          icon={Siren}
          label={t('openAlert')}
          href={`/alerts?id=${session.alertId}`}
        />
      )}
      <Card>
        <Row justify="space-between" wrap>
          <NameAndPhone name={session.userName} phone={session.userPhone} />
          <Badge {...statusOf(session)} />
        </Row>
        {session.userPhone !== null && (
          <Row>
            <ContactButtons contact={{ name: session.userName, phone: session.userPhone }} />
          </Row>
        )}
        <SessionFacts session={session} />
      </Card>
      <Section title={t('position')}>
        <Card>
          <LastPosition session={session} now={now} />
        </Card>
      </Section>
    </>
  );
  return (
    <>
      {!source.data && <StoredContact id={workerId} />}
      <Loaded source={source}>{draw}</Loaded>
    </>
  );
}
