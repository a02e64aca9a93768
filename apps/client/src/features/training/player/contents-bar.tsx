import { bestResult } from '@safety/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Button, Dialog, IconButton, List, useOverlays } from '../../../ui';
import { useStrings } from '../strings';
import { OutcomeBadge } from '../training-status';
import type { PlaybackOptions } from './playback';
import { usePlayerStrings } from './strings';

const OUTCOMES = {
  incomplete: 'open',
  completed: 'passed',
  passed: 'passed',
  failed: 'failed',
} as const;

interface Props extends Pick<PlaybackOptions, 'contents' | 'progress'> {
  item: number;
  onOpen: (item: number) => Promise<void>;
}

/** Previous, Next and the contents list, for a package with several items. */
export function ContentsBar({ contents: { items }, progress, item, onOpen }: Props): ReactNode {
  const t = usePlayerStrings();
  const words = useStrings();
  const { ask } = useOverlays();

  async function choose(): Promise<void> {
    const chosen = await ask<number>((close) => (
      <Dialog
        title={t('contents')}
        actions={<Button grow label={words('close')} onPress={() => close()} />}
      >
        <List
          label={t('contents')}
          source={{ data: items.map((entry, index) => ({ ...entry, index, id: String(index) })) }}
          row={({ index, title, section }) => {
            const saved = progress.get(index);
            return {
              title,
              subtitle: section,
              selected: index === item,
              badges: saved && <OutcomeBadge outcome={OUTCOMES[bestResult(saved).status]} />,
              onPress: () => close(index),
            };
          }}
          empty={null}
        />
      </Dialog>
    ));
    if (chosen !== undefined) await onOpen(chosen);
  }

  return (
    <>
      <IconButton
        label={t('previous')}
        icon={ChevronLeft}
        disabled={item === 0}
        onPress={() => onOpen(item - 1)}
      />
      <Button
        grow
        label={t('position', { number: item + 1, total: items.length })}
        onPress={() => void choose()}
      />
      <IconButton
        label={t('next')}
        icon={ChevronRight}
        disabled={item === items.length - 1}
        onPress={() => onOpen(item + 1)}
      />
    </>
  );
}
