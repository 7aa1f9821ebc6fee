import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export function PaywallScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="Paywall" />
    </Screen>
  );
}
