import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { useServices } from '../../../hooks/useServices';
import { usePlayer } from '../../../hooks/useStores';
import { useTheme } from '../../../theme';
import { useStyles } from './ReadingStage.styles';

interface PageBarProps {
  expanded: boolean;
  onToggleExpanded(): void;
}

/** The page's running head, with the controls that a language learner uses. */
export function PageBar({ expanded, onToggleExpanded }: PageBarProps): ReactElement {
  const styles = useStyles();
  const { player } = useServices();
  const { hasLargeText } = useTheme();
  const title = usePlayer(({ chapters, place }) => chapters[place.chapterIndex]?.title);
  return (
    <View style={styles.bar}>
      {!hasLargeText && (
        <AppText variant="caption" color="inkSoft" numberOfLines={2} style={styles.chapter}>
          {title}
        </AppText>
      )}
      <IconButton icon="back" label="Previous sentence" onPress={player.previousSentence} />
      <IconButton icon="repeat" label="Repeat this sentence" onPress={player.repeatSentence} />
      <IconButton icon="forward" label="Next sentence" onPress={player.nextSentence} />
      <IconButton
        icon={expanded ? 'collapse' : 'expand'}
        label={expanded ? 'Shrink the page' : 'Expand the page'}
        onPress={onToggleExpanded}
      />
    </View>
  );
}
