import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LongList } from '../../components/LongList';
import { PassageRow } from '../../components/PassageRow';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useListen } from '../../hooks/useListen';
import { useServices } from '../../hooks/useServices';
import { useStored } from '../../hooks/useStored';
import { useBook } from '../../hooks/useStores';
import type { Bookmark } from '../../types/library';
import type { StackProps } from '../../types/routes';

export function BookmarksScreen({ navigation, route }: StackProps<'Bookmarks'>): ReactElement {
  const { bookId } = route.params;
  const { library, showFailure } = useServices();
  const book = useBook(bookId);
  const listen = useListen();
  // The Player may add one while it covers this screen.
  const isFocused = useIsFocused();
  const bookmarks = useStored(['bookmarks', bookId, isFocused], () =>
    library.bookmarks.list(bookId),
  );

  function renderBookmark({
    chapterIndex,
    segmentIndex,
    chapterTitle,
    sentence,
  }: Bookmark): ReactElement {
    const place = { chapterIndex, segmentIndex };
    async function remove(): Promise<void> {
      await library.bookmarks.remove(bookId, place);
      await bookmarks.refetch();
    }
    return (
      <PassageRow
        chapterTitle={chapterTitle}
        sentence={sentence}
        onPlay={() => book && listen.start(book, place)}
        trailing={
          <IconButton
            icon="trash"
            label={`Remove the bookmark in ${chapterTitle}`}
            onPress={() => remove().catch(showFailure)}
          />
        }
      />
    );
  }

  return (
    <Screen>
      <TopBar title="Bookmarks" onLeave={navigation.goBack} />
      {bookmarks.data?.length === 0 ? (
        <EmptyState
          picture="bookmark"
          headline="No bookmarks yet"
          text="While you listen, tap the bookmark to keep a sentence here."
        />
      ) : (
        <LongList
          data={bookmarks.data}
          keyExtractor={(bookmark) => `${bookmark.chapterIndex}-${bookmark.segmentIndex}`}
          renderItem={({ item }) => renderBookmark(item)}
        />
      )}
      {listen.question}
    </Screen>
  );
}
