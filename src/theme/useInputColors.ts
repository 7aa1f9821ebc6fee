import { Platform, type TextInputProps } from 'react-native';
import { useTheme } from './ThemeProvider';

/** The colours of a text field that its style cannot set. */
export function useInputColors(): TextInputProps {
  const { colors, isDark } = useTheme();
  return {
    placeholderTextColor: colors.inkSoft,
    keyboardAppearance: isDark ? 'dark' : 'light',
    // iOS tints the cursor with this. Android paints it, solid, behind selected text.
    selectionColor: Platform.OS === 'ios' ? colors.accent : colors.marker,
    selectionHandleColor: colors.accent,
    cursorColor: colors.accent,
  };
}
