import { useState, type ReactNode } from 'react';
import { Button, Column, formatMoment, Notice, useReplace } from '../../../ui';
import { AssetName } from '../../assets';
import { draftHref } from '../addresses';
import { useDrafts } from '../data';
import { useStrings } from '../strings';
import type { DraftKeeper } from './draft-keeper';

/** A form that opens blank looks like lost work to someone who has already begun it. */
export function EarlierDraft({ keeper }: { keeper: DraftKeeper }): ReactNode {
  const t = useStrings();
  const replace = useReplace();
  // It stays after the first answer, since the fields would otherwise move under the finger.
  const [blank] = useState(keeper.standing === 'new' ? keeper.draft : undefined);
  const earlier = useDrafts()?.find(
    ({ id, templateId, assetId }) =>
      templateId === blank?.templateId && id !== blank.id && assetId === (blank.assetId ?? assetId),
  );
  if (!earlier) return null;
  return (
    <Notice tone="primary" message={t('hasDraft', { time: formatMoment(earlier.updatedAt) })}>
      <Column gap="sm">
        {earlier.assetId !== null && <AssetName id={earlier.assetId} />}
        <Button label={t('openDraft')} onPress={() => replace(draftHref(earlier.id))} />
      </Column>
    </Notice>
  );
}
