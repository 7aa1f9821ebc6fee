import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export function BookSearchScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="BookSearch" />
    </Screen>
  );
}
