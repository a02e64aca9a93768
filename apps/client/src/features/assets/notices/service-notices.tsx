import { assetTitle } from '@safety/domain';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import Tag from 'lucide-react-native/icons/tag';
import type { PropsWithChildren, ReactNode } from 'react';
import { formatMoment, Notice } from '../../../ui';
import { useDirectory } from '../../people';
import type { AssetProps } from '../register';
import { useNoticeStrings } from './strings';

const NAMED_SUB_ASSETS = 10;

export function TagItNotice({ name }: { name: string }): ReactNode {
  const t = useNoticeStrings();
  return (
    <Notice tone="warning" icon={Tag} title={t('tagIt', { name })} message={t('tagItMessage')} />
  );
}

/** Why the asset, a part of it or what it is part of must not be used. `children` are the remedies. */
export function ServiceNotices({
  asset,
  register,
  children,
}: PropsWithChildren<AssetProps>): ReactNode {
  const t = useNoticeStrings();
  const directory = useDirectory();
  const stops = register.stopsOf(asset.id);
  const below = register.stoppedBelow(asset.id);
  const above = register.stoppedAbove(asset.id);
  const lines = stops.map(({ reason, userId, at }) =>
    t('stopLine', { reason, name: directory?.get(userId)?.name ?? '', time: formatMoment(at) }),
  );
  return (
    <>
      {stops.length > 0 && (
        <Notice tone="danger" icon={OctagonX} title={t('doNotUse')} message={lines.join('\n\n')}>
          {children}
        </Notice>
      )}
      {stops.some(({ entry }) => entry) && <TagItNotice name={assetTitle(asset)} />}
      {below.length > 0 && (
        <Notice
          tone="warning"
          title={t('subStopped', { count: below.length })}
          message={below.slice(0, NAMED_SUB_ASSETS).map(assetTitle).join('\n')}
        />
      )}
      {above && <Notice tone="warning" message={t('parentStopped', { name: assetTitle(above) })} />}
    </>
  );
}
