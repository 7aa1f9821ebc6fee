import type { ReactElement } from 'react';
import { usePlan, useSettings } from '../hooks/useStores';
import { mayUseFont, mayUseTheme } from '../plan/gates';
import { ThemeProvider } from '../theme';
import { RootNavigator } from './RootNavigator';

/** A premium theme or font stays chosen while premium has lapsed, and comes back with it. */
export function ThemedNavigator(): ReactElement {
  const themeId = useSettings((settings) => settings.themeId);
  const fontId = useSettings((settings) => settings.fontId);
  const readingScale = useSettings((settings) => settings.readingScale);
  const allowedThemeId = usePlan((plan) => (mayUseTheme(plan, themeId) ? themeId : 'system'));
  const allowedFontId = usePlan((plan) => (mayUseFont(plan, fontId) ? fontId : 'newsreader'));
  return (
    <ThemeProvider themeId={allowedThemeId} fontId={allowedFontId} readingScale={readingScale}>
      <RootNavigator />
    </ThemeProvider>
  );
}
