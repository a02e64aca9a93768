import { assetHref, assetTitle } from '@safety/domain';
import { useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, type ReactNode } from 'react';
import { useEntries, useMe, useSync } from '../../core';
import {
  Button,
  Column,
  List,
  Notice,
  Row,
  Screen,
  Section,
  Text,
  useConfirm,
  type RowContent,
} from '../../ui';
import { Breadcrumbs } from '../../ui/breadcrumbs';
import { AssetCard } from './asset-card';
import { AssetForms, StartFormButton } from './asset-forms';
import { AssetHistory } from './asset-history';
import { byName, useAssetRow } from './asset-status';
import { LabelsButton } from './labels-button';
import { OperatorNotice } from './notices/operator-notice';
import { Refusal, useRefused } from './notices/refusals';
import { ServiceNotices } from './notices/service-notices';
import { returnAsset } from './offline';
import type { AssetProps, Register, ShownAsset } from './register';
import { ReturnButton } from './service-buttons';
import { useStrings } from './strings';
import { AbsentAsset, ASSETS, WithRegister } from './with-asset';
import { editAsset } from './writes';

type LinkTo = (id: string) => Partial<RowContent>;

function Warnings({ asset, register }: AssetProps): ReactNode {
  const t = useStrings();
  const mayReturn = useMe().role !== 'worker';
  const { id, assignedUserId } = asset;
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
      {assignedUserId !== null && !asset.retired && (
        <OperatorNotice asset={asset} userId={assignedUserId} />
      )}
    </>
  );
}

function SubAssets({ asset, register, linkTo }: AssetProps & { linkTo: LinkTo }): ReactNode {
  const t = useStrings();
  const rowOf = useAssetRow(register);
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
        source={{ data: register.all.filter(({ parentId }) => parentId === asset.id).sort(byName) }}
        row={(sub) => ({ ...rowOf(sub), ...linkTo(sub.id) })}
        empty={<Text color="muted">{t('noSubAssets')}</Text>}
      />
    </Section>
  );
}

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
  return <Button label={t(retired ? 'restore' : 'retire')} icon={Archive} onPress={turn} />;
}

interface Props {
  id: string;
  register: Register;
  linkTo?: LinkTo;
}

export function AssetDetail({
  id,
  register,
  linkTo = (other) => ({ href: assetHref(other) }),
}: Props): ReactNode {
  const t = useStrings();
  const sync = useSync();
  const mayRetire = useMe().role !== 'worker';
  // Whoever opens an asset may be about to use it, so its status should not wait for the next pull.
  useEffect(() => void sync.pull(), [sync, id]);
  const [asset, ...above] = register.lineOf(id);
  if (!asset) return <AbsentAsset />;
  const trail = above.reverse().map((one) => ({ label: assetTitle(one), href: assetHref(one.id) }));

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
      <Column>
        {trail.length > 0 && <Breadcrumbs trail={trail} here={asset.name} />}
        <Warnings asset={asset} register={register} />
        <AssetCard asset={asset} register={register} />
        <Row gap="sm" wrap>
          <LabelsButton label={t('printLabel')} assets={[asset]} />
          {mayRetire && <RetireButton asset={asset} />}
        </Row>
      </Column>
      {!asset.retired && <AssetForms asset={asset} />}
      <SubAssets asset={asset} register={register} linkTo={linkTo} />
      <AssetHistory asset={asset} register={register} />
    </Screen>
  );
}

/** Where a label leads. */
export function AssetScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRegister parent={ASSETS}>
      {(register) => <AssetDetail key={id} id={id} register={register} />}
    </WithRegister>
  );
}
