import { remove } from '@safety/sync';
import type { ReactNode } from 'react';
import { useRows, useSync } from '../../core';
import { Button, Notice } from '../../ui';
import { lateCompletions } from './offline';
import { useRowStrings } from './strings';

/** Tells the author of each completion that did not count, or only of this action's. */
export function LateCompletions({ actionId }: { actionId?: string }): ReactNode {
  const t = useRowStrings();
  const { store } = useSync();
  return useRows(lateCompletions)
    ?.filter(({ id }) => id === (actionId ?? id))
    .map(({ id, title, note }) => (
      <Notice
        key={id}
        tone="warning"
        title={t('late', { title })}
        message={`${t('lateMessage')}\n${t('youWrote', { note })}`}
      >
        <Button
          label={t('understood')}
          onPress={() => store.write([remove(lateCompletions, id)])}
        />
      </Notice>
    ));
}
