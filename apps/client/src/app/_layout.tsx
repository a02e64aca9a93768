import { Slot } from 'expo-router';
import type { ReactNode } from 'react';
import { SessionsProvider } from '../features/auth';
import { sessions } from '../runtime';
import { ThemeProvider } from '../ui';

export default function RootLayout(): ReactNode {
  return (
    <ThemeProvider>
      <SessionsProvider sessions={sessions}>
        <Slot />
      </SessionsProvider>
    </ThemeProvider>
  );
}
