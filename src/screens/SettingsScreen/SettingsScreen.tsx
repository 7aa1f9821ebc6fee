import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="Settings" />
    </Screen>
  );
}
