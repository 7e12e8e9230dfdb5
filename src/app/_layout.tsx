import type { ErrorBoundaryProps } from 'expo-router';

import { AppProviders } from '@/features/shell/app-providers';
import { ErrorScreen } from '@/features/shell/error-screen';
import { RootStack } from '@/features/shell/root-stack';

/** Puts the tabs under a screen that a link opens, so that Back always has a target. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}

/** The router renders this in place of the layout, so it needs its own providers. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <AppProviders>
      <ErrorScreen onRetry={() => void retry()} />
    </AppProviders>
  );
}
