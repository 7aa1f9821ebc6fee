import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LARGE_TEXT_SCALE, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { BookCover } from '../BookCover';
import { IconButton } from '../IconButton';
import { Tappable } from '../Tappable';
import { COVER_WIDTH, useStyles } from './MiniPlayer.styles';

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: LARGE_TEXT_SCALE };

interface MiniPlayerProps {
  title: string;
  detail: string;
  coverUri: string | null;
  heardPercent: number;
  playing: boolean;
  onOpen(): void;
  onToggle(): void;
}

export function MiniPlayer(props: MiniPlayerProps): ReactElement {
  const { title, detail, coverUri, heardPercent, playing, onOpen, onToggle } = props;
  const styles = useStyles();
  const { hasLargeText } = useTheme();
  return (
    <View style={styles.card}>
      <Tappable
        aria-label={`Open the player: ${title}, ${detail}`}
        onPress={() => onOpen()}
        style={styles.book}
      >
        {!hasLargeText && <BookCover title={title} uri={coverUri} width={COVER_WIDTH} />}
        <View style={styles.words}>
          <AppText variant="bookTitle" {...ONE_LINE}>
            {title}
          </AppText>
          <AppText variant="caption" color="inkSoft" {...ONE_LINE}>
            {detail}
          </AppText>
        </View>
      </Tappable>
      <IconButton
        icon={playing ? 'pause' : 'play'}
        label={`${playing ? 'Pause' : 'Play'} ${title}`}
        look="solid"
        filled
        onPress={onToggle}
      />
      <View style={styles.track}>
        <View style={[styles.heard, { width: `${heardPercent}%` }]} />
      </View>
    </View>
  );
}
