import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ChapterRow } from '../../components/ChapterRow';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../hooks/useServices';
import { useStored } from '../../hooks/useStored';
import { usePlayer, useSettings } from '../../hooks/useStores';
import { useTheme } from '../../theme';

const USUAL_ROW_HEIGHT = 68;
const MOST_OF_WINDOW = 0.7;

interface ChapterSheetProps {
  bookId: string;
  onChoose(chapterIndex: number): void;
  onClose(): void;
}

export function ChapterSheet(props: ChapterSheetProps): ReactElement | null {
  const { bookId, onChoose, onClose } = props;
  const { player } = useServices();
  const { hasLargeText } = useTheme();
  const mostHeight = useWindowDimensions().height * MOST_OF_WINDOW;
  const speed = useSettings((settings) => settings.speed);
  const chapters = usePlayer((state) => state.chapters);
  const currentIndex = usePlayer(({ place }) => place.chapterIndex);
  const overview = useStored(['overview', bookId], () => player.overview(bookId)).data;
  // A virtualised list takes no height from its rows, so it is told theirs.
  const [rowsHeight, setRowsHeight] = useState(chapters.length * USUAL_ROW_HEIGHT);
  if (!overview) return null;

  return (
    <Sheet title="Chapters" onClose={onClose}>
      <View style={{ height: Math.min(rowsHeight, mostHeight) }}>
        <FlashList
          nestedScrollEnabled
          data={chapters}
          keyExtractor={({ id }) => id}
          // Where there is room, the row above shows that there are earlier chapters.
          initialScrollIndex={hasLargeText ? currentIndex : Math.max(0, currentIndex - 1)}
          onContentSizeChange={(_width, height) => height > 0 && setRowsHeight(height)}
          renderItem={({ item: { title, index } }) => (
            <ChapterRow
              {...overview.chapters[index]}
              title={title}
              speed={speed}
              current={index === currentIndex}
              onPlay={() => onChoose(index)}
            />
          )}
        />
      </View>
    </Sheet>
  );
}
