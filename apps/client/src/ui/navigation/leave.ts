import { router, useNavigation } from 'expo-router';
import { use, useCallback } from 'react';
import { PaneContext } from '../lists/list-detail';

/** A save may end after the person has moved on. Its step then waits until they are back. */
function useWhenInFront(): (step: () => void) => void {
  const navigation = useNavigation();
  return useCallback(
    (step) => {
      if (navigation.isFocused()) return step();
      const stopWaiting = navigation.addListener('focus', () => {
        stopWaiting();
        step();
      });
    },
    [navigation],
  );
}

/** Returns a function that leaves this screen: back if there is a way back, else to `parent`. */
export function useLeave(parent: string): () => void {
  const pane = use(PaneContext);
  const whenInFront = useWhenInFront();
  return useCallback(
    () =>
      whenInFront(() => {
        if (pane === 'detail') router.setParams({ id: undefined });
        else if (router.canGoBack()) router.back();
        else router.replace(parent);
      }),
    [whenInFront, pane, parent],
  );
}

/** Returns a function that puts another screen in the place of this one. */
export function useReplace(): (href: string) => void {
  const whenInFront = useWhenInFront();
  return (href) => whenInFront(() => router.replace(href));
}
