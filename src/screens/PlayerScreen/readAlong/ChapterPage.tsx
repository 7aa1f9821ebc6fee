import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../../../hooks/useServices';
import type { Segment } from '../../../types/book';
import { BackToVoice } from './BackToVoice';
import { groupParagraphs, indexOfParagraph } from './paragraphs';
import { ParagraphText } from './ParagraphText';
import { useStyles } from './ReadingStage.styles';
import { useFollowing } from './useFollowing';
import { usePageActions } from './usePageActions';
import type { SpokenWordStore } from './useSpokenWord';

interface ChapterPageProps {
  segments: Segment[];
  spoken: SpokenWordStore;
  synced: boolean;
  onRespell(printed: string): void;
}

/** The chapter being read. Only the paragraphs near the screen are drawn. Key it by chapter. */
export function ChapterPage({
  segments,
  spoken,
  synced,
  onRespell,
}: ChapterPageProps): ReactElement {
  const styles = useStyles();
  const { player } = useServices();
  const [openedAt] = useState(() => player.store.getState().place);
  const [height, setHeight] = useState(0);
  const { chapterIndex } = openedAt;
  const paragraphs = useMemo(() => groupParagraphs(segments), [segments]);
  const following = useFollowing({ paragraphs, chapterIndex, spoken, synced, height });
  const actions = usePageActions(chapterIndex, { onSeek: following.resume, onRespell });
  const page = useMemo(
    () => ({ ...actions, chapterIndex, spoken }),
    [actions, chapterIndex, spoken],
  );

  return (
    <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)} style={styles.page}>
      <FlashList
        {...following.listProps}
        testID="page"
        data={paragraphs}
        initialScrollIndex={indexOfParagraph(paragraphs, openedAt.segmentIndex)}
        keyExtractor={([first]) => first.id}
        contentContainerStyle={styles.text}
        renderItem={({ item, index }) => (
          <ParagraphText
            page={page}
            paragraph={item}
            followsSkipped={index > 0 && paragraphs[index - 1][0].skipped}
          />
        )}
      />
      {!following.isFollowing && <BackToVoice pageHeight={height} onPress={following.resume} />}
    </View>
  );
}
