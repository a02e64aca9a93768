import { assetTitle } from '@safety/domain';
import type { ReactNode } from 'react';
import { useEntries, useMe } from '../../core';
import { Notice } from '../../ui';
import { Refusal, useRefused } from './notices/refusals';
import { ServiceNotices } from './notices/service-notices';
import { returnAsset } from './offline';
import type { AssetProps } from './register';
import { ReturnButton } from './service-buttons';
import { useStrings } from './strings';

export function AssetWarnings({ asset, register }: AssetProps): ReactNode {
  const t = useStrings();
  const mayReturn = useMe().role !== 'worker';
  const { id } = asset;
  const refusals = useRefused().filter(({ assetId }) => assetId === id);
  const returning = useEntries(returnAsset).some(
    ({ record, failure }) => record === id && !failure,
  );
  return (
    <>
      <ServiceNotices asset={asset} register={register}>
        {mayReturn && <ReturnButton id={id} stops={register.stopsOf(id)} />}
      </ServiceNotices>
      {returning && <Notice tone="primary" message={t('returnUnsent')} />}
      {refusals.map((refused) => (
        <Refusal key={refused.entry.id} refused={refused} name={assetTitle(asset)} />
      ))}
    </>
  );
}
