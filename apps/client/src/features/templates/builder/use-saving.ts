import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStateOf } from '../../../core/observable';
import { onWake } from '../../../platform/wake';
import { useConfirm } from '../../../ui';
import { useBeforeLeaving } from '../../../ui/navigation/before-leaving';
import { useTabCloseGuard } from '../../../ui/navigation/unsaved-guard';
import type { DraftSaver } from './model/draft-saver';
import type { SaveState } from './model/save-state';
import { useStrings } from './strings';

/** Runs the saver while the screen is open, and asks before leaving work that the server lacks. */
export function useSaving(saver: DraftSaver): SaveState {
  const t = useStrings();
  const confirm = useConfirm();
  const state = useStateOf(saver);
  const focused = useIsFocused();
  const unsaved = state.status !== 'saved';

  useEffect(() => saver.start(), [saver]);
  useEffect(() => {
    if (!focused) return;
    void saver.refresh();
    return onWake(() => void saver.refresh());
  }, [saver, focused]);

  useTabCloseGuard(unsaved);
  useBeforeLeaving(unsaved, async () => {
    await saver.flush();
    const { status, kept, content } = saver.state;
    if (status === 'saved') return true;
    return confirm({
      title: t('leaveTitle'),
      message: t(kept === content ? 'leaveKept' : 'leaveLost'),
      confirmLabel: t('leave'),
      cancelLabel: t('stay'),
      destructive: kept !== content,
    });
  });
  return state;
}
