import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { FaultBoundary } from './src/components/FaultBoundary';
import { ServicesContext } from './src/hooks/useServices';
import { ThemedNavigator } from './src/navigation/ThemedNavigator';
import { RepairScreen } from './src/screens/RepairScreen';
import { createBookInbox } from './src/services/bookInbox';
import { beginRepair } from './src/services/repair/beginRepair';
import { type Services, startServices } from './src/services/services';
import { closeRepair, createRepairStore, offerRepair, type RepairStore } from './src/stores/repair';
import { FONT_ASSETS, ThemeProvider } from './src/theme';
import type { Device } from './src/types/device';

type Launch =
  | { kind: 'starting' }
  | { kind: 'running'; services: Services }
  | { kind: 'failed'; error: unknown };

interface LauncherProps {
  device: Device;
  repair: RepairStore;
  start(): Promise<Services>;
}

function Launcher({ device, repair, start }: LauncherProps): ReactElement | null {
  const [launch, setLaunch] = useState<Launch>({ kind: 'starting' });
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: { retry: false } } }),
  );
  const [hasFonts, fontError] = useFonts(FONT_ASSETS);
  const repairStep = useStore(repair, ({ step }) => step);
  const isBlank = !hasFonts || (launch.kind === 'starting' && !repairStep);

  useEffect(() => {
    start()
      .then((services) => setLaunch({ kind: 'running', services }))
      .catch((error: unknown) => setLaunch({ kind: 'failed', error }));
  }, [start]);

  useEffect(() => {
    if (!isBlank) SplashScreen.hide();
  }, [isBlank]);

  function repairNow(): void {
    beginRepair(device).catch((error: unknown) => {
      setLaunch({ kind: 'failed', error });
      closeRepair(repair);
    });
  }

  if (fontError) throw fontError;
  if (!hasFonts) return null;
  if (repairStep) {
    return (
      <RepairScreen step={repairStep} onBegin={repairNow} onDecline={() => closeRepair(repair)} />
    );
  }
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
  const repair = createRepairStore();
  // The services outlive the screens: Android may tear those down and build them again mid-book.
  let services: Promise<Services> | null = null;
  function startOnce(): Promise<Services> {
    services ??= startServices(device, inbox, repair).catch((error: unknown) => {
      services = null;
      throw error;
    });
    return services;
  }

  function onFault(error: unknown): void {
    device.reportError(error);
    SplashScreen.hide();
  }

  return function App(): ReactElement {
    useEffect(() => device.onBookOpened(inbox.receive), []);
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ThemeProvider themeId="system" fontId="newsreader" readingScale={1}>
            <FaultBoundary onFault={onFault} onRepair={() => offerRepair(repair)}>
              <Launcher device={device} repair={repair} start={startOnce} />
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
