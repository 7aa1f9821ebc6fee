import { mayUseFont, mayUseTheme } from '../plan/gates';
import type { Settings } from '../types/settings';
import { usePlan, useSettings } from './useStores';

/** A premium theme or font stays saved while premium has lapsed, and comes back with it. */
export function useAppearance(): Pick<Settings, 'themeId' | 'fontId' | 'readingScale'> {
  const themeId = useSettings((settings) => settings.themeId);
  const fontId = useSettings((settings) => settings.fontId);
  return {
    themeId: usePlan((plan) => (mayUseTheme(plan, themeId) ? themeId : 'system')),
    fontId: usePlan((plan) => (mayUseFont(plan, fontId) ? fontId : 'newsreader')),
    readingScale: useSettings((settings) => settings.readingScale),
  };
}
