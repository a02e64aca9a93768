import { assetHref, assetTitle } from '@safety/domain';
import { useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useMe, useSync } from '../../core';
import { Button, Column, Row, Screen, SideBySide, useConfirm } from '../../ui';
import { Revealed } from '../../ui/inputs/field';
import { Breadcrumbs } from '../../ui/navigation/breadcrumbs';
import { AssetCard } from './asset-card';
import { AssetForms, StartFormButton } from './asset-forms';
import { AssetHistory } from './asset-history';
import { AssetWarnings } from './asset-warnings';
import { LabelsButton } from './labels-button';
import type { Register, ShownAsset } from './register';
import { useStrings } from './strings';
import { SubAssets, type LinkTo } from './sub-assets';
import { AbsentAsset, ASSETS, WithRegister } from './with-register';
import { editAsset } from './writes';

function RetireButton({ asset }: { asset: ShownAsset }): ReactNode {
  const t = useStrings();
  const sync = useSync();
  const confirm = useConfirm();
  const { retired } = asset;
  async function turn(): Promise<void> {
    const title = t('retireQuestion', { name: assetTitle(asset) });
    const question = { title, message: t('retireMessage'), confirmLabel: t('retire') };
    if (retired || (await confirm(question))) await editAsset(sync, asset, { retired: !retired });
  }
  return (
    <Button
      variant="quiet"
      label={t(retired ? 'restore' : 'retire')}
      icon={Archive}
      onPress={turn}
    />
  );
}

export interface AssetSlots {
  /** What later features have to show of the asset. */
  Related?: ComponentType<ShownAsset>;
}

interface Props extends AssetSlots {
  id: string;
  register: Register;
  /** Given by the list, which it then stands beside. */
  linkTo?: LinkTo;
}

export function AssetDetail({ id, register, linkTo, Related }: Props): ReactNode {
  const t = useStrings();
  const mayRetire = useMe().role !== 'worker';
  const [stopsMade, setStopsMade] = useState(0);
  const [asset, ...above] = register.lineOf(id);
  if (!asset) return <AbsentAsset />;
  const trail = above.reverse().map((one) => ({ label: assetTitle(one), href: assetHref(one.id) }));

  const history = <AssetHistory asset={asset} register={register} />;
  const standing = (
    <>
      <Revealed on={stopsMade}>
        <Column>
          {trail.length > 0 && <Breadcrumbs trail={trail} here={asset.name} />}
          <AssetWarnings asset={asset} register={register} />
          <AssetCard
            asset={asset}
            register={register}
            onStopped={() => setStopsMade(stopsMade + 1)}
          />
          <Row gap="sm" wrap>
            <LabelsButton label={t('printLabel')} assets={[asset]} />
            {mayRetire && <RetireButton asset={asset} />}
          </Row>
        </Column>
      </Revealed>
      {Related && <Related {...asset} />}
      {!asset.retired && <AssetForms asset={asset} />}
      <SubAssets asset={asset} register={register} linkTo={linkTo} />
    </>
  );

  return (
    <Screen
      title={asset.name}
      subtitle={asset.tag}
      parent={ASSETS}
      actions={
        <>
          <Button grow label={t('edit')} icon={Pencil} href={`${assetHref(id)}/edit`} />
          {!asset.retired && <StartFormButton asset={asset} />}
        </>
      }
    >
      {linkTo ? (
        <>
          {standing}
          {history}
        </>
      ) : (
        <SideBySide weight={1.3} first={standing} second={history} />
      )}
    </Screen>
  );
}

/** Where a label leads. */
export function AssetScreen(slots: AssetSlots): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRegister parent={ASSETS} assetId={id}>
      {(register) => <AssetDetail key={id} id={id} register={register} {...slots} />}
    </WithRegister>
  );
}
