import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export function LegalScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="Legal" />
    </Screen>
  );
}
