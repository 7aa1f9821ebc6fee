import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export function PlayerScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="Player" />
    </Screen>
  );
}
