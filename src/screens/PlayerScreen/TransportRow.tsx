import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { SkipButton } from '../../components/SkipButton';
import { Tappable } from '../../components/Tappable';
import { useListen } from '../../hooks/useListen';
import { useServices } from '../../hooks/useServices';
import { usePlayer } from '../../hooks/useStores';
import { useStyles } from './Dock.styles';

export function TransportRow(): ReactElement {
  const styles = useStyles();
  const { player } = useServices();
  const listen = useListen();
  const isPlaying = usePlayer(({ status }) => status.kind === 'playing');
  const isLastChapter = usePlayer(
    ({ place, chapters }) => place.chapterIndex === chapters.length - 1,
  );
  return (
    <View style={styles.transport}>
      <IconButton
        icon="previousChapter"
        label="Previous chapter"
        filled
        onPress={player.previousChapter}
      />
      <SkipButton direction="back" onPress={player.skipBack} />
      <Tappable
        aria-label={isPlaying ? 'Pause' : 'Play'}
        onPress={listen.toggle}
        style={styles.disc}
      >
        <Icon name={isPlaying ? 'pause' : 'play'} size={32} color="onAccent" filled />
      </Tappable>
      <SkipButton direction="forward" onPress={player.skipForward} />
      <IconButton
        icon="nextChapter"
        label="Next chapter"
        filled
        disabled={isLastChapter}
        onPress={player.nextChapter}
      />
      {listen.question}
    </View>
  );
}
