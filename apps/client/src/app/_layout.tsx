import { Slot } from 'expo-router';
import type { ReactNode } from 'react';
import { SessionsProvider } from '../features/auth';
import { sessions } from '../runtime';
import { LanguageProvider, ThemeProvider } from '../ui';

export default function RootLayout(): ReactNode {
  return (
    <ThemeProvider>
      <SessionsProvider sessions={sessions}>
        <LanguageProvider>
          <Slot />
        </LanguageProvider>
      </SessionsProvider>
    </ThemeProvider>
  );
}
