import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ChoiceRow } from '../../components/ChoiceRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { usePlayer } from '../../hooks/useStores';

const ROW_HEIGHT = 52;
const MOST_OF_WINDOW = 0.6;
/** The list opens this many rows above the current chapter, to show that there are others. */
const ROWS_ABOVE = 2;

interface ChapterSheetProps {
  onChoose(chapterIndex: number): void;
  onClose(): void;
}

export function ChapterSheet({ onChoose, onClose }: ChapterSheetProps): ReactElement {
  const chapters = usePlayer((state) => state.chapters);
  const currentIndex = usePlayer(({ place }) => place.chapterIndex);
  const { height, fontScale } = useWindowDimensions();
  return (
    <Sheet title="Chapters" onClose={onClose}>
      <RowGroup>
        <View
          style={{
            height: Math.min(height * MOST_OF_WINDOW, chapters.length * ROW_HEIGHT * fontScale),
          }}
        >
          <FlashList
            nestedScrollEnabled
            data={chapters}
            keyExtractor={({ id }) => id}
            initialScrollIndex={Math.max(0, currentIndex - ROWS_ABOVE)}
            renderItem={({ item: { title, index } }) => (
              <ChoiceRow
                title={title}
                chosen={index === currentIndex}
                onPress={() => onChoose(index)}
              />
            )}
          />
        </View>
      </RowGroup>
    </Sheet>
  );
}
