import { assetHref } from '@safety/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';
import { Button, List, Section, Text, type RowContent } from '../../ui';
import { useAssetRow } from './asset-status';
import { listingOf } from './listing';
import type { AssetProps } from './register';
import { useStrings } from './strings';
import { ASSETS } from './with-register';

export type LinkTo = (id: string) => Partial<RowContent>;

export function SubAssets({
  asset,
  register,
  linkTo,
}: AssetProps & { linkTo?: LinkTo }): ReactNode {
  const t = useStrings();
  const rowOf = useAssetRow(register);
  const subAssets = useMemo(() => register.subAssetsOf(asset.id), [register, asset.id]);
  const href = `${ASSETS}/new?parentId=${asset.id}`;
  return (
    <Section
      title={t('subAssets')}
      action={
        !asset.retired && (
          <Button variant="quiet" label={t('addSubAsset')} icon={Plus} href={href} />
        )
      }
    >
      <List
        label={t('subAssets')}
        source={{ data: listingOf(subAssets).map((one) => one.asset) }}
        row={(sub) => ({ ...rowOf(sub), href: assetHref(sub.id), ...linkTo?.(sub.id) })}
        empty={<Text color="muted">{t('noSubAssets')}</Text>}
      />
    </Section>
  );
}
