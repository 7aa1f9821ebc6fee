import { memo, type ReactElement, useMemo } from 'react';
import { Text } from 'react-native';
import { useStore } from 'zustand';
import type { ShownWord } from '../../../playback/player';
import type { Segment } from '../../../types/book';
import { useStyles } from './pageText.styles';
import { splitTapTargets, type TapTarget } from './paragraphs';
import type { PageActions } from './usePageActions';
import type { SpokenWordStore } from './useSpokenWord';

type Standing = 'heard' | 'spoken' | 'ahead';

/** What every part of a page needs. It keeps its identity for as long as the page is open. */
export interface OpenPage extends PageActions {
  chapterIndex: number;
  spoken: SpokenWordStore;
}

interface WordTextProps {
  page: OpenPage;
  segment: Segment;
  target: TapTarget;
  standing: Standing;
}

const WordText = memo(function WordText(props: WordTextProps): ReactElement {
  const { page, segment, target, standing } = props;
  const styles = useStyles();
  return (
    <Text
      // Left without a role, each word would be a link to a screen reader.
      role="none"
      onPress={() => page.tapWord(segment, target.offset)}
      // Phones only: react-native-web's Text has no long press. In the preview, hold the large word.
      onLongPress={() => page.holdWord(segment, target.offset)}
      style={standing === 'heard' && styles.softened}
    >
      {standing === 'spoken' ? (
        <Text testID="spoken-word" style={styles.spoken}>
          {target.text}
        </Text>
      ) : (
        target.text
      )}
      {target.gap}
    </Text>
  );
});

function standingOf({ offset, text }: TapTarget, word: ShownWord): Standing {
  if (offset + text.length <= word.charOffset) return 'heard';
  return offset < word.charOffset + word.text.length ? 'spoken' : 'ahead';
}

/** Renders again only while the voice is in it, or as the voice passes it. */
export function SegmentText({
  page,
  segment,
}: {
  page: OpenPage;
  segment: Segment;
}): ReactElement[] {
  const targets = useMemo(() => splitTapTargets(segment.text), [segment.text]);
  const voice = useStore(page.spoken, (word) => {
    const distance = word.chapterIndex - page.chapterIndex || word.segmentIndex - segment.index;
    if (distance === 0) return word;
    return distance > 0 ? 'heard' : 'ahead';
  });
  return targets.map((target, index) => (
    <WordText
      key={index}
      page={page}
      segment={segment}
      target={target}
      standing={typeof voice === 'string' ? voice : standingOf(target, voice)}
    />
  ));
}
