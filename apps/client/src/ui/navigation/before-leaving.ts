import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';
import { guardBrowserBack } from './browser-exits';

let guardsInFront = 0;

/** The screen in front must be asked before it is left. */
export const isFrontGuarded = (): boolean => guardsInFront > 0;

/** While `active`, every way back from this screen waits for `mayLeave`. */
export function useBeforeLeaving(active: boolean, mayLeave: () => Promise<boolean>): void {
  const navigation = useNavigation();
  const guarded = useIsFocused() && active;
  usePreventRemove(active, ({ data }) => {
    // A phone's tab goes back and then on. If it has gone on meanwhile, going back now would undo that.
    const topKey = (): string | undefined => navigation.getState()?.routes.at(-1)?.key;
    const askedUnder = topKey();
    void mayLeave().then(
      (leave) => leave && topKey() === askedUnder && navigation.dispatch(data.action),
    );
  });
  const onBrowserBack = useEffectEvent(mayLeave);
  useEffect(() => {
    if (!guarded) return undefined;
    guardsInFront++;
    const release = guardBrowserBack(() => onBrowserBack());
    return () => {
      guardsInFront--;
      release();
    };
  }, [guarded]);
}
