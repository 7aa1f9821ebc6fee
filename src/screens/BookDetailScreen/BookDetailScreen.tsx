import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button, type ButtonProps } from '../../components/Button';
import { ChapterRow } from '../../components/ChapterRow';
import { IconButton } from '../../components/IconButton';
import { LongList } from '../../components/LongList';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useListen } from '../../hooks/useListen';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useStored, useStoredRevision } from '../../hooks/useStored';
import { useBook, useIsReadOnly, usePlayer, useSettings } from '../../hooks/useStores';
import { FREE_BOOKS } from '../../plan/gates';
import type { Book } from '../../types/book';
import type { StackProps } from '../../types/routes';
import { formatCount } from '../../utils/format';
import { styles } from './BookDetailScreen.styles';
import { BookSummary } from './BookSummary';
import { PrepareAhead } from './PrepareAhead';

function mainAction(isPlaying: boolean, isFinished: boolean): Pick<ButtonProps, 'label' | 'icon'> {
  if (isPlaying) return { label: 'Open the player' };
  return isFinished ? { label: 'Listen again', icon: 'repeat' } : { label: 'Play', icon: 'play' };
}

function BookContents({ book }: { book: Book }): ReactElement | null {
  const { library, player, showFailure } = useServices();
  const navigation = useStackNavigation();
  const listen = useListen();
  const isReadOnly = useIsReadOnly(book.id);
  const isPlaying = usePlayer(
    (state) => state.book?.id === book.id && state.status.kind === 'playing',
  );
  const speed = useSettings((settings) => settings.speed);
  const voiceId = useSettings((settings) => book.voiceId ?? settings.activeVoiceId);
  const revision = useStoredRevision();
  const chapters = useStored(['chapters', book.id], () => library.chapters(book.id)).data;
  const overview = useStored(['overview', book.id, voiceId, revision], () =>
    player.overview(book.id),
  ).data;

  useEffect(() => {
    player.warmUp(book.id).catch(showFailure);
  }, [player, book.id, voiceId, showFailure]);

  if (!chapters || !overview) return null;
  const isFinished = overview.fraction === 1;
  const currentIndex = isFinished ? undefined : overview.place?.chapterIndex;

  const header = (
    <View style={styles.header}>
      <BookSummary book={book} overview={overview} speed={speed} />
      <Button
        {...mainAction(isPlaying, isFinished)}
        size="large"
        onPress={() => listen.start(book, 'resume')}
      />
      {isReadOnly ? (
        <Notice
          icon="lock"
          text={`The free plan makes audio for your first ${FREE_BOOKS} books, so this one is read-only. Audio already made still plays.`}
          actions={[
            { label: 'Read the text', onPress: () => listen.showText(book.id) },
            {
              label: 'See Premium',
              onPress: () => navigation.navigate('Paywall', { reason: 'books' }),
            },
          ]}
        />
      ) : (
        voiceId !== null && <PrepareAhead bookId={book.id} />
      )}
      <AppText role="heading" variant="sectionLabel" color="inkSoft" style={styles.chaptersLabel}>
        {formatCount(chapters.length, 'chapter')}
      </AppText>
    </View>
  );

  return (
    <>
      <LongList
        data={chapters}
        keyExtractor={(chapter) => chapter.id}
        ListHeaderComponent={header}
        renderItem={({ item: { title, index } }) => (
          <ChapterRow
            {...overview.chapters[index]}
            title={title}
            speed={speed}
            current={index === currentIndex}
            onPlay={() =>
              listen.start(book, index === currentIndex ? 'resume' : { chapterIndex: index })
            }
          />
        )}
      />
      {listen.question}
    </>
  );
}

export function BookDetailScreen({ navigation, route }: StackProps<'BookDetail'>): ReactElement {
  const { bookId } = route.params;
  const book = useBook(bookId);
  return (
    <Screen>
      <TopBar onLeave={navigation.goBack}>
        <IconButton
          icon="search"
          label="Search this book"
          onPress={() => navigation.navigate('BookSearch', { bookId })}
        />
        <IconButton
          icon="bookmark"
          label="Bookmarks"
          onPress={() => navigation.navigate('Bookmarks', { bookId })}
        />
      </TopBar>
      {book && <BookContents key={book.id} book={book} />}
    </Screen>
  );
}
