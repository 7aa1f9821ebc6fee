import type { ReactElement, ReactNode } from 'react';
import { Text, View } from 'react-native';
import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Tappable } from '../Tappable';
import { useStyles } from './PassageRow.styles';

interface PassageRowProps {
  chapterTitle: string;
  sentence: string;
  /** The part of the sentence to mark, if any. */
  matchStart?: number;
  matchEnd?: number;
  trailing?: ReactNode;
  onPlay(): void;
}

/** A sentence of a book, which plays from there when tapped. */
export function PassageRow(props: PassageRowProps): ReactElement {
  const { chapterTitle, sentence, matchStart = 0, matchEnd = 0, trailing, onPlay } = props;
  const styles = useStyles();
  const { reading } = useTheme();
  return (
    <View style={styles.card}>
      <Tappable
        aria-label={`${chapterTitle}: ${sentence}`}
        accessibilityHint="Plays from this sentence"
        onPress={onPlay}
        style={styles.words}
      >
        <AppText variant="caption" color="inkSoft">
          {chapterTitle}
        </AppText>
        <AppText style={reading}>
          {sentence.slice(0, matchStart)}
          <Text style={styles.match}>{sentence.slice(matchStart, matchEnd)}</Text>
          {sentence.slice(matchEnd)}
        </AppText>
      </Tappable>
      {trailing}
    </View>
  );
}
