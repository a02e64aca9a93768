import { Stack } from 'expo-router';
import { useNavigationState, usePreventRemoveContext } from 'expo-router/react-navigation';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTheme } from '../theme';

const KEPT_SCREENS = 6;

/** A day at a desk piles up hundreds of screens for Back. The latest few stay drawn, and any with unsaved work. */
function IfRecent({ routeKey, children }: PropsWithChildren<{ routeKey: string }>): ReactNode {
  const buried = useNavigationState(({ routes }) =>
    routes.slice(0, -KEPT_SCREENS).some(({ key }) => key === routeKey),
  );
  const unsaved = usePreventRemoveContext().preventedRoutes[routeKey]?.preventRemove;
  return buried && !unsaved ? null : children;
}

export function ScreenStack(): ReactNode {
  const { colors } = useTheme();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}
      screenLayout={({ route, children }) => <IfRecent routeKey={route.key}>{children}</IfRecent>}
    />
  );
}
