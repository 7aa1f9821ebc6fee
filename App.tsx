import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FaultBoundary } from './src/components/FaultBoundary';
import { ServicesContext } from './src/hooks/useServices';
import { ThemedNavigator } from './src/navigation/ThemedNavigator';
import { createBookInbox } from './src/services/bookInbox';
import { type Services, startServices } from './src/services/services';
import { FONT_ASSETS, ThemeProvider } from './src/theme';
import type { Device } from './src/types/device';

type Launch =
  | { kind: 'starting' }
  | { kind: 'running'; services: Services }
  | { kind: 'failed'; error: unknown };

function Launcher({ start }: { start(): Promise<Services> }): ReactElement | null {
  const [launch, setLaunch] = useState<Launch>({ kind: 'starting' });
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: { retry: false } } }),
  );

  useEffect(() => {
    Promise.all([start(), loadFonts(FONT_ASSETS)])
      .then(([services]) => setLaunch({ kind: 'running', services }))
      .catch((error: unknown) => setLaunch({ kind: 'failed', error }))
      .finally(SplashScreen.hide);
  }, [start]);

  if (launch.kind === 'starting') return null;
  if (launch.kind === 'failed') throw launch.error;
  return (
    <ServicesContext value={launch.services}>
      <QueryClientProvider client={queryClient}>
        <ThemedNavigator />
      </QueryClientProvider>
    </ServicesContext>
  );
}

/** `companions` are views that the entry point needs mounted beside the screens. */
export function createApp(device: Device, companions: ComponentType[] = []): ComponentType {
  void SplashScreen.preventAutoHideAsync();

  const inbox = createBookInbox();
  // The services outlive the screens: Android may tear those down and build them again mid-book.
  let services: Promise<Services> | null = null;
  function startOnce(): Promise<Services> {
    services ??= startServices(device, inbox).catch((error: unknown) => {
      services = null;
      throw error;
    });
    return services;
  }

  return function App(): ReactElement {
    useEffect(() => device.onBookOpened(inbox.receive), []);
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ThemeProvider themeId="system" fontId="newsreader" readingScale={1}>
            <FaultBoundary onFault={device.reportError}>
              <Launcher start={startOnce} />
            </FaultBoundary>
            {companions.map((Companion, index) => (
              <Companion key={index} />
            ))}
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
