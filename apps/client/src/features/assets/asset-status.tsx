import { assetTitle } from '@safety/domain';
import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { SyncBadge } from '../../core';
import { Badge, type RowContent } from '../../ui';
import { useDirectory } from '../people';
import type { AssetProps, Register, ShownAsset } from './register';
import { useStrings } from './strings';

export const STATUS_LOOKS = {
  inService: { icon: CircleCheck, tone: 'valid' },
  subStopped: { icon: TriangleAlert, tone: 'warning' },
  parentStopped: { icon: TriangleAlert, tone: 'warning' },
  outOfService: { icon: OctagonX, tone: 'danger' },
  retired: { icon: Archive, tone: 'muted' },
} as const;

export function statusOf({ asset, register }: AssetProps): keyof typeof STATUS_LOOKS {
  if (asset.retired) return 'retired';
  if (register.stopsOf(asset.id).length > 0) return 'outOfService';
  if (register.stoppedAbove(asset.id)) return 'parentStopped';
  return register.stoppedBelow(asset.id).length > 0 ? 'subStopped' : 'inService';
}

export function AssetBadges({ asset, register }: AssetProps): ReactNode {
  const t = useStrings();
  const status = statusOf({ asset, register });
  const entry = asset.entries?.[0] ?? register.stopsOf(asset.id).find((stop) => stop.entry)?.entry;
  return (
    <>
      <Badge label={t(status)} {...STATUS_LOOKS[status]} />
      {entry && <SyncBadge entry={entry} />}
    </>
  );
}

export function useAssetRow(
  register: Register,
): (asset: ShownAsset, withParent?: boolean) => RowContent {
  const t = useStrings();
  const directory = useDirectory();
  const joined = (...parts: (string | undefined)[]): string => parts.filter(Boolean).join(' · ');
  return (asset, withParent) => {
    const { name, tag, serial, parentId, assignedUserId } = asset;
    const parent = withParent ? register.get(parentId) : undefined;
    const holder = directory?.get(assignedUserId);
    return {
      title: name,
      subtitle: joined(
        parent && t('partOfName', { name: assetTitle(parent) }),
        holder && t('with', { name: holder.name }),
      ),
      stamp: joined(tag, serial && t('serialIs', { serial })),
      tone: STATUS_LOOKS[statusOf({ asset, register })].tone,
      badges: <AssetBadges asset={asset} register={register} />,
    };
  };
}
