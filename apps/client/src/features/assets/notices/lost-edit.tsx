import type { LostAssetEdit } from '@safety/contract';
import { assetHref, withChanges } from '@safety/domain';
import type { ReactNode } from 'react';
import { useSync } from '../../../core';
import { Button, formatMoment, Notice } from '../../../ui';
import { acknowledgeLoss } from '../offline';
import type { Register } from '../register';
import { editAsset } from '../writes';
import { useChangesText } from './change-text';
import { useNoticeStrings } from './strings';

interface Props {
  edit: LostAssetEdit;
  name: string;
  register: Register;
}

export function LostEdit({ edit: { id, assetId, at, changes }, name, register }: Props): ReactNode {
  const t = useNoticeStrings();
  const sync = useSync();
  const changesText = useChangesText(register);
  const asset = register.get(assetId);
  const acknowledge = (): Promise<void> => sync.enqueue(acknowledgeLoss, { params: { id } });
  return (
    <Notice
      tone="warning"
      title={t('lost', { name })}
      message={`${t('lostMessage', { time: formatMoment(at) })}\n\n${changesText(changes)}`}
    >
      {asset && (
        <Button
          label={t('redo')}
          onPress={() => editAsset(sync, asset, withChanges(asset, changes)).then(acknowledge)}
        />
      )}
      <Button label={t('understood')} onPress={acknowledge} />
      <Button variant="quiet" label={t('open')} href={assetHref(assetId)} />
    </Notice>
  );
}
