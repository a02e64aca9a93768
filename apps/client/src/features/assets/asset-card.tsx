import type { ReactNode } from 'react';
import { StaleRecordsAge } from '../../core';
import { Card, Facts, Row } from '../../ui';
import { useCertificateTypes } from '../certificates';
import { useDirectory } from '../people';
import { AssetBadges, STATUS_LOOKS, statusOf } from './asset-status';
import { AssignButton } from './assign-button';
import { useFieldText } from './notices/change-text';
import { OperatorNotice } from './notices/operator-notice';
import type { AssetProps } from './register';
import { StopButton } from './service-buttons';
import { useStrings } from './strings';

export function AssetCard({
  asset,
  register,
  onStopped,
}: AssetProps & { onStopped: () => void }): ReactNode {
  const t = useStrings();
  const fieldText = useFieldText();
  const holder = useDirectory()?.get(asset.assignedUserId);
  const holderName = holder?.active === false ? t('leaver', { name: holder.name }) : holder?.name;
  const required = useCertificateTypes()?.get(asset.requiredTypeId);
  const fields = Object.entries(asset.fields).map(([label, value]) => ({
    label,
    value: fieldText(value) || '—',
  }));
  const status = statusOf({ asset, register });
  return (
    <Card tone={STATUS_LOOKS[status].tone}>
      <Row gap="sm" wrap>
        <AssetBadges asset={asset} register={register} />
        <StaleRecordsAge />
      </Row>
      <Facts
        facts={[
          { label: t('tag'), value: asset.tag },
          { label: t('serial'), value: asset.serial },
          { label: t('assignedTo'), value: asset.assignedUserId ? holderName : t('nobody') },
          { label: t('requires'), value: required?.name },
        ]}
      />
      {holder && !asset.retired && <OperatorNotice asset={asset} userId={holder.id} />}
      {fields.length > 0 && <Facts facts={fields} />}
      {!asset.retired && (
        <Row gap="sm" wrap>
          <AssignButton asset={asset} />
          <StopButton id={asset.id} again={status === 'outOfService'} onStopped={onStopped} />
        </Row>
      )}
    </Card>
  );
}
