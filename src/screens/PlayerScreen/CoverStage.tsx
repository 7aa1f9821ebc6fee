import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BookCover } from '../../components/BookCover';
import { Button } from '../../components/Button';
import { useServices } from '../../hooks/useServices';
import { usePlayer } from '../../hooks/useStores';
import type { Book } from '../../types/book';
import { styles } from './CoverStage.styles';

const COVER_WIDTH_PER_STAGE_HEIGHT = 0.4;
const WIDEST_COVER = 280;
const ROOM_FOR_BUTTON = 96;

export function CoverStage({ book }: { book: Book }): ReactElement {
  const { device, player } = useServices();
  const [height, setHeight] = useState(0);
  const chapterTitle = usePlayer(({ chapters, place }) => chapters[place.chapterIndex]?.title);
  const isFinished = usePlayer(({ status }) => status.kind === 'finished');
  const freeHeight = isFinished ? height - ROOM_FOR_BUTTON : height;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={styles.stage}
      contentContainerStyle={styles.content}
    >
      {freeHeight > 0 && (
        <BookCover
          title={book.title}
          uri={book.coverPath && device.files.uri(book.coverPath)}
          width={Math.min(WIDEST_COVER, freeHeight * COVER_WIDTH_PER_STAGE_HEIGHT)}
        />
      )}
      <View style={styles.words}>
        <AppText role="heading" variant="headline" centered>
          {isFinished ? 'The end' : chapterTitle}
        </AppText>
        <AppText variant="supporting" color="inkSoft" centered>
          {book.author === '' ? book.title : `${book.title} · ${book.author}`}
        </AppText>
      </View>
      {isFinished && (
        <Button label="Listen again" icon="repeat" look="tinted" onPress={player.play} />
      )}
    </ScrollView>
  );
}
