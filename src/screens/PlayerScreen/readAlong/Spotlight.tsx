import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { FocalWord } from '../../../components/FocalWord';
import { SyncDial } from '../../../components/SyncDial';
import { useServices } from '../../../hooks/useServices';
import { useSettings } from '../../../hooks/useStores';
import { useStyles } from './ReadingStage.styles';
import type { SpokenWordStore } from './useSpokenWord';

interface SpotlightProps {
  spoken: SpokenWordStore;
  onRespell(printed: string): void;
}

/** On its own, so that a new word does not render the dial. */
function CurrentWord({ spoken, onRespell }: SpotlightProps): ReactElement {
  return <FocalWord word={useStore(spoken)} onHold={onRespell} />;
}

export function Spotlight(props: SpotlightProps): ReactElement {
  const styles = useStyles();
  const { settings, device } = useServices();
  const offsetMs = useSettings((state) => state.syncOffsetMs);

  function turnDial(syncOffsetMs: number): void {
    settings.setState({ syncOffsetMs });
    selectionAsync().catch(device.reportError);
  }

  return (
    <View style={styles.spotlight}>
      <CurrentWord {...props} />
      <SyncDial offsetMs={offsetMs} onChange={turnDial} />
    </View>
  );
}
