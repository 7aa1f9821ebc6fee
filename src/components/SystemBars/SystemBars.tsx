import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useEffect } from 'react';
import { useTheme } from '../../theme';

/** Left alone, the bars and the window behind the screens follow the phone's theme, not ours. */
export function SystemBars(): ReactElement {
  const { colors, isDark } = useTheme();
  useEffect(() => {
    void setBackgroundColorAsync(colors.paper);
  }, [colors.paper]);
  const icons = isDark ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={icons} />
      <NavigationBar style={icons} />
    </>
  );
}
