import { createContext, type ReactElement, type ReactNode, useContext, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import type { FontId, ThemeId } from '../types/settings';
import { READING_FONTS } from './fonts';
import { LARGE_TEXT_SCALE } from './measures';
import { type Colors, type PaletteId, PALETTES } from './palettes';
import { textStyles } from './textStyles';
import { useSystemReducesMotion } from './useSystemReducesMotion';

export interface Theme {
  colors: Colors;
  isDark: boolean;
  /** The text of a book, in the face and size that the listener chose. */
  reading: { fontFamily: string; fontSize: number; lineHeight: number };
  reducedMotion: boolean;
  /** The phone's text size setting, 1 by default. */
  fontScale: number;
  hasLargeText: boolean;
}

interface ThemeProviderProps {
  themeId: ThemeId;
  fontId: FontId;
  readingScale: number;
  children: ReactNode;
}

type SystemChoices = Pick<Theme, 'reducedMotion' | 'fontScale'>;

function composeTheme(
  paletteId: PaletteId,
  fontId: FontId,
  readingScale: number,
  system: SystemChoices,
): Theme {
  const { colors, isDark } = PALETTES[paletteId];
  const reading = {
    fontFamily: READING_FONTS[fontId].family,
    fontSize: Math.round(textStyles.reading.fontSize * readingScale),
    lineHeight: Math.round(textStyles.reading.lineHeight * readingScale),
  };
  return { ...system, colors, isDark, reading, hasLargeText: system.fontScale > LARGE_TEXT_SCALE };
}

const CurrentTheme = createContext(
  composeTheme('light', 'newsreader', 1, { reducedMotion: false, fontScale: 1 }),
);

export function ThemeProvider(props: ThemeProviderProps): ReactElement {
  const { themeId, fontId, readingScale, children } = props;
  const systemPaletteId = useColorScheme() === 'dark' ? 'dark' : 'light';
  const paletteId = themeId === 'system' ? systemPaletteId : themeId;
  const reducedMotion = useSystemReducesMotion();
  const { fontScale } = useWindowDimensions();
  const theme = useMemo(
    () => composeTheme(paletteId, fontId, readingScale, { reducedMotion, fontScale }),
    [paletteId, fontId, readingScale, reducedMotion, fontScale],
  );
  return <CurrentTheme value={theme}>{children}</CurrentTheme>;
}

export function useTheme(): Theme {
  return useContext(CurrentTheme);
}
