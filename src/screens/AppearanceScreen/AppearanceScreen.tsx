import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export function AppearanceScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="Appearance" />
    </Screen>
  );
}
