import type { ReactElement } from 'react';
import { useAppearance } from '../hooks/useAppearance';
import { ThemeProvider } from '../theme';
import { RootNavigator } from './RootNavigator';

export function ThemedNavigator(): ReactElement {
  return (
    <ThemeProvider {...useAppearance()}>
      <RootNavigator />
    </ThemeProvider>
  );
}
