import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useTheme } from '../../../theme';
import { useStyles } from './ReadingStage.styles';

const LABEL = 'Back to the voice';
/** At the usual text size. On a shorter page the words would cover most of the text. */
const SHORTEST_PAGE_FOR_WORDS = 200;

interface BackToVoiceProps {
  pageHeight: number;
  onPress(): void;
}

export function BackToVoice({ pageHeight, onPress }: BackToVoiceProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useTheme();
  return pageHeight < SHORTEST_PAGE_FOR_WORDS * fontScale ? (
    <View style={styles.wayBackInCorner}>
      <IconButton label={LABEL} icon="voice" look="solid" onPress={onPress} />
    </View>
  ) : (
    <View style={styles.wayBack}>
      <Button label={LABEL} icon="voice" size="compact" onPress={onPress} />
    </View>
  );
}
