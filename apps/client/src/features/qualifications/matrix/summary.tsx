import { MATRIX_STATUSES, type MatrixTotals } from '@safety/contract';
import Funnel from 'lucide-react-native/icons/funnel';
import type { ReactNode } from 'react';
import { Badge, Row } from '../../../ui';
import { useRequirements } from '../data';
import { STATE_LOOKS, STATUS_LOOKS } from '../badges';
import { useFilter } from './address';
import { useStrings } from './strings';

const LOOKS = { ...STATUS_LOOKS, expiring: STATE_LOOKS.expiring };

export function Summary({ counts }: Pick<MatrixTotals, 'counts'>): ReactNode {
  const t = useStrings();
  const { lacking } = useFilter();
  const name = useRequirements()?.find(({ targetId }) => targetId === lacking)?.name;
  return (
    <Row gap="sm" wrap>
      {MATRIX_STATUSES.filter((status) => counts[status] > 0).map((status) => (
        <Badge
          key={status}
          label={t(`${status}Count`, { count: counts[status] })}
          {...LOOKS[status]}
        />
      ))}
      {name !== undefined && <Badge label={t('lacking', { name })} icon={Funnel} tone="primary" />}
    </Row>
  );
}
