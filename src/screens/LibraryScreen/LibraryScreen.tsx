import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export function LibraryScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="Library" />
    </Screen>
  );
}
