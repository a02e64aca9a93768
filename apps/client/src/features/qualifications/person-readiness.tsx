import { isMet } from '@safety/domain';
import { pullState } from '@safety/sync';
import type { ReactNode } from 'react';
import { useRow } from '../../core';
import { Column, formatMoment, Text } from '../../ui';
import { useReadiness } from './data';
import { useStrings } from './strings';
import { ReadinessBadge, useStateText } from './wording';

interface Props {
  userId: string;
  /** Without one, their own site. */
  siteId?: string | null;
}

/** From the device, with the age of its records. Nothing for a person whose records it lacks. */
export function PersonReadiness({ userId, siteId }: Props): ReactNode {
  const t = useStrings();
  const stateText = useStateText();
  const readiness = useReadiness(userId, siteId);
  const pulled = useRow(pullState, 'pull');
  if (!readiness || !pulled) return null;
  return (
    <Column gap="xs">
      <ReadinessBadge status={readiness.status} />
      {readiness.standings.map(
        (standing) =>
          !isMet(standing) && (
            <Text key={standing.targetId} variant="small">
              {t('reason', { name: standing.name, state: stateText(standing) })}
            </Text>
          ),
      )}
      <Text variant="small" color="muted">
        {t('asOf', { time: formatMoment(pulled.pulledAt) })}
      </Text>
    </Column>
  );
}

/** For a list that gives the age of its records itself. */
export function MemberReadinessBadge({ userId }: { userId: string }): ReactNode {
  const readiness = useReadiness(userId);
  return readiness && <ReadinessBadge status={readiness.status} />;
}
