import { isMet, type Readiness } from '@safety/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { Card, Column, Icon, Row, Text } from '../../ui';
import { useSites } from '../organization';
import { useStrings } from './strings';
import { StateBadge, STATUS_LOOKS } from './badges';

interface Props {
  readiness: Readiness;
}

/** Ready or not, and where. */
export function ReadinessSummary({ readiness, children }: PropsWithChildren<Props>): ReactNode {
  const t = useStrings();
  const { status, standings, siteId } = readiness;
  const { icon, tone } = STATUS_LOOKS[status];
  const site = useSites()?.get(siteId)?.name;
  const judged = status !== 'unset';
  const summary = judged
    ? t('metCount', { met: standings.filter(isMet).length, count: standings.length })
    : t('nothingChecked');
  return (
    <Card tone={tone}>
      <Row>
        <Icon glyph={icon} color={tone} size={judged ? 44 : 24} />
        <Column gap="none" grow>
          <Text variant={judged ? 'display' : 'strong'} color={judged ? tone : 'text'}>
            {t(status)}
          </Text>
          <Text variant="small" color="muted">
            {site ? t('atSite', { summary, site }) : summary}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

/** The verdict with each reason, and then with what is about to run out. */
export function ReadinessCard({ readiness }: Props): ReactNode {
  const { standings } = readiness;
  const notable = [
    ...standings.filter((standing) => !isMet(standing)),
    ...standings.filter(({ state }) => state === 'expiring'),
  ];
  return (
    <ReadinessSummary readiness={readiness}>
      {notable.map((standing) => (
        <Row key={standing.targetId} justify="space-between" gap="xs" wrap>
          <Text variant="strong">{standing.name}</Text>
          <StateBadge standing={standing} />
        </Row>
      ))}
    </ReadinessSummary>
  );
}
