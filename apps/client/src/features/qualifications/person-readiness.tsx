import { isMet } from '@safety/domain';
import type { ReactNode } from 'react';
import { StaleRecordsAge } from '../../core';
import { Column, Text, type RowContent } from '../../ui';
import { useReadiness, useReadinessOf } from './data';
import { useStrings as useMatrixStrings } from './matrix/strings';
import { useStrings } from './strings';
import { ReadinessBadge, STATUS_LOOKS, useStateText } from './badges';

interface Props {
  userId: string;
  /** Without one, their own site. */
  siteId?: string | null;
}

/** From the device. Nothing for a person whose records it lacks. */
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
      <StaleRecordsAge />
    </Column>
  );
}

/** For a list that gives the age of its records itself. */
export function useReadinessRow(): (userId: string) => Partial<RowContent> {
  const t = useMatrixStrings();
  const readinessOf = useReadinessOf();
  return (userId) => {
    const readiness = readinessOf(userId);
    if (!readiness) return {};
    const { status, standings } = readiness;
    const names = standings.flatMap((one) => (isMet(one) ? [] : one.name)).join(', ');
    return {
      subtitle: names && t('lacks', { names }),
      tone: STATUS_LOOKS[status].tone,
      badges: <ReadinessBadge status={status} />,
    };
  };
}
