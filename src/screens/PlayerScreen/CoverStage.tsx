import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BookCover } from '../../components/BookCover';
import { Button } from '../../components/Button';
import { useServices } from '../../hooks/useServices';
import { usePlayer } from '../../hooks/useStores';
import type { Book } from '../../types/book';
import { styles } from './CoverStage.styles';

const COVER_WIDTH_PER_FREE_HEIGHT = 0.6;
const NARROWEST_COVER = 48;
const WIDEST_COVER = 272;
const CREDIT_LINE = {
  variant: 'supporting',
  color: 'inkSoft',
  centered: true,
  numberOfLines: 1,
} as const;

/** The cover takes the room that the words leave, and with large text that may be none. */
export function CoverStage({ book }: { book: Book }): ReactElement {
  const { device, player } = useServices();
  const [stageHeight, setStageHeight] = useState(0);
  const [wordsHeight, setWordsHeight] = useState(0);
  const chapterTitle = usePlayer(({ chapters, place }) => chapters[place.chapterIndex]?.title);
  const isFinished = usePlayer(({ status }) => status.kind === 'finished');
  const coverWidth = (stageHeight - wordsHeight) * COVER_WIDTH_PER_FREE_HEIGHT;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      onLayout={(event) => setStageHeight(event.nativeEvent.layout.height)}
      style={styles.stage}
      contentContainerStyle={styles.content}
    >
      {coverWidth >= NARROWEST_COVER && (
        <BookCover
          title={book.title}
          uri={book.coverPath && device.files.uri(book.coverPath)}
          width={Math.min(WIDEST_COVER, coverWidth)}
        />
      )}
      <View
        onLayout={(event) => setWordsHeight(event.nativeEvent.layout.height)}
        style={styles.words}
      >
        <AppText role="heading" variant="headline" centered numberOfLines={3}>
          {isFinished ? 'The end' : chapterTitle}
        </AppText>
        <View>
          <AppText {...CREDIT_LINE}>{book.title}</AppText>
          {book.author !== '' && <AppText {...CREDIT_LINE}>{book.author}</AppText>}
        </View>
        {isFinished && (
          <View style={styles.again}>
            <Button label="Listen again" icon="repeat" look="tinted" onPress={player.play} />
          </View>
        )}
      </View>
    </ScrollView>
  );
}
