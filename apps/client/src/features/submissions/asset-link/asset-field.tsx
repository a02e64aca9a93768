import type { FieldDef } from '@safety/domain';
import { useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { Select } from '../../../ui';
import type { Option } from '../../../ui/inputs/option-list';
import { AssetBanner, assetOptions, useRegister } from '../../assets';
import type { DraftForm } from '../drafts/draft-form';
import { useLinkStrings } from './strings';

const hasCriticalCheck = (fields: readonly FieldDef[]): boolean =>
  fields.some((field) => field.critical === true || hasCriticalCheck(field.fields ?? []));

export const useAssetId = (form: DraftForm): string | null =>
  useSyncExternalStore(form.subscribe, () => form.keeper.draft.assetId);

/** The assets that have this form attached, and the one that is chosen even if it no longer has. */
export function useCandidates(form: DraftForm): Option<string>[] {
  const assets = useRegister()?.all;
  const chosenId = useAssetId(form);
  const formId = form.keeper.template.id;
  return useMemo(
    () =>
      assetOptions(
        (assets ?? []).filter(
          (one) => one.id === chosenId || (!one.retired && one.formTemplateIds.includes(formId)),
        ),
      ),
    [assets, chosenId, formId],
  );
}

function AssetChoice({ form }: { form: DraftForm }): ReactNode {
  const t = useLinkStrings();
  const options = useCandidates(form);
  const assetId = useAssetId(form);
  if (options.length === 0) return null;
  return (
    <Select
      label={t('asset')}
      hint={t('assetHint')}
      options={options}
      value={assetId}
      onChange={(id) => form.setAsset(id)}
    />
  );
}

/** A form that was started from an asset stays with it. One with critical checks can be given one. */
export function AssetField({ form }: { form: DraftForm }): ReactNode {
  const { keeper, subscribe } = form;
  const assetId = useAssetId(form);
  const picked = useSyncExternalStore(subscribe, () => keeper.draft.assetPicked);
  const mayPick = picked === true || (assetId === null && hasCriticalCheck(keeper.template.fields));
  return (
    <>
      {mayPick && <AssetChoice form={form} />}
      {assetId !== null && <AssetBanner assetId={assetId} />}
    </>
  );
}
