import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export function VoicePickerScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="VoicePicker" />
    </Screen>
  );
}
