import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import type { IconName } from '../components/Icon';
import { TabBar } from '../components/TabBar';
import { DiscoverScreen } from '../screens/DiscoverScreen';
import { LibraryScreen } from '../screens/LibraryScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import type { TabRoutes } from '../types/routes';
import { NowPlaying } from './NowPlaying';

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS: { name: keyof TabRoutes; icon: IconName }[] = [
  { name: 'Library', icon: 'library' },
  { name: 'Discover', icon: 'compass' },
  { name: 'Settings', icon: 'settings' },
];

function renderTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  return (
    <>
      <NowPlaying />
      <TabBar
        tabs={TABS}
        currentName={state.routes[state.index].name}
        onSelect={(name) => navigation.navigate(name)}
      />
    </>
  );
}

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Discover" component={DiscoverScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
