import { getReadiness, type User } from '@safety/contract';
import { isMet, type Readiness } from '@safety/domain';
import type { ReactNode } from 'react';
import { StaleRecordsAge, useApiQuery, useMe } from '../../core';
import { Loaded, Section, type Source } from '../../ui';
import type { RequiredItem } from '../training';
import { useReadiness } from './data';
import { useEvidenceOpener } from './evidence-dialog';
import { useEvidenceStrings } from './evidence-strings';
import { ownHref } from './next-step';
import { ReadinessCard } from './readiness-card';
import { useStrings } from './strings';
import { STATE_LOOKS, StateBadge } from './badges';

interface Props {
  person: Pick<User, 'id' | 'name' | 'active'>;
  /** Draws their Training Topics, with what is required of them. */
  children: (required: RequiredItem[]) => ReactNode;
}

function WithReadiness({
  person,
  source,
  children,
}: Props & { source: Source<Readiness> }): ReactNode {
  const t = useStrings();
  const topics = useEvidenceStrings();
  const isMe = useMe().id === person.id;
  const opener = useEvidenceOpener();
  // Nothing is required of someone who has left, and they are not Ready either.
  if (!person.active) return children([]);
  const required = (source.data?.standings ?? []).map((standing) => ({
    id: standing.targetId,
    topic: standing.topic || topics(`${standing.kind}Topic`),
    met: isMet(standing),
    row: {
      title: standing.name,
      subtitle: t(standing.kind),
      tone: STATE_LOOKS[standing.state].tone,
      badges: <StateBadge standing={standing} />,
      ...(isMe ? { href: ownHref(standing, person.id) } : opener(person, standing)),
    },
  }));
  return (
    <>
      <Section title={t('readiness')}>
        <Loaded source={source}>{(readiness) => <ReadinessCard readiness={readiness} />}</Loaded>
        {isMe && <StaleRecordsAge />}
      </Section>
      {children(required)}
    </>
  );
}

/** One's own readiness or a team member's, from the device. */
export function WithStoredReadiness(props: Props): ReactNode {
  return <WithReadiness {...props} source={{ data: useReadiness(props.person.id) }} />;
}

/** Anyone's, from the server, for an admin. */
export function WithFetchedReadiness(props: Props): ReactNode {
  const source = useApiQuery(getReadiness, { params: { id: props.person.id }, query: {} });
  return <WithReadiness {...props} source={source} />;
}
