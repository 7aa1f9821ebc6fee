import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export function SavedAudioScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="SavedAudio" />
    </Screen>
  );
}
