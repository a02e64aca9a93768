import { isMet } from '@safety/domain';
import type { ReactNode } from 'react';
import { Column, Text } from '../../ui';
import { useReadiness } from './data';
import { RecordsAge } from './records-age';
import { useStrings } from './strings';
import { ReadinessBadge, useStateText } from './badges';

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
  if (!readiness) return null;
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
      <RecordsAge />
    </Column>
  );
}

/** For a list that gives the age of its records itself. */
export function MemberReadinessBadge({ userId }: { userId: string }): ReactNode {
  const readiness = useReadiness(userId);
  return readiness && <ReadinessBadge status={readiness.status} />;
}
