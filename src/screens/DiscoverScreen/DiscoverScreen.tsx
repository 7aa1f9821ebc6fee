import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export function DiscoverScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="Discover" />
    </Screen>
  );
}
