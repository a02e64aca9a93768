import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';
import { guardBrowserBack, guardTabClose } from './browser-exits';
import { useConfirm } from './dialog';
import { useStrings } from './strings';

/** While `unsaved`, asks before the screen is left or the browser's tab is closed. */
export function useUnsavedGuard(unsaved: boolean): void {
  const t = useStrings();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const mayLeave = (): Promise<boolean> =>
    confirm({
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      cancelLabel: t('keepEditing'),
      destructive: true,
    });

  usePreventRemove(unsaved, ({ data }) => {
    void mayLeave().then((leave) => leave && navigation.dispatch(data.action));
  });
  const onBrowserBack = useEffectEvent(mayLeave);
  useEffect(
    () => (unsaved && focused ? guardBrowserBack(() => onBrowserBack()) : undefined),
    [unsaved, focused],
  );
  useEffect(() => (unsaved ? guardTabClose() : undefined), [unsaved]);
}
