import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export function BookDetailScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="BookDetail" />
    </Screen>
  );
}
