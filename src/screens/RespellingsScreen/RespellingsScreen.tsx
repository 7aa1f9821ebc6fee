import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export function RespellingsScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="Respellings" />
    </Screen>
  );
}
