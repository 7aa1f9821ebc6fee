import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ToolButton } from '../../components/ToolButton';
import { usePlayer, useSettings } from '../../hooks/useStores';
import type { PlayerState } from '../../stores/player';
import { formatSpeed } from '../../utils/format';
import { formatLength } from '../../utils/time';
import { findProfile } from '../../voices/findProfile';
import { useStyles } from './Dock.styles';

const NAMES = { speed: 'Speed', sleep: 'Sleep', bolt: 'Read along' };
// Both at the usual text size.
const NARROWEST_WINDOW_WITH_NAMES = 320;
const NARROWEST_WINDOW_WITH_VOICE_ICON = 360;

interface ToolRowProps {
  readingAlong: boolean;
  onSpeed(): void;
  onSleep(): void;
  onBolt(): void;
  onVoice(): void;
}

function describeSleep({ sleep }: PlayerState): string | undefined {
  if (sleep.kind === 'off') return undefined;
  return sleep.kind === 'counting' ? formatLength(sleep.remainingMs) : 'Chapter';
}

export function ToolRow(props: ToolRowProps): ReactElement {
  const { readingAlong, onSpeed, onSleep, onBolt, onVoice } = props;
  const styles = useStyles();
  const speed = useSettings((settings) => formatSpeed(settings.speed));
  const sleep = usePlayer(describeSleep);
  const voice = findProfile(usePlayer((state) => state.voiceId));
  const { width, fontScale } = useWindowDimensions();
  const room = width / fontScale;
  const names = room >= NARROWEST_WINDOW_WITH_NAMES ? NAMES : null;
  return (
    <View style={styles.tools}>
      <ToolButton
        label={`Speed, ${speed}`}
        figure={speed}
        caption={names?.speed}
        onPress={onSpeed}
      />
      <ToolButton
        label={`Sleep timer, ${sleep ?? 'off'}`}
        icon="moon"
        caption={sleep ?? names?.sleep}
        on={sleep !== undefined}
        onPress={onSleep}
      />
      <ToolButton
        label="Read along"
        icon="bolt"
        caption={names?.bolt}
        on={readingAlong}
        onPress={onBolt}
      />
      <Chip
        inBar
        icon={room >= NARROWEST_WINDOW_WITH_VOICE_ICON ? 'voice' : undefined}
        label={voice?.name ?? 'Voice'}
        spokenLabel={`Voice, ${voice?.name ?? 'none chosen'}`}
        onPress={onVoice}
      />
    </View>
  );
}
