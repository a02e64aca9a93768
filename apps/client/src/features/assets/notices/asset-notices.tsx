import type { LostAssetEdit } from '@safety/contract';
import { assetTitle } from '@safety/domain';
import type { ReactNode } from 'react';
import { useEntries, useRows } from '../../../core';
import { Column } from '../../../ui';
import { useRegister } from '../data';
import { acknowledgeLoss, lostEdits, stopAsset } from '../offline';
import { LostEdit } from './lost-edit';
import { Refusal, useRefused, type Refused } from './refusals';
import { TagItNotice } from './service-notices';
import { useNoticeStrings } from './strings';

/** The next ones show as these are put away. */
const LOSSES_AT_ONCE = 5;

interface News {
  untoldIds: string[];
  refusals: Refused[];
  losses: LostAssetEdit[];
}

function Notices({ untoldIds, refusals, losses }: News): ReactNode {
  const t = useNoticeStrings();
  const register = useRegister();
  if (!register) return null;
  const nameOf = (id: string): string =>
    assetTitle(register.get(id) ?? { name: t('unknownAsset'), tag: '' });
  return (
    <Column>
      {untoldIds
        .filter((id) => register.stopsOf(id).some(({ entry }) => entry))
        .map((id) => (
          <TagItNotice key={id} name={nameOf(id)} />
        ))}
      {refusals.map((refused) => (
        <Refusal key={refused.entry.id} refused={refused} name={nameOf(refused.assetId)} linked />
      ))}
      {losses.slice(0, LOSSES_AT_ONCE).map((edit) => (
        <LostEdit key={edit.id} edit={edit} name={nameOf(edit.assetId)} register={register} />
      ))}
    </Column>
  );
}

/** For Home: stops that are still unsent, changes that were refused, and edits that lost. */
export function AssetNotices(): ReactNode {
  const untoldIds = [...new Set(useEntries(stopAsset).map(({ input }) => input.params.id))];
  const refusals = useRefused();
  const seen = useEntries(acknowledgeLoss).map(({ record }) => record);
  const losses = useRows(lostEdits)?.filter(({ id }) => !seen.includes(id)) ?? [];
  if (untoldIds.length + refusals.length + losses.length === 0) return null;
  return <Notices untoldIds={untoldIds} refusals={refusals} losses={losses} />;
}
