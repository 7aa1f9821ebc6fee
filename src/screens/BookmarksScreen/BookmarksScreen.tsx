import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export function BookmarksScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="Bookmarks" />
    </Screen>
  );
}
