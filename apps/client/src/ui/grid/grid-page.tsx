import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsCramped } from '../layout/room';
import { space, useTheme } from '../theme';

/** A phone on its side is as wide as a tablet, but would have no height left for the rows. */
export function useRoomForGrid(): boolean {
  const cramped = useIsCramped();
  return useTheme().layout !== 'phone' && !cramped;
}

/** The content of a `fill` screen that has a grid under its filters. */
export function GridPage({ children }: PropsWithChildren): ReactNode {
  const paddingHorizontal = useTheme().gutter;
  return (
    <View style={{ flex: 1, gap: space.md, paddingVertical: space.md, paddingHorizontal }}>
      {children}
    </View>
  );
}
