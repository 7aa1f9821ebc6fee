import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Tappable } from '../Tappable';
import { leadUpTo } from './leadUpTo';
import { useStyles } from './PassageRow.styles';

interface PassageRowProps {
  chapterTitle: string;
  sentence: string;
  /** The part of the sentence to mark, if any. */
  matchStart?: number;
  matchEnd?: number;
  trailing?: ReactElement;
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
        <AppText variant="caption" color="inkSoft" numberOfLines={1}>
          {chapterTitle}
        </AppText>
        <AppText numberOfLines={4} style={reading}>
          {leadUpTo(sentence, matchStart)}
          <Text style={styles.match}>{sentence.slice(matchStart, matchEnd)}</Text>
          {sentence.slice(matchEnd)}
        </AppText>
      </Tappable>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}
