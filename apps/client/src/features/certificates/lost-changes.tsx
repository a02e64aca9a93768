import { editTime } from '@safety/domain';
import { remove } from '@safety/sync';
import type { ReactNode } from 'react';
import { useRows, useSync } from '../../core';
import { Button, Notice } from '../../ui';
import { lostChanges, saveCertificate } from './offline';
import { useStrings } from './strings';

/** Tells the author of each change that a later one overtook, or only of this certificate's. */
export function LostChanges({ certificateId }: { certificateId?: string }): ReactNode {
  const t = useStrings();
  const sync = useSync();
  return useRows(lostChanges)
    ?.filter(({ id }) => id === (certificateId ?? id))
    .map(({ id, body, lostTo }) => {
      const along = [remove(lostChanges, id)];
      function applyAgain(): Promise<void> {
        // Its author has not seen the later revision, and so vouches for nothing.
        const again = { ...body, verifies: undefined, updatedAt: editTime(sync.now(), lostTo) };
        return sync.enqueue(saveCertificate, { params: { id }, body: again }, { along });
      }
      return (
        <Notice
          key={id}
          tone="warning"
          title={t(body.deleted ? 'lostDeletion' : 'lostChange', { name: body.name })}
          message={t('lostMessage')}
        >
          <Button label={t('keepTheirs')} onPress={() => sync.store.write(along)} />
          {!body.deleted && <Button label={t('applyMine')} onPress={applyAgain} />}
        </Notice>
      );
    });
}
