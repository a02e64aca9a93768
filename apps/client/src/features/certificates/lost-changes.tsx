import type { CertificateDetails } from '@safety/contract';
import { editTime } from '@safety/domain';
import { remove } from '@safety/sync';
import type { ReactNode } from 'react';
import { useRows, useSync } from '../../core';
import { Button, formatDate, Notice } from '../../ui';
import { lostChanges, saveCertificate } from './offline';
import { useStrings } from './strings';

/** Returns a function that words each of `mine`'s values that `theirs` does not have. */
function useDifferences(): (mine: CertificateDetails, theirs: CertificateDetails) => string[] {
  const t = useStrings();
  return (mine, theirs) => {
    const values = {
      name: mine.name,
      issuer: mine.issuer,
      issuedOn: mine.issuedOn ? formatDate(mine.issuedOn) : t('notRecorded'),
      expiresOn: mine.expiresOn ? formatDate(mine.expiresOn) : t('noExpiry'),
      fileKey: t(mine.fileKey ? 'yourFile' : 'noFile'),
    };
    return (Object.keys(values) as (keyof typeof values)[])
      .filter((key) => mine[key] !== theirs[key])
      .map((key) => t('difference', { label: t(key), value: values[key] }));
  };
}

/** Tells the author of each change that a later one overtook, or only of this certificate's. */
export function LostChanges({ certificateId }: { certificateId?: string }): ReactNode {
  const t = useStrings();
  const sync = useSync();
  const differences = useDifferences();
  return useRows(lostChanges)
    ?.filter(({ id }) => id === (certificateId ?? id))
    .map(({ id, body, winner }) => {
      const along = [remove(lostChanges, id)];
      const lines = winner.deleted
        ? [t('lostToDeletion')]
        : [
            t('lostMessage'),
            ...(body.deleted ? [] : [t('yoursHad'), ...differences(body, winner)]),
          ];
      function applyAgain(): Promise<void> {
        const updatedAt = editTime(sync.now(), winner.updatedAt);
        // Its author has not seen the later revision, and so vouches for nothing.
        const again = { ...body, verifies: undefined, updatedAt };
        return sync.enqueue(saveCertificate, { params: { id }, body: again }, { along });
      }
      return (
        <Notice
          key={id}
          tone="warning"
          title={t(body.deleted ? 'lostDeletion' : 'lostChange', { name: body.name })}
          message={lines.join('\n')}
        >
          <Button label={t('keepTheirs')} onPress={() => sync.store.write(along)} />
          {!body.deleted && <Button label={t('applyMine')} onPress={applyAgain} />}
        </Notice>
      );
    });
}
