import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { NotFetchedScreen } from './core/system-screens';
import type * as App from './screens';
import { Loading } from './ui';

type Screens = typeof App.screens;

const ScreensContext = createContext<Screens | null>(null);

/**
 * On the web, all that follows Sign in is one download. It is not split further, because Metro
 * moves whatever two such parts share into the first download.
 */
const fetchApp = (): Promise<typeof App | 'failed'> =>
  import('./screens').catch((error: unknown) => {
    console.warn(error);
    return 'failed';
  });

export function SignedInApp(): ReactNode {
  const [app, setApp] = useState<typeof App | 'failed'>();
  useEffect(() => void fetchApp().then(setApp), []);

  if (!app) return <Loading />;
  if (app === 'failed') return <NotFetchedScreen retry={() => fetchApp().then(setApp)} />;
  return (
    <ScreensContext value={app.screens}>
      <app.Frame />
    </ScreensContext>
  );
}

/** For a route file, which is part of the first download and so must not import its screen. */
export function screenAt(address: keyof Screens): () => ReactNode {
  return function ScreenAt() {
    const Screen = use(ScreensContext)?.[address];
    return Screen && <Screen />;
  };
}
