import { use, useEffect, useEffectEvent } from 'react';
import { useConfirm } from '../overlays/dialog';
import { DismissGuardsContext } from '../overlays/overlay-context';
import { useStrings } from '../strings';
import { useBeforeLeaving } from './before-leaving';
import { guardBrowserBack, guardTabClose } from './browser-exits';

function useDiscardQuestion(): () => Promise<boolean> {
  const t = useStrings();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      cancelLabel: t('keepEditing'),
      destructive: true,
    });
}

export function useTabCloseGuard(unsaved: boolean): void {
  useEffect(() => (unsaved ? guardTabClose() : undefined), [unsaved]);
}

/** While `unsaved`, asks before a dialog is dismissed. Returns what its Cancel button does. */
export function useDialogCancel(unsaved: boolean, close: () => void): () => void {
  const mayDiscard = useDiscardQuestion();
  const guards = use(DismissGuardsContext);
  useEffect(() => {
    if (unsaved) guards.add(mayDiscard);
    return () => void guards.delete(mayDiscard);
  });
  const onBrowserBack = useEffectEvent(mayDiscard);
  useEffect(() => (unsaved ? guardBrowserBack(() => onBrowserBack()) : undefined), [unsaved]);
  useTabCloseGuard(unsaved);
  return () => (unsaved ? void mayDiscard().then((discard) => discard && close()) : close());
}

/** While `unsaved`, asks before the screen is left or the browser's tab is closed. */
export function useUnsavedGuard(unsaved: boolean): void {
  useBeforeLeaving(unsaved, useDiscardQuestion());
  useTabCloseGuard(unsaved);
}
