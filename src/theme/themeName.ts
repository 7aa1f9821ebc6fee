import type { ThemeId } from '../types/settings';
import { PALETTES } from './palettes';

export function themeName(themeId: ThemeId): string {
  return themeId === 'system' ? 'System' : PALETTES[themeId].name;
}
