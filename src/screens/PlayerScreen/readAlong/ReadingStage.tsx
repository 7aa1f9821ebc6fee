import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useIsOnScreen } from '../../../hooks/useIsOnScreen';
import { useRespelling } from '../../../hooks/useRespelling';
import { useServices } from '../../../hooks/useServices';
import { usePlayer } from '../../../hooks/useStores';
import { useTheme } from '../../../theme';
import { ChapterPage } from './ChapterPage';
import { PageBar } from './PageBar';
import { useStyles } from './ReadingStage.styles';
import { Spotlight } from './Spotlight';
import { useSpokenWord } from './useSpokenWord';

interface ReadingStageProps {
  /** Read-along is on. Without it this is the plain text. */
  synced: boolean;
  expanded: boolean;
  onToggleExpanded(): void;
}

/** While it is mounted the screen stays awake, and listening counts toward read-along's limit. */
function ReadingAlong(): null {
  const { plan } = useServices();
  // Android refuses to release the screen once its activity has gone, when there is no need to.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => {
    plan.setReadAlongShown(true);
    return () => plan.setReadAlongShown(false);
  }, [plan]);
  return null;
}

export function ReadingStage({
  synced,
  expanded,
  onToggleExpanded,
}: ReadingStageProps): ReactElement {
  const styles = useStyles();
  const segments = usePlayer((state) => state.segments);
  const spoken = useSpokenWord(synced);
  const respelling = useRespelling();
  const isOnScreen = useIsOnScreen();
  const isPlaying = usePlayer(({ status }) => status.kind === 'playing');
  const { reading } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  // Other type or another width moves every line, so the page opens afresh at the voice.
  const pageKey = [
    segments[0]?.chapterId,
    reading.fontFamily,
    reading.fontSize * fontScale,
    width,
  ].join();
  return (
    <View style={styles.stage}>
      {synced && isOnScreen && isPlaying && <ReadingAlong />}
      {synced && !expanded && <Spotlight spoken={spoken} onRespell={respelling.open} />}
      <PageBar expanded={expanded} onToggleExpanded={onToggleExpanded} />
      <ChapterPage
        key={pageKey}
        segments={segments}
        spoken={spoken}
        synced={synced}
        onRespell={respelling.open}
      />
      {respelling.sheet}
    </View>
  );
}
