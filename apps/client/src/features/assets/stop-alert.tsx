import { getAssetStop } from '@safety/contract';
import { assetHref, assetTitle } from '@safety/domain';
import Forklift from 'lucide-react-native/icons/forklift';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../core';
import { useLive } from '../../core/live';
import { Badge, Button, Card, Facts, formatMoment, Loaded, Text } from '../../ui';
import type { KindParts } from '../alerts';
import { STATUS_LOOKS } from './asset-status';
import { useStrings } from './strings';

function StopSummary({ id }: { id: string }): ReactNode {
  const t = useStrings();
  const source = useApiQuery(getAssetStop, { params: { id } });
  useLive(getAssetStop);
  return (
    <Loaded source={source}>
      {({ asset, assetId, reason, at, returnedAt }) => {
        const status = (asset?.outOfService ?? !returnedAt) ? 'outOfService' : 'inService';
        return (
          <Card tone={STATUS_LOOKS[status].tone}>
            <Badge label={t(status)} {...STATUS_LOOKS[status]} />
            <Facts
              facts={[
                { label: t('asset'), value: asset ? assetTitle(asset) : t('notArrived') },
                { label: t('stoppedAt'), value: formatMoment(at) },
                { label: t('reason'), value: reason },
              ]}
            />
            {!returnedAt && (
              <Text variant="small" color="muted">
                {t('closingHint')}
              </Text>
            )}
            {asset && <Button label={t('open')} icon={Forklift} href={assetHref(assetId)} />}
          </Card>
        );
      }}
    </Loaded>
  );
}

/** What the alert about a stop adds to its page in the inbox. */
export const assetStopParts: KindParts = { details: (id) => <StopSummary id={id} /> };
