import { StyleSheet } from 'react-native';
import type { Colors } from './palettes';
import { useTheme } from './ThemeProvider';

/** Returns a hook for a style sheet that is built once a palette. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Colors) => Styles,
): () => Styles {
  const sheets = new Map<Colors, Styles>();

  function sheetFor(colors: Colors): Styles {
    const sheet = sheets.get(colors) ?? StyleSheet.create(describe(colors));
    sheets.set(colors, sheet);
    return sheet;
  }

  return function useStyles() {
    return sheetFor(useTheme().colors);
  };
}
