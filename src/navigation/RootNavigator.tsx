import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { SheetHost } from '../components/SheetHost';
import { useServices } from '../hooks/useServices';
import { AppearanceScreen } from '../screens/AppearanceScreen';
import { BookDetailScreen } from '../screens/BookDetailScreen';
import { BookSearchScreen } from '../screens/BookSearchScreen';
import { BookmarksScreen } from '../screens/BookmarksScreen';
import { LegalScreen } from '../screens/LegalScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PlayerScreen } from '../screens/PlayerScreen';
import { RespellingsScreen } from '../screens/RespellingsScreen';
import { SavedAudioScreen } from '../screens/SavedAudioScreen';
import { VoicePickerScreen } from '../screens/VoicePickerScreen';
import { useTheme } from '../theme';
import type { StackRoutes } from '../types/routes';
import { Overlays } from './Overlays';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator(): ReactElement {
  const { colors, isDark, reducedMotion } = useTheme();
  const { settings } = useServices();
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.paper },
  };
  return (
    <NavigationContainer theme={navigationTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <SheetHost>
        <Stack.Navigator
          initialRouteName={settings.getState().welcomed ? 'Tabs' : 'Onboarding'}
          screenOptions={{ headerShown: false, animation: reducedMotion ? 'none' : 'default' }}
        >
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          <Stack.Screen name="BookDetail" component={BookDetailScreen} />
          <Stack.Screen name="BookSearch" component={BookSearchScreen} />
          <Stack.Screen name="Bookmarks" component={BookmarksScreen} />
          <Stack.Screen name="VoicePicker" component={VoicePickerScreen} />
          <Stack.Screen name="Appearance" component={AppearanceScreen} />
          <Stack.Screen name="SavedAudio" component={SavedAudioScreen} />
          <Stack.Screen name="Respellings" component={RespellingsScreen} />
          <Stack.Screen name="Legal" component={LegalScreen} />
          <Stack.Group screenOptions={{ animation: reducedMotion ? 'none' : 'slide_from_bottom' }}>
            <Stack.Screen name="Player" component={PlayerScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </Stack.Group>
        </Stack.Navigator>
        <Overlays />
      </SheetHost>
    </NavigationContainer>
  );
}
