import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';
import { guardBrowserBack } from './browser-exits';

/** While `active`, every way back from this screen waits for `mayLeave`. */
export function useBeforeLeaving(active: boolean, mayLeave: () => Promise<boolean>): void {
  const navigation = useNavigation();
  const guarded = useIsFocused() && active;
  usePreventRemove(active, ({ data }) => {
    void mayLeave().then((leave) => leave && navigation.dispatch(data.action));
  });
  const onBrowserBack = useEffectEvent(mayLeave);
  useEffect(() => (guarded ? guardBrowserBack(() => onBrowserBack()) : undefined), [guarded]);
}
