import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { SystemBars } from '../components/SystemBars';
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
      <SystemBars />
      <Overlays>
        <Stack.Navigator
          initialRouteName={settings.getState().welcomed ? 'Tabs' : 'Onboarding'}
          screenOptions={{
            headerShown: false,
            animation: reducedMotion ? 'none' : 'default',
            // From iOS 26 a swipe anywhere goes back, which would take drags from sliders and the dial.
            fullScreenGestureEnabled: false,
          }}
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
      </Overlays>
    </NavigationContainer>
  );
}
